import { router } from 'expo-router';

import { ACTION_WORDS } from '@/constants/words/actions';
import { useTask } from '@/hooks/ui/use-task';
import { playHaptic } from '@/services/feedback';
import { useAppDispatch } from '@/state/store';
import { setFocus } from '@/state/writes';

/** Focuses on a matter, then closes the picker and shows Focus. */
export function useFocusChoice(): (id: string) => Promise<void> {
	const dispatch = useAppDispatch();
	const task = useTask();

	return async (id) => {
		if (
			!(await task.run({ notDone: ACTION_WORDS.focus.notDone }, () => dispatch(setFocus(id))))
		)
			return;
		playHaptic();
		router.dismissTo('/');
	};
}
