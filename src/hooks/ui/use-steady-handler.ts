import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest `handler` but is always the same function, so a memoised child can take it. */
export function useSteadyHandler<Value>(handler: (value: Value) => void): (value: Value) => void {
	const latest = useRef(handler);
	useLayoutEffect(() => void (latest.current = handler));
	return useCallback((value) => latest.current(value), []);
}
