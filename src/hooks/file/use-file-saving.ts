import { useState } from 'react';

import { FILE_WORDS } from '@/constants/words/backup';
import { useWaitForReturn } from '@/hooks/file/use-wait-for-return';
import { type Task, useTask } from '@/hooks/ui/use-task';
import { sendFile } from '@/services/files';
import { type AppThunk, useAppDispatch } from '@/state/store';
import type { Destination, FileToSend } from '@/types/files';

/** Resolves to null where the platform has taken the saving over. */
type MakeFile = AppThunk<FileToSend | null>;

export interface FileSaving {
	readonly task: Task;
	/** Where the latest try put its file. Null if it put none anywhere. */
	readonly savedTo: Destination | null;
	readonly save: (makeFile: MakeFile, destination: Destination) => void;
}

/** For pages only: iOS would present the share sheet from a `Modal`, which the lock takes away. */
export function useFileSaving(afterSaving?: AppThunk): FileSaving {
	const dispatch = useAppDispatch();
	const task = useTask();
	const waitForReturn = useWaitForReturn();
	const [savedTo, setSavedTo] = useState<Destination | null>(null);

	function save(makeFile: MakeFile, destination: Destination): void {
		const words = { working: FILE_WORDS.working, failed: FILE_WORDS.failed[destination] };
		setSavedTo(null);
		void task.run(words, async (signal) => {
			const file = await dispatch(makeFile);
			// iOS would offer the file above the lock, and Android opens nothing from the background.
			await waitForReturn();
			signal.throwIfAborted();
			if (!file || !(await sendFile(file, destination))) return;
			if (afterSaving) await dispatch(afterSaving);
			setSavedTo(destination);
		});
	}

	return { task, savedTo, save };
}
