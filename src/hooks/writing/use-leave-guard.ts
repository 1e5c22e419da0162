import { usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export type Leave = (navigate: () => void) => void;

/**
 * While `isGuarded`, every way off the screen waits for `mayLeave`: a button, the system's back, a
 * swipe or a link. The function that it returns leaves without asking, and only once.
 */
export function useLeaveGuard(isGuarded: boolean, mayLeave: () => Promise<boolean>): Leave {
	const [isLeaving, setIsLeaving] = useState(false);
	const hasLeft = useRef(false);

	const leave: Leave = (navigate) => {
		if (hasLeft.current) return;
		hasLeft.current = true;
		setIsLeaving(true);
		Keyboard.dismiss();
		navigate();
	};

	const dropGuard = usePreventRemove(isGuarded && !isLeaving, async ({ repeat }) => {
		if (await mayLeave()) leave(repeat);
	});

	return (navigate) =>
		leave(() => {
			dropGuard();
			navigate();
		});
}
