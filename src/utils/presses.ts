import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

import { isSecondTap } from '@/utils/double-tap';

/** iOS sends these too. Its page coordinates start afresh in each modal. */
interface Touch extends NativeTouchEvent {
	readonly screenX: number;
	readonly screenY: number;
}

/** Ignores the second half of a double tap, which may land on a control that has just appeared. */
export function singleTap(onPress: () => void): (event?: GestureResponderEvent) => void {
	return (event) => {
		const touch: Partial<Touch> = event?.nativeEvent ?? {};
		const { timestamp = 0, pageX = 0, pageY = 0, screenX = pageX, screenY = pageY } = touch;
		if (!isSecondTap({ time: timestamp, x: screenX, y: screenY })) onPress();
	};
}

/** Lets a plain view take a single tap without becoming a control. */
export function tapProps(onTap: () => void): object {
	return { onStartShouldSetResponder: () => true, onResponderRelease: singleTap(onTap) };
}

/** A phone's keyboard already presses any control with Space. */
export function spaceKeyProps(_onPress: () => void): object {
	return {};
}
