import type { JSX } from 'react';

import { Message } from '@/components/ui/message';
import { TaskStatus } from '@/components/ui/task-status';
import { FILE_WORDS } from '@/constants/words/backup';
import type { FileSaving } from '@/hooks/file/use-file-saving';

interface SaveStatusProps extends Omit<FileSaving, 'save'> {
	readonly className: string;
}

/** Stays on the page, since a toast could pass behind the lock. */
export function SaveStatus({ task, savedTo, className }: SaveStatusProps): JSX.Element {
	if (savedTo === 'folder') return <Message text={FILE_WORDS.inFolder} className={className} />;
	return <TaskStatus {...task} className={className} />;
}
