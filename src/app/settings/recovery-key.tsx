import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { JSX } from 'react';

import { KeyPage } from '@/components/backup/key-page';
import { KeySetup } from '@/components/backup/key-setup';
import { FlowPage } from '@/components/layout/flow-page';
import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { BACKUP_WORDS, KEY_WORDS } from '@/constants/words/backup';
import { COMMON_WORDS } from '@/constants/words/common';
import { useLanguage } from '@/hooks/ui/use-language';
import { adoptRecoveryKey, selectIsKeyDamaged, selectRecoveryKey } from '@/state/backup-slice';
import { useAppDispatch, useAppSelector } from '@/state/store';

export default function RecoveryKeyRoute(): JSX.Element {
	useLanguage();
	const dispatch = useAppDispatch();
	const recoveryKey = useAppSelector(selectRecoveryKey);
	const isDamaged = useAppSelector(selectIsKeyDamaged);

	if (recoveryKey) return <KeyPage recoveryKey={recoveryKey} />;
	if (isDamaged) {
		return (
			<KeySetup
				verb={COMMON_WORDS.continue}
				onConfirmed={(key) => dispatch(adoptRecoveryKey(key))}
				onCancel={router.back}
			/>
		);
	}
	return (
		<FlowPage>
			<QuietNotice level={1} icon={KeyRound} title={KEY_WORDS.none} line={KEY_WORDS.noneLine}>
				<PillButton
					label={BACKUP_WORDS.action}
					onPress={() => router.replace('/settings/backup')}
				/>
			</QuietNotice>
		</FlowPage>
	);
}
