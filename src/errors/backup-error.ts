import type { Place, RecordName } from '@/types/backup-place';

/** What can be wrong with a journal itself, on its way into a file or out of one. */
export type JournalFault =
	| 'malformed'
	| 'far-date'
	| 'invalid-text'
	| 'repeated-id'
	| 'repeated-day'
	| 'orphan'
	| 'wrong-focus'
	| 'wrong-status'
	| 'wrong-event';

export type UnmadeFault = JournalFault | 'too-large' | 'key-damaged' | 'far-clock';

export type BackupFault =
	| JournalFault
	| 'too-large'
	| 'too-deep'
	| 'too-many-values'
	| 'not-utf8'
	| 'empty'
	| 'cut-short'
	| 'comment'
	| 'trailing-comma'
	| 'extra-text'
	| 'not-json'
	| 'foreign'
	| 'stored-values'
	| 'readable-copy'
	| 'newer'
	| 'altered'
	| 'other-key'
	| 'key-length'
	| 'key-slip'
	| 'key-differs';

/** A file or key can't be used to restore. `place` says where, and never quotes a value. */
export class BackupError extends Error {
	constructor(
		readonly fault: BackupFault,
		readonly place?: Place,
	) {
		super(`Unusable backup: ${fault}`);
	}
}

/** No file was made, since restoring would refuse it. `record` is for the screen alone. */
export class UnmadeBackupError extends Error {
	constructor(
		readonly fault: UnmadeFault,
		readonly record?: RecordName,
	) {
		super(`No backup made: ${fault}`);
	}
}
