/** What every format's reader gives. Its words are as they were written, however long. */
export interface ListItem {
	readonly title: string;
	readonly note: string;
	/** Null while the item is open. */
	readonly closedAs: 'done' | 'cancelled' | 'archived' | null;
}

/** Which columns of a table to read, counted from 0. */
export interface ColumnChoice {
	readonly title: number;
	readonly note: number | null;
}

export interface FoundList {
	readonly items: readonly ListItem[];
	readonly leftOut: Readonly<Record<'trashed' | 'empty' | 'attachments', number>>;
	/** How many files in a zip couldn't be read, where there are any. */
	readonly unreadable?: number;
}

/** A table whose headers don't say which column holds the titles. */
export interface UnclearColumns {
	readonly columns: readonly { readonly name: string; readonly example: string }[];
}
