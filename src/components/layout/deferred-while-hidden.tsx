import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/**
 * Behind another screen, building and updating its children gives way to any tap or key. They must
 * take their rows as props, since a change in Redux is always drawn at once.
 */
export function DeferredWhileHidden({ children }: PropsWithChildren): ReactNode {
	const deferred = useDeferredValue(children, null);
	return useIsFocused() ? children : deferred;
}
