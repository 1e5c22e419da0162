import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_STRENGTH = 1;

/** Android has one flag for the switcher and for screenshots. */
export async function hideInSwitcher(isHidden: boolean): Promise<void> {
	if (Platform.OS === 'android')
		await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
	if (Platform.OS === 'ios') {
		await (isHidden
			? enableAppSwitcherProtectionAsync(FULL_STRENGTH)
			: disableAppSwitcherProtectionAsync());
	}
}
