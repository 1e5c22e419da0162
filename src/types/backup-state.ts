import type { Instant } from '@/types/journal';

/** What the device remembers about backups. Erasing forgets it. */
export interface BackupState {
	readonly recoveryKey: string | null;
	/** A new key that has been shown, which the person may have written down. */
	readonly unconfirmedKey: string | null;
	readonly lastBackupAt: Instant | null;
}
