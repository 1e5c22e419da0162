import { useState } from 'react';

import { RESTORE_WORDS } from '@/constants/words/restore';
import { type Task, useTask } from '@/hooks/ui/use-task';
import { useShowToast } from '@/providers/toast';
import { type CheckedBackup, restoreChecked } from '@/state/backup-check';
import { useAppDispatch } from '@/state/store';
import { describeFailure } from '@/utils/describe-failure';

interface Restore {
	readonly task: Task;
	readonly isDone: boolean;
	readonly start: () => void;
}

/** A restore that was agreed to goes on if the person leaves, and then a toast says how it ended. */
export function useRestore(backup: CheckedBackup): Restore {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	const task = useTask();
	const [isDone, setIsDone] = useState(false);

	async function write(signal: AbortSignal): Promise<void> {
		await dispatch(restoreChecked(backup)).catch((error: unknown) => {
			if (signal.aborted) showToast(describeFailure(error, RESTORE_WORDS.restoring.failed));
			throw error;
		});
		setIsDone(true);
		if (signal.aborted) showToast(RESTORE_WORDS.done);
	}

	return { task, isDone, start: () => void task.run(RESTORE_WORDS.restoring, write) };
}
