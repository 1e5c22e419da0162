export type UnreadableReason =
	/** Storage itself failed to open or read. */
	| 'unavailable'
	/** Android's database is broken beyond opening. */
	| 'corrupt'
	| 'damaged'
	| 'missing'
	| 'newer'
	| 'migration'
	/** A browser withholds locks and checksums from a page on plain HTTP. */
	| 'insecure';

/** The stored journal can't be read, and was left as it was. */
export class UnreadableError extends Error {
	constructor(readonly reason: UnreadableReason) {
		super(`Unreadable journal: ${reason}`);
	}
}
