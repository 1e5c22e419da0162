import FolderDown from 'lucide-react-native/icons/folder-down';
import { type JSX, useState } from 'react';
import { View } from 'react-native';

import { CopyOptions } from '@/components/copy/copy-options';
import { CopyPreview } from '@/components/copy/copy-preview';
import { MattersSheet } from '@/components/copy/matters-sheet';
import { PeriodSheet } from '@/components/copy/period-sheet';
import { DamageNotice } from '@/components/damage/damage-notice';
import { SaveStatus } from '@/components/file/save-status';
import { Page, TopBar } from '@/components/layout/page';
import { PageTitle } from '@/components/layout/page-title';
import { PillButton } from '@/components/ui/pill-button';
import { SwitchRow } from '@/components/ui/switch-row';
import { FILE_WORDS } from '@/constants/words/backup';
import { COPY_WORDS } from '@/constants/words/copy';
import { useCopyChoices } from '@/hooks/copy/use-copy-choices';
import { useCopyDocument } from '@/hooks/copy/use-copy-document';
import { useFileSaving } from '@/hooks/file/use-file-saving';
import { CAN_SAVE_TO_FOLDER } from '@/services/files';
import { makeMarkdownCopy, makePdfCopy } from '@/state/exports';
import type { CopyChoices } from '@/types/copy';
import type { Matter } from '@/types/journal';

interface ReadableCopyPageProps {
	/** Left out, every matter starts as chosen. */
	readonly matter?: Matter;
}

export function ReadableCopyPage({ matter }: ReadableCopyPageProps): JSX.Element {
	const [choices, choose] = useCopyChoices(matter?.id);
	const copy = useCopyDocument(choices);
	const { save, ...status } = useFileSaving();
	const [sheet, setSheet] = useState<'matters' | 'period' | null>(null);
	const [isToFolder, setIsToFolder] = useState(false);
	const destination = isToFolder ? 'folder' : 'share';
	// The page must not show other choices than those of a file that is on its way.
	const isSaving = status.task.progress !== null;
	const isEmpty = copy.blocks.length === 0;

	function closeSheet(change: Partial<CopyChoices>): void {
		choose(change);
		setSheet(null);
	}

	return (
		<Page>
			<TopBar />
			<CopyPreview {...copy} hasPeriod={choices.period.kind !== 'all'}>
				<PageTitle title={COPY_WORDS.title} line={COPY_WORDS.line} />
				<DamageNotice />
				<CopyOptions
					choices={choices}
					isDisabled={isSaving}
					onChange={choose}
					onOpen={setSheet}
				>
					{CAN_SAVE_TO_FOLDER && (
						<SwitchRow
							icon={FolderDown}
							title={FILE_WORDS.toFolder}
							line={COPY_WORDS.toFolderLine}
							isOn={isToFolder}
							disabled={isSaving}
							onChange={setIsToFolder}
						/>
					)}
				</CopyOptions>
			</CopyPreview>
			<View className="h-px bg-border" />
			<SaveStatus {...status} className="px-5 pt-3" />
			<View className="flex-row flex-wrap gap-2 px-4 py-3">
				<PillButton
					label={COPY_WORDS.savePdf}
					isDisabled={isEmpty}
					className="grow px-2"
					onPress={() => save(makePdfCopy(copy.blocks), destination)}
				/>
				<PillButton
					variant="tertiary"
					label={COPY_WORDS.saveMarkdown}
					isDisabled={isEmpty}
					className="grow px-2"
					onPress={() => save(makeMarkdownCopy(copy.blocks), destination)}
				/>
			</View>
			{sheet === 'matters' && (
				<MattersSheet
					initialIds={choices.matterIds}
					onClose={(matterIds) => closeSheet({ matterIds })}
				/>
			)}
			{sheet === 'period' && (
				<PeriodSheet period={choices.period} onClose={(period) => closeSheet({ period })} />
			)}
		</Page>
	);
}
