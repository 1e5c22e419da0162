import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The ways off a form's screen, which a `LeaveGuard` watches. */
export interface FormExit {
	/** Leaves without asking, and only once. */
	readonly leave: (navigate: () => void) => void;
	/** Sets what to do just before that. */
	readonly beforeLeaving: (prepare: () => void) => void;
}

function createExit(): FormExit {
	let hasLeft = false;
	let prepare: (() => void) | undefined;
	return {
		beforeLeaving: (next) => void (prepare = next),
		leave(navigate) {
			if (hasLeft) return;
			hasLeft = true;
			prepare?.();
			Keyboard.dismiss();
			navigate();
		},
	};
}

export function useFormExit(): FormExit {
	return useState(createExit)[0];
}
