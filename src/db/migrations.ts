import * as v from 'valibot';

import { journalSchema } from '@/types/schema';
import { UnreadableError } from '@/errors/unreadable-error';
import type { WholeJournal } from '@/types/journal';

/** Turns a whole journal of one version into the next version's. */
export type Migration = (journal: unknown) => unknown;

/** The first leads from version 1 to 2, and so on. The current version is one past their number. */
export const MIGRATIONS: readonly Migration[] = [];

export function migrate(journal: unknown, steps: readonly Migration[]): WholeJournal {
	try {
		return v.parse(
			journalSchema,
			steps.reduce((older, step) => step(older), journal),
		);
	} catch {
		// The step's own error may quote what a person wrote.
		throw new UnreadableError('migration');
	}
}
