import type { BackupState } from '@/types/backup-state';

export const APP_PREFIX = 'setdown/';

export const ROOT_KEY = 'setdown/v1/journal';

/** A copy of the root, which stands in where the root is damaged. */
export const SPARE_KEY = 'setdown/v1/spare';

export const PAGE_PREFIX = 'setdown/v1/page/';

/** Present once a journal has been stored, so that a lost root is not taken for a new install. */
export const STARTED_KEY = 'setdown/started';

/** Filler that is released when a full store needs room to delete something. */
export const RESERVE_KEY = 'setdown/reserve';

export const PREFERENCE_PREFIX = 'setdown/preference/';

export const BACKUP_KEYS: Readonly<Record<keyof BackupState, string>> = {
	recoveryKey: 'setdown/recovery-key',
	unconfirmedKey: 'setdown/unconfirmed-key',
	lastBackupAt: 'setdown/last-backup',
};
