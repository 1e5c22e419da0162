import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Safari ends a composition before it sends the key, so only this code marks it there. */
const INPUT_METHOD_KEY_CODE = 229;

/** From back to front. A press goes to the last one alone. */
let handlers: readonly (() => void)[] = [];

function handleKeyDown({ key, repeat, isComposing, keyCode }: KeyboardEvent): void {
	if (key === 'Escape' && !repeat && !isComposing && keyCode !== INPUT_METHOD_KEY_CODE)
		handlers.at(-1)?.();
}

function listen(handler: () => void, place: 'back' | 'front'): () => void {
	handlers = place === 'front' ? [...handlers, handler] : [handler, ...handlers];
	// Captured, because a text field keeps its keys from bubbling.
	document.addEventListener('keydown', handleKeyDown, true);
	return () => {
		handlers = handlers.filter((other) => other !== handler);
	};
}

/** Calls back on Escape while this screen is on top, with no dialog or sheet above it. */
export function useEscape(onEscape: () => void): void {
	const isOnTop = useIsFocused();
	const handleEscape = useEffectEvent(onEscape);
	useEffect(() => (isOnTop ? listen(() => handleEscape(), 'back') : undefined), [isOnTop]);
}

/** The same for a dialog or sheet, while it is the one in front. */
export function useOverlayEscape(onEscape: () => void): void {
	const handleEscape = useEffectEvent(onEscape);
	useEffect(() => listen(() => handleEscape(), 'front'), []);
}
