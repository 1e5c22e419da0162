import { type RefObject, useEffect, useEffectEvent } from 'react';

import { LONGEST_TEXT } from '@/constants/limits';

/** Turns a huge paste away before the browser spends seconds laying it out. */
export function usePasteGuard(input: RefObject<unknown>, onRefused: () => void): void {
	const handleInput = useEffectEvent((event: InputEvent) => {
		if (event.target !== input.current || (event.data?.length ?? 0) <= LONGEST_TEXT) return;
		event.preventDefault();
		onRefused();
	});

	useEffect(() => {
		document.addEventListener('beforeinput', handleInput);
		return () => document.removeEventListener('beforeinput', handleInput);
	}, []);
}
