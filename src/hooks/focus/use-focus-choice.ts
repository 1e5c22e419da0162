import { router } from 'expo-router';

import { useAttempt } from '@/hooks/ui/use-attempt';
import { playHaptic } from '@/services/feedback';
import { useAppDispatch } from '@/state/store';
import { setFocus } from '@/state/writes';

/** Focuses on a matter, then closes the picker. */
export function useFocusChoice(): (id: string) => Promise<void> {
	const dispatch = useAppDispatch();
	const attempt = useAttempt();

	return async (id) => {
		if (!(await attempt(() => dispatch(setFocus(id))))) return;
		playHaptic();
		router.back();
	};
}
