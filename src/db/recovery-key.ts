import AsyncStorage from '@react-native-async-storage/async-storage';

import { RECOVERY_KEY_KEY } from '@/db/keys';

// The key sits beside the journal that it protects. The iOS keychain would outlive the app.

export function readRecoveryKey(): Promise<string | null> {
	return AsyncStorage.getItem(RECOVERY_KEY_KEY);
}

export function writeRecoveryKey(key: string | null): Promise<void> {
	return key === null
		? AsyncStorage.removeItem(RECOVERY_KEY_KEY)
		: AsyncStorage.setItem(RECOVERY_KEY_KEY, key);
}
