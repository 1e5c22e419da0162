import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import { succeeds } from '@/utils/async';

/** A light tick, on a phone that can give one. */
export function playHaptic(): void {
	if (Platform.OS === 'ios') void succeeds(selectionAsync());
	// Unlike the other calls, this needs no permission, and heeds the phone's touch setting.
	if (Platform.OS === 'android')
		void succeeds(performAndroidHapticsAsync(AndroidHaptics.Clock_Tick));
}

/** Speaks through a phone's screen reader. A browser reads live regions instead. */
export function announce(text: string): void {
	AccessibilityInfo.announceForAccessibility(text);
}
