export type RefusalReason =
	/** The draft, matter or entry was promoted, deleted or erased in the meantime. */
	| 'gone'
	/** A title is blank, or a field is past its limit. */
	| 'invalid-text'
	/** The matter's status doesn't allow this. */
	| 'wrong-status'
	| 'not-in-focus'
	/** The command was aimed at a day that is no longer today. */
	| 'day-ended';

/** The journal's rules turned a command down, and nothing was written. */
export class RefusalError extends Error {
	constructor(readonly reason: RefusalReason) {
		super(`Refused: ${reason}`);
	}
}
