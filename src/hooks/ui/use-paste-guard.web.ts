import { type RefObject, useEffect, useEffectEvent } from 'react';

import { wouldFreezeField } from '@/utils/characters';

/** Turns a huge paste away before the browser spends seconds laying it out. */
export function usePasteGuard(input: RefObject<unknown>, onRefused: () => void): void {
	const handleInput = useEffectEvent((event: InputEvent) => {
		if (event.target !== input.current || !wouldFreezeField(event.data ?? '')) return;
		event.preventDefault();
		onRefused();
	});

	useEffect(() => {
		document.addEventListener('beforeinput', handleInput);
		return () => document.removeEventListener('beforeinput', handleInput);
	}, []);
}
