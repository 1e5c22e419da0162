import FileX from 'lucide-react-native/icons/file-x';
import FolderInput from 'lucide-react-native/icons/folder-input';
import type { JSX } from 'react';

import { ChooseFileNotice } from '@/components/file/choose-file-notice';
import { FlowPage } from '@/components/layout/flow-page';
import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { RESTORE_WORDS } from '@/constants/words/restore';
import type { Task } from '@/hooks/ui/use-task';
import { selectUnreadableReason } from '@/state/launch-error';
import { useAppSelector } from '@/state/store';

interface RestoreFileProps {
	readonly task: Task;
	readonly onChoose: () => void;
}

/** The restore page until it has a backup: choosing a file, checking it, or saying why not. */
export function RestoreFile({ task, onChoose }: RestoreFileProps): JSX.Element {
	// Then the file isn't at fault, and another would do no better.
	const isStorageFailing = useAppSelector(selectUnreadableReason) === 'unavailable';

	return (
		<FlowPage>
			{task.failure ? (
				<QuietNotice
					isAnnounced
					level={1}
					icon={FileX}
					title={RESTORE_WORDS.refused}
					line={task.failure}
				>
					<PillButton
						label={
							isStorageFailing ? RESTORE_WORDS.choose : RESTORE_WORDS.chooseAnother
						}
						onPress={onChoose}
					/>
				</QuietNotice>
			) : (
				<ChooseFileNotice
					icon={FolderInput}
					title={RESTORE_WORDS.action}
					line={RESTORE_WORDS.introduction}
					task={task}
					onChoose={onChoose}
				/>
			)}
		</FlowPage>
	);
}
