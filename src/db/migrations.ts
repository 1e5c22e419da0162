/** Turns a whole journal of one format into the next format's. */
export type Migration = (journal: unknown) => unknown;

/** Format 2 changes what surrounds the rows, in storage and in a backup, and none of the rows. */
const toFormat2: Migration = (journal) => journal;

/** The first leads from format 1 to 2, and so on, up to `FORMAT_VERSION`. */
export const MIGRATIONS: readonly Migration[] = [toFormat2];

/** Serves stored journals and backups. What it returns has yet to be checked. */
export function upgrade(journal: unknown, fromVersion: number, steps = MIGRATIONS): unknown {
	return steps.slice(fromVersion - 1).reduce((older, step) => step(older), journal);
}
