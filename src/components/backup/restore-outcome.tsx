import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import FileX from 'lucide-react-native/icons/file-x';
import type { JSX } from 'react';

import { FlowPage } from '@/components/layout/flow-page';
import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { COMMON_WORDS } from '@/constants/words/common';
import { RESTORE_WORDS } from '@/constants/words/restore';
import { selectHasDamage } from '@/state/damage-slice';
import { useAppSelector } from '@/state/store';

export function RestoreDone(): JSX.Element {
	const hasDamage = useAppSelector(selectHasDamage);
	return (
		<FlowPage footer={<PillButton label={COMMON_WORDS.done} onPress={router.back} />}>
			<QuietNotice
				isAnnounced
				level={1}
				icon={BookCheck}
				title={RESTORE_WORDS.done}
				line={hasDamage ? RESTORE_WORDS.doneWithDamage : RESTORE_WORDS.doneLine}
			/>
		</FlowPage>
	);
}

interface RestoreFailedProps {
	readonly failure: string;
	readonly onRetry: () => void;
}

export function RestoreFailed({ failure, onRetry }: RestoreFailedProps): JSX.Element {
	return (
		<FlowPage>
			<QuietNotice
				isAnnounced
				level={1}
				icon={FileX}
				title={RESTORE_WORDS.refused}
				line={failure}
			>
				<PillButton label={COMMON_WORDS.retry} onPress={onRetry} />
			</QuietNotice>
		</FlowPage>
	);
}
