import FileX from 'lucide-react-native/icons/file-x';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { JSX } from 'react';

import { ChooseFileNotice } from '@/components/file/choose-file-notice';
import { FlowPage } from '@/components/layout/flow-page';
import { LeftOut } from '@/components/list-import/left-out';
import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { LIST_WORDS } from '@/constants/words/list-import';
import { RESTORE_WORDS } from '@/constants/words/restore';
import type { Task } from '@/hooks/ui/use-task';
import type { ListPreview } from '@/rules/views/list-preview';

interface ListFilePageProps {
	readonly task: Task;
	/** Given where a file was read and held no items. */
	readonly leftOut?: ListPreview['leftOut'];
	readonly onChoose: () => void;
}

/** The page until it has a list: choosing a file, reading it, or saying why not. */
export function ListFilePage({ task, leftOut, onChoose }: ListFilePageProps): JSX.Element {
	return (
		<FlowPage>
			{task.failure || leftOut ? (
				<QuietNotice
					isAnnounced
					level={1}
					icon={FileX}
					title={task.failure ? LIST_WORDS.refused : LIST_WORDS.none}
					line={task.failure ?? LIST_WORDS.noneLine}
				>
					{leftOut && <LeftOut counts={leftOut} className="pb-3 text-center" />}
					<PillButton label={RESTORE_WORDS.chooseAnother} onPress={onChoose} />
				</QuietNotice>
			) : (
				<ChooseFileNotice
					icon={ListPlus}
					title={LIST_WORDS.action}
					line={task.progress ? LIST_WORDS.readingLine : LIST_WORDS.introduction}
					task={task}
					onChoose={onChoose}
				/>
			)}
		</FlowPage>
	);
}
