import AsyncStorage from '@react-native-async-storage/async-storage';

import { PREFERENCE_PREFIX } from '@/db/keys';
import type { Preferences } from '@/types/preferences';

export const DEFAULT_PREFERENCES: Preferences = {
	appearance: 'system',
	isLockOn: false,
	isHiddenInSwitcher: true,
};

function readPreference(name: keyof Preferences): Promise<string | null> {
	return AsyncStorage.getItem(PREFERENCE_PREFIX + name);
}

/** Both switches protect the person, so a value that makes no sense reads as on. */
async function readSwitch(name: 'isLockOn' | 'isHiddenInSwitcher'): Promise<boolean> {
	const stored = await readPreference(name);
	return stored === null ? DEFAULT_PREFERENCES[name] : stored !== 'false';
}

export async function readPreferences(): Promise<Preferences> {
	const [appearance, isLockOn, isHiddenInSwitcher] = await Promise.all([
		readPreference('appearance'),
		readSwitch('isLockOn'),
		readSwitch('isHiddenInSwitcher'),
	]);
	const isChosen = appearance === 'light' || appearance === 'dark';
	return {
		appearance: isChosen ? appearance : DEFAULT_PREFERENCES.appearance,
		isLockOn,
		isHiddenInSwitcher,
	};
}

export function writePreference<Name extends keyof Preferences>(
	name: Name,
	value: Preferences[Name],
): Promise<void> {
	return AsyncStorage.setItem(PREFERENCE_PREFIX + name, String(value));
}
