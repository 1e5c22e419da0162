import { router } from 'expo-router';

import { ACTION_WORDS } from '@/constants/words/actions';
import { ENDING_WORDS } from '@/constants/words/ending';
import { useDeletionQuestion } from '@/hooks/damage/use-deletion-question';
import { useTask } from '@/hooks/ui/use-task';
import { ACTIONS_BY_STATUS } from '@/rules/commands/status';
import { announce, playHaptic } from '@/services/feedback';
import { type AppThunk, useAppDispatch } from '@/state/store';
import { deleteMatter, setFocus, setStatus } from '@/state/writes';
import type { Matter, StatusAction } from '@/types/journal';

export type MatterAction = StatusAction | 'focus' | 'unfocus' | 'delete';

export interface MatterActions {
	/** All but Delete, which every matter has. */
	readonly offered: readonly MatterAction[];
	readonly perform: (action: MatterAction) => Promise<void>;
}

function writeFor(action: MatterAction, id: string): AppThunk<unknown> {
	switch (action) {
		case 'focus':
			return setFocus(id);
		case 'unfocus':
			return setFocus(null);
		case 'delete':
			return deleteMatter(id);
		default:
			return setStatus(id, action);
	}
}

export function useMatterActions({ id, status }: Matter, isInFocus: boolean): MatterActions {
	const dispatch = useAppDispatch();
	const task = useTask();
	const askToDelete = useDeletionQuestion([id], () => ACTION_WORDS.askDelete);
	const focusing: MatterAction[] = status === 'active' ? [isInFocus ? 'unfocus' : 'focus'] : [];

	async function perform(action: MatterAction): Promise<void> {
		if (action === 'delete' && !(await askToDelete())) return;
		if (!(await task.run(ACTION_WORDS[action], () => dispatch(writeFor(action, id))))) return;
		playHaptic();
		if (action === 'complete') announce(ENDING_WORDS.completed);
		if (action === 'end') announce(ENDING_WORDS.ended);
		if (action === 'delete') router.dismissTo('/matters');
	}

	return { offered: [...focusing, ...ACTIONS_BY_STATUS[status]], perform };
}
