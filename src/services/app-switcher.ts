import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_STRENGTH = 1;

let lastKey = 0;

/**
 * Android has one flag for the switcher and for screenshots. It dies with its Activity, but the
 * library's key lives on and would stop it being set again, so each call replaces the last key.
 */
async function setSecureFlag(isOn: boolean): Promise<void> {
	const oldKey = String(lastKey);
	const newKey = String(++lastKey);
	await Promise.all([isOn && preventScreenCaptureAsync(newKey), allowScreenCaptureAsync(oldKey)]);
}

export async function hideInSwitcher(isHidden: boolean): Promise<void> {
	if (Platform.OS === 'android') await setSecureFlag(isHidden);
	if (Platform.OS === 'ios') {
		await (isHidden
			? enableAppSwitcherProtectionAsync(FULL_STRENGTH)
			: disableAppSwitcherProtectionAsync());
	}
}
