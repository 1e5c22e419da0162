import {
	authenticateAsync,
	cancelAuthenticate,
	getEnrolledLevelAsync,
	SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { LOCK_WORDS } from '@/constants/words/lock';

export async function hasDeviceLock(): Promise<boolean> {
	return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/**
 * Asks for the phone's face, fingerprint or passcode. Both systems offer the passcode when a sensor
 * fails. A phone whose passcode was removed has nothing left to ask for, so its owner is let in.
 */
export async function confirmOwner(): Promise<boolean> {
	if (!(await hasDeviceLock())) return true;
	// Android refuses a prompt while it believes that one is open, even one that it never showed.
	if (Platform.OS === 'android') await cancelAuthenticate();
	return (await authenticateAsync({ promptMessage: LOCK_WORDS.prompt })).success;
}
