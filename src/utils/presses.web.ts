import type { KeyboardEvent, MouseEvent } from 'react';

/** Ignores the second half of a double click, which may land on a control that has just appeared. */
export function singleTap(onPress: () => void): (event: MouseEvent) => void {
	return (event) => {
		if (!(event.detail > 1)) onPress();
	};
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
