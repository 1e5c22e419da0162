import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';

import type { FormExit } from '@/hooks/writing/use-form-exit';
import { type TextForm, useTyped } from '@/hooks/writing/use-text-form';
import type { TextField, Texts } from '@/types/unsaved-text';

interface LeaveGuardProps<Name extends TextField> {
	readonly form: TextForm<Name>;
	readonly exit: FormExit;
	readonly isGuarded: (typed: Texts<Name>) => boolean;
	readonly mayLeave: () => Promise<boolean>;
}

/**
 * While `isGuarded`, every way off the screen waits for `mayLeave`: a button, the system's back, a
 * swipe or a link. It is a component, so that watching the text doesn't redraw the form.
 */
export function LeaveGuard<Name extends TextField>({
	form,
	exit,
	isGuarded,
	mayLeave,
}: LeaveGuardProps<Name>): null {
	const [isLeaving, setIsLeaving] = useState(false);
	const dropGuard = usePreventRemove(
		useTyped(form, isGuarded) && !isLeaving,
		async ({ repeat }) => {
			if (await mayLeave()) exit.leave(repeat);
		},
	);

	useEffect(() => {
		exit.beforeLeaving(() => {
			setIsLeaving(true);
			dropGuard();
		});
	}, [exit, dropGuard]);
	return null;
}
