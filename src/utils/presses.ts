import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_REACH = 24;

let previous = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** Ignores the second half of a double tap, which may land on a control that has just appeared. */
export function singleTap(onPress: () => void): (event?: GestureResponderEvent) => void {
	return (event) => {
		// A screen reader's press has no place or time, so it is never near the one before.
		const { timestamp = NaN, pageX = NaN, pageY = NaN } = event?.nativeEvent ?? {};
		const isRepeat =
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
