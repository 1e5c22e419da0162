/** The most characters that each field holds. */
export const LIMITS = {
	title: 120,
	note: 2000,
	firstStep: 200,
	entryNote: 280,
	closingWords: 500,
} as const;

/** Counting stops this far past a limit, so that a huge paste is refused at once. */
export const MOST_EXCESS_COUNTED = 10_000;

export const LONGEST_QUERY = 200;

export const LARGEST_BACKUP_MB = 200;

/** How far a backup's brackets may nest. Those that the app writes go four deep. */
export const DEEPEST_NESTING = 16;

/**
 * Parsing costs memory for each value, however small. Past its first values, a backup may hold one
 * for every so many characters. The emptiest records take over 20 for each.
 */
export const VALUE_DENSITY = { freeValues: 10_000, charactersEach: 16 } as const;

/**
 * The years of a backup's dates. A wrong clock stays inside them, whether it was reset (to 1601,
 * 1900 or 1970), ran decades ahead, or was given the Buddhist year.
 */
export const YEARS = { first: 1600, last: 2999 } as const;

/** In UTF-16 units. Laying out more than this freezes a field, so it takes no more. */
export const LONGEST_TEXT = 50_000;

export const LARGEST_LIST_MB = 200;

/** A list's text, once unpacked. A zip's photos and recordings are never unpacked. */
export const MOST_LIST_TEXT_MB = 20;

export const MOST_LIST_ITEMS = 5000;

/** Each line costs memory before the items can be counted, however little it holds. */
export const MOST_LIST_LINES = 200_000;
