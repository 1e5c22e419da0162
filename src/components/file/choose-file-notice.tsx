import { router } from 'expo-router';
import type { ComponentProps, JSX } from 'react';

import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { TaskStatus } from '@/components/ui/task-status';
import { COMMON_WORDS } from '@/constants/words/common';
import { RESTORE_WORDS } from '@/constants/words/restore';
import type { Task } from '@/hooks/ui/use-task';

type NoticeContent = Pick<ComponentProps<typeof QuietNotice>, 'icon' | 'title' | 'line'>;

interface ChooseFileNoticeProps extends NoticeContent {
	readonly task: Task;
	readonly onChoose: () => void;
}

/** Asks for a file, and offers a way out while it is being read. */
export function ChooseFileNotice({
	task,
	onChoose,
	...content
}: ChooseFileNoticeProps): JSX.Element {
	return (
		<QuietNotice level={1} {...content}>
			<TaskStatus {...task} />
			{task.progress ? (
				<PillButton variant="ghost" label={COMMON_WORDS.cancel} onPress={router.back} />
			) : (
				<PillButton label={RESTORE_WORDS.choose} onPress={onChoose} />
			)}
		</QuietNotice>
	);
}
