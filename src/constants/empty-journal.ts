import type { BackupState } from '@/types/backup-state';
import type { Damage } from '@/types/damage';
import type { WholeJournal } from '@/types/journal';

export const EMPTY_JOURNAL: WholeJournal = {
	drafts: [],
	matters: [],
	entries: [],
	events: [],
	focusMatterId: null,
};

export const NO_DAMAGE: Damage = { values: [], awaitedMatterIds: [] };

export const NO_BACKUPS: BackupState = {
	recoveryKey: null,
	unconfirmedKey: null,
	lastBackupAt: null,
};
