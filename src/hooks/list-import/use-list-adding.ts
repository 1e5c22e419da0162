import { router } from 'expo-router';
import { useState } from 'react';

import { LIST_WORDS } from '@/constants/words/list-import';
import { type Task, useTask } from '@/hooks/ui/use-task';
import { useShowToast } from '@/providers/toast';
import type { NewDraft } from '@/rules/commands/many-drafts';
import { useAppDispatch } from '@/state/store';
import { addDrafts } from '@/state/writes';
import { describeFailure } from '@/utils/describe-failure';

interface ListAdding {
	readonly task: Task;
	/** The page can still be pressed while it slides away. */
	readonly isDone: boolean;
	readonly add: (items: readonly NewDraft[]) => void;
}

/** A write that was agreed to goes on if the person leaves, and a toast says how it ended. */
export function useListAdding(): ListAdding {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	const task = useTask();
	const [isDone, setIsDone] = useState(false);

	function add(items: readonly NewDraft[]): void {
		void task.run(LIST_WORDS.adding, async (signal) => {
			const { added } = await dispatch(addDrafts(items)).catch((error: unknown) => {
				if (signal.aborted) showToast(describeFailure(error, LIST_WORDS.adding.failed));
				throw error;
			});
			setIsDone(true);
			if (!signal.aborted) router.dismissTo('/drafts');
			showToast(LIST_WORDS.added(added?.drafts?.length ?? 0));
		});
	}

	return { task, isDone, add };
}
