import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_REACH = 24;

let previous = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** Ignores the second half of a double tap, which may land on a control that has just appeared. */
export function singleTap(onPress: () => void): (event?: GestureResponderEvent) => void {
	return (event) => {
		const { timestamp = 0, pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
		// A press from a screen reader or a keyboard has no place on the screen.
		const isRepeat =
			pageX > 0 &&
			timestamp - previous.timestamp < DOUBLE_TAP_MS &&
			Math.hypot(pageX - previous.pageX, pageY - previous.pageY) < DOUBLE_TAP_REACH;
		if (isRepeat) return;
		previous = { timestamp, pageX, pageY };
		onPress();
	};
}

/** A phone's keyboard already presses any control with Space. */
export function spaceKeyProps(_onPress: () => void): object {
	return {};
}
