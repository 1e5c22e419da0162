import { useEffect, useRef } from 'react';

import { useIsInForeground } from '@/hooks/ui/use-is-in-foreground';
import { useLock } from '@/providers/lock';

/** Gives a function that resolves once the app is in the foreground and unlocked. */
export function useWaitForReturn(): () => Promise<void> {
	const { isLocked } = useLock();
	const isAway = !useIsInForeground() || isLocked;
	const returning = useRef<Promise<void>>(undefined);

	useEffect(() => {
		let finish: (() => void) | undefined;
		if (isAway) returning.current = new Promise((resolve) => (finish = resolve));
		return finish;
	}, [isAway]);

	return async () => returning.current;
}
