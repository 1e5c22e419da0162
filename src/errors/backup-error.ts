export type BackupFault =
	| 'too-large'
	| 'not-utf8'
	| 'empty'
	| 'cut-short'
	| 'foreign'
	| 'newer'
	| 'altered'
	| 'other-key'
	| 'key-length'
	| 'key-slip'
	| 'key-differs'
	| 'malformed'
	| 'unfit-text'
	| 'repeated-id'
	| 'repeated-day'
	| 'orphan'
	| 'wrong-focus'
	| 'wrong-status'
	| 'wrong-event';

/** A file or key can't be used to restore. `place` names a field, and never quotes its value. */
export class BackupError extends Error {
	constructor(
		readonly fault: BackupFault,
		readonly place?: string,
	) {
		super(`Unusable backup: ${fault}`);
	}
}
