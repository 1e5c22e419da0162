import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { View } from 'react-native';

import { RestoreChanges } from '@/components/backup/restore-changes';
import { RestoreDone, RestoreFailed } from '@/components/backup/restore-outcome';
import { TwoWordings } from '@/components/backup/two-wordings';
import { FlowPage } from '@/components/layout/flow-page';
import { PageTitle } from '@/components/layout/page-title';
import { RowCard } from '@/components/ui/group';
import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { InfoRow } from '@/components/ui/rows';
import { TaskStatus } from '@/components/ui/task-status';
import { COMMON_WORDS } from '@/constants/words/common';
import { PREVIEW_WORDS, RESTORE_WORDS } from '@/constants/words/restore';
import { useRestore } from '@/hooks/backup/use-restore';
import type { RestorePreview } from '@/services/journal-store';
import type { CheckedBackup } from '@/state/backup-check';
import { selectUnreadableReason } from '@/state/launch-error';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

const DAMAGE_ICONS = { mended: BookCheck, remains: BookDashed, replaced: BookDashed };

function assurance({ tallies, promotedDrafts, undoneDays }: RestorePreview): string {
	const isOnlyAdding =
		promotedDrafts + undoneDays === 0 &&
		Object.values(tallies).every(({ updated }) => updated === 0);
	return isOnlyAdding ? PREVIEW_WORDS.removesNothing : PREVIEW_WORDS.losesNoWords;
}

interface RestorePreviewPageProps {
	readonly backup: CheckedBackup;
}

export function RestorePreviewPage({ backup }: RestorePreviewPageProps): JSX.Element {
	const { exportedAt, preview } = backup;
	const { task, isDone, start } = useRestore(backup);
	const dates = useAppSelector(selectDateFormats);
	const isUnopened = useAppSelector(selectUnreadableReason) !== null;
	const { isAnyChange, damage, twoWordings } = preview;
	// With nothing to add, a restore can still clear damage, or open what can be read.
	const isWorthRestoring = isAnyChange || damage === 'mended' || isUnopened;

	if (isDone) return <RestoreDone />;
	if (task.failure) return <RestoreFailed failure={task.failure} onRetry={start} />;

	const buttons = isWorthRestoring ? (
		<View className="flex-row flex-wrap gap-2">
			<PillButton variant="tertiary" label={COMMON_WORDS.cancel} onPress={router.back} />
			<PillButton
				variant={damage === 'replaced' ? 'danger' : 'primary'}
				label={RESTORE_WORDS.verb}
				onPress={start}
				className="grow"
			/>
		</View>
	) : (
		<PillButton label={COMMON_WORDS.done} onPress={router.back} />
	);

	return (
		<FlowPage footer={task.progress ? <TaskStatus {...task} className="min-h-12" /> : buttons}>
			<View>
				<PageTitle
					title={RESTORE_WORDS.action}
					line={RESTORE_WORDS.madeOn(dates.dayAndTime(exportedAt))}
				/>
				{isWorthRestoring && damage !== 'replaced' && (
					<Message text={assurance(preview)} className="px-1 text-base" />
				)}
			</View>
			{(!isAnyChange || damage !== 'none') && (
				<RowCard>
					{!isAnyChange && <InfoRow icon={Check} title={PREVIEW_WORDS.nothingNew} />}
					{damage !== 'none' && (
						<InfoRow icon={DAMAGE_ICONS[damage]} {...PREVIEW_WORDS.damage[damage]} />
					)}
				</RowCard>
			)}
			<RestoreChanges preview={preview} />
			{twoWordings.length > 0 && <TwoWordings drafts={twoWordings} />}
		</FlowPage>
	);
}
