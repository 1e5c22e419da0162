import type { KeyboardEvent, MouseEvent } from 'react';

import { isSecondTap } from '@/utils/double-tap';

/** The first click may have put the caret in a field, and the second would take it out. */
function keepCaret(event: globalThis.MouseEvent): void {
	if (event.detail > 1) event.preventDefault();
}

/** Ignores the second half of a double click, which may land on a control that has just appeared. */
export function singleTap(onPress: () => void): (event: MouseEvent) => void {
	return ({ detail, timeStamp: time, clientX: x, clientY: y }) => {
		// Every browser counts a mouse's clicks, but a finger's may each come as a first.
		const mayBeFinger = detail === 1 && navigator.maxTouchPoints > 0;
		if (detail > 1 || (mayBeFinger && isSecondTap({ time, x, y }))) return;
		addEventListener('mousedown', keepCaret, { capture: true, once: true });
		onPress();
	};
}

/** Lets a plain view take a single tap without becoming a control. */
export function tapProps(onTap: () => void): object {
	return { onClick: singleTap(onTap) };
}

/** React Native for Web gives Space to buttons only, and not to tabs, radios or switches. */
export function spaceKeyProps(onPress: () => void): object {
	return {
		onKeyDown(event: KeyboardEvent) {
			if (event.key !== ' ') return;
			event.preventDefault();
			if (!event.repeat) onPress();
		},
	};
}
