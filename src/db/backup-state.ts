import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { BACKUP_KEYS } from '@/db/keys';
import { readValues } from '@/db/values';
import type { BackupState } from '@/types/backup-state';
import { instant } from '@/types/schema';

// The key sits beside the journal that it protects. The iOS keychain would outlive the app.

export async function readBackupState(): Promise<BackupState> {
	const [recoveryKey = null, unconfirmedKey = null, at] = await readValues([
		BACKUP_KEYS.recoveryKey,
		BACKUP_KEYS.unconfirmedKey,
		BACKUP_KEYS.lastBackupAt,
	]);
	return { recoveryKey, unconfirmedKey, lastBackupAt: v.is(instant, at) ? at : null };
}

export async function writeBackupState(changes: Partial<BackupState>): Promise<void> {
	for (const [name, value] of Object.entries(changes)) {
		const key = BACKUP_KEYS[name as keyof BackupState];
		await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
	}
}
