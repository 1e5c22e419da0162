import AsyncStorage from '@react-native-async-storage/async-storage';

import { LANGUAGES } from '@/constants/languages';
import { PREFERENCE_PREFIX } from '@/db/keys';
import { readValues } from '@/db/values';
import type { Preferences } from '@/types/preferences';

export const DEFAULT_PREFERENCES: Preferences = {
	appearance: 'system',
	language: 'system',
	isLockOn: false,
	isHiddenInSwitcher: true,
};

/** Both switches protect the person, so a value that makes no sense reads as on. */
function toSwitch(stored: string | null | undefined, otherwise: boolean): boolean {
	return stored === null ? otherwise : stored !== 'false';
}

export async function readPreferences(): Promise<Preferences> {
	const [appearance, language, lock, switcher] = await readValues(
		['appearance', 'language', 'isLockOn', 'isHiddenInSwitcher'].map(
			(name) => PREFERENCE_PREFIX + name,
		),
	);
	const isChosen = appearance === 'light' || appearance === 'dark';
	return {
		appearance: isChosen ? appearance : DEFAULT_PREFERENCES.appearance,
		language: LANGUAGES.find((known) => known === language) ?? DEFAULT_PREFERENCES.language,
		isLockOn: toSwitch(lock, DEFAULT_PREFERENCES.isLockOn),
		isHiddenInSwitcher: toSwitch(switcher, DEFAULT_PREFERENCES.isHiddenInSwitcher),
	};
}

export function writePreference<Name extends keyof Preferences>(
	name: Name,
	value: Preferences[Name],
): Promise<void> {
	return AsyncStorage.setItem(PREFERENCE_PREFIX + name, String(value));
}
