import { useEffect, useState } from 'react';

import { LOCK_WORDS } from '@/constants/words/lock';
import { SETTINGS_WORDS } from '@/constants/words/settings';
import { useTask } from '@/hooks/ui/use-task';
import { useLock } from '@/providers/lock';
import { useShowToast } from '@/providers/toast';
import { hasDeviceLock } from '@/services/device-lock';
import { playHaptic } from '@/services/feedback';
import { setPreference } from '@/state/preferences-slice';
import { useAppDispatch, useAppSelector } from '@/state/store';
import type { Preferences } from '@/types/preferences';
import { succeeds } from '@/utils/async';

export function usePreference<Name extends keyof Preferences>(
	name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
	const dispatch = useAppDispatch();
	const task = useTask();
	return [
		useAppSelector((state) => state.preferences[name]),
		(value) =>
			task.run(SETTINGS_WORDS.changing, () =>
				dispatch(setPreference(name, value)).then(playHaptic),
			),
	];
}

interface LockPreference {
	readonly isOffered: boolean;
	readonly isOn: boolean;
	readonly change: (isOn: boolean) => Promise<void>;
}

/** Turning the lock on or off asks for it. */
export function useLockPreference(): LockPreference {
	const { unlock } = useLock();
	const showToast = useShowToast();
	const [isOn, setIsOn] = usePreference('isLockOn');
	const [isOffered, setIsOffered] = useState(false);

	useEffect(() => void succeeds(hasDeviceLock().then(setIsOffered)), []);

	return {
		isOffered,
		isOn,
		change: async (value) =>
			(await unlock()) ? setIsOn(value) : showToast(LOCK_WORDS.unconfirmed),
	};
}
