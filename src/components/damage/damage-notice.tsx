import { router } from 'expo-router';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import type { JSX } from 'react';

import { RowCard } from '@/components/ui/group';
import { LinkRow } from '@/components/ui/rows';
import { DAMAGE_WORDS } from '@/constants/words/damage';
import { selectHasDamage } from '@/state/damage-slice';
import { useAppSelector } from '@/state/store';

export function DamageNotice(): JSX.Element | null {
	if (!useAppSelector(selectHasDamage)) return null;
	return (
		<RowCard>
			<LinkRow
				icon={BookDashed}
				title={DAMAGE_WORDS.notice}
				line={DAMAGE_WORDS.noticeLine}
				onPress={() => router.navigate('/damage')}
			/>
		</RowCard>
	);
}
