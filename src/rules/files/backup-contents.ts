import * as v from 'valibot';

import { type BrokenRule, brokenRule, type WaitingRows } from '@/rules/files/invariants';
import type { FilePart, Place, RowField, RowList, RowPlace } from '@/types/backup-place';
import type { Instant, WholeJournal } from '@/types/journal';
import { instant, journalSchema } from '@/types/schema';
import { isFarDate } from '@/utils/local-date';
import { createQuickLists } from '@/utils/quick-lists';

export interface BackupContents {
	readonly exportedAt: Instant;
	readonly journal: WholeJournal;
	readonly waiting: WaitingRows;
}

function contentsSchema(): v.GenericSchema<unknown, BackupContents> {
	const quick = createQuickLists();
	const { drafts, matters, entries, events } = journalSchema.entries;
	const waiting = { entries: quick(entries), events: quick(events) };
	const lists = { drafts: quick(drafts), matters: quick(matters), ...waiting };
	return v.object({
		exportedAt: instant,
		journal: v.object({ ...journalSchema.entries, ...lists }),
		waiting: v.object(waiting),
	});
}

/** An issue's path holds only indexes and the schema's own keys, never a key from the file. */
export function placeOf({ path }: v.BaseIssue<unknown>): Place {
	const keys = path?.map(({ key }) => key) ?? [];
	if (keys.length < 3)
		return { part: (keys[0] === 'waiting' ? keys[0] : keys.at(-1)) as FilePart };
	const [section, list, index, field] = keys as [RowPlace['section'], RowList, number, RowField?];
	return { section, list, index, field };
}

/** The one check of what a backup holds, before a file is made and before one is restored. */
export function checkContents(unchecked: unknown): BackupContents | BrokenRule {
	const result = v.safeParse(contentsSchema(), unchecked, { abortEarly: true });
	if (!result.success) return { fault: 'malformed', place: placeOf(result.issues[0]) };

	const { exportedAt, journal, waiting } = result.output;
	if (isFarDate(exportedAt)) return { fault: 'far-date', place: { part: 'exportedAt' } };
	return brokenRule(journal, waiting) ?? result.output;
}
