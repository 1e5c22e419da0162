export type ListFault =
	| 'too-large'
	| 'too-much-text'
	| 'too-many-items'
	| 'too-many-lines'
	| 'too-many-values'
	| 'too-deep'
	| 'empty'
	| 'photo'
	| 'recording'
	| 'pdf'
	| 'document'
	| 'web-page'
	| 'backup'
	| 'not-utf8'
	| 'not-text'
	| 'other-json'
	| 'cut-short'
	| 'comment'
	| 'trailing-comma'
	| 'extra-text'
	| 'not-json'
	| 'broken-table'
	| 'other-archive'
	| 'other-zip'
	| 'locked-zip'
	| 'broken-zip';

/** A file can't be read as a list. `line` says where, counted from 1. */
export class ListError extends Error {
	constructor(
		readonly fault: ListFault,
		readonly line?: number,
	) {
		super(`Unusable list: ${fault}`);
	}
}
