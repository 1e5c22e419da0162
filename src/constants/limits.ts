/** The most characters that each field holds. */
export const LIMITS = { title: 120, note: 2000, firstStep: 200, entryNote: 280 } as const;

/** Counting stops this far past a limit, so that a huge paste is refused at once. */
export const MOST_EXCESS_COUNTED = 10_000;

export const LONGEST_QUERY = 200;

export const LARGEST_BACKUP_MB = 200;

/** In UTF-16 units. Laying out more than this freezes a field, so such a paste is turned away. */
export const LONGEST_PASTE = 50_000;
