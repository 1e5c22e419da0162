const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_REACH = 24;

interface Tap {
	readonly time: number;
	readonly x: number;
	readonly y: number;
}

let first: Tap = { time: -Infinity, x: 0, y: 0 };

/** Says whether a tap repeats the one before it. If it doesn't, it is remembered as a first tap. */
export function isSecondTap(tap: Tap): boolean {
	// A press from a screen reader or a keyboard has no place on the screen.
	const isSecond =
		tap.x > 0 &&
		tap.time - first.time < DOUBLE_TAP_MS &&
		Math.hypot(tap.x - first.x, tap.y - first.y) < DOUBLE_TAP_REACH;
	if (!isSecond) first = tap;
	return isSecond;
}
