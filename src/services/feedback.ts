import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import { succeeds } from '@/utils/async';

/** A light tick, on a phone that can give one. */
export function playHaptic(): void {
	if (Platform.OS !== 'web') void succeeds(selectionAsync());
}

/** Speaks through a phone's screen reader. A browser reads live regions instead. */
export function announce(text: string): void {
	AccessibilityInfo.announceForAccessibility(text);
}
