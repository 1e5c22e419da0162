import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { JSX } from 'react';

import { LinkRow } from '@/components/ui/rows';
import { KEY_WORDS } from '@/constants/words/backup';
import { selectIsKeyDamaged } from '@/state/backup-slice';
import { useAppSelector } from '@/state/store';

export function RecoveryKeyRow(): JSX.Element {
	const isDamaged = useAppSelector(selectIsKeyDamaged);
	return (
		<LinkRow
			icon={KeyRound}
			title={KEY_WORDS.show}
			line={isDamaged ? KEY_WORDS.damagedRowLine : undefined}
			onPress={() => router.navigate('/settings/recovery-key')}
		/>
	);
}
