import groupBy from 'lodash/groupBy';

import { RefusalError } from '@/errors/refusal-error';
import type { ChangeSet } from '@/types/change-set';
import type {
	DailyEntry,
	OpenJournal,
	WholeJournal,
	LocalDate,
	Matter,
	Rows,
} from '@/types/journal';
import { yearOf } from '@/utils/local-date';
import { removalOf, type Row, without } from '@/utils/rows';

function byYear(entries: readonly DailyEntry[] = []): OpenJournal['entriesByYear'] {
	return groupBy(entries, (entry) => yearOf(entry.localDate));
}

export function toOpenJournal(journal: WholeJournal & Partial<Rows>): OpenJournal {
	const { drafts, matters, entries, unsaved = [], focusMatterId } = journal;
	return { drafts, matters, unsaved, focusMatterId, entriesByYear: byYear(entries) };
}

export function toWholeJournal({
	drafts,
	matters,
	entriesByYear,
	focusMatterId,
}: OpenJournal): WholeJournal {
	return {
		drafts,
		matters,
		entries: Object.values(entriesByYear).flat(),
		events: [],
		focusMatterId,
	};
}

export function findMatter(matters: readonly Matter[], id: string | null): Matter | undefined {
	return matters.findLast((matter) => matter.id === id);
}

export function requireMatter(journal: OpenJournal, id: string): Matter {
	const matter = findMatter(journal.matters, id);
	if (!matter) throw new RefusalError('gone');
	return matter;
}

export function entryOn(
	{ entriesByYear }: Pick<OpenJournal, 'entriesByYear'>,
	matterId: string,
	date: LocalDate,
): DailyEntry | undefined {
	return entriesByYear[yearOf(date)]?.findLast(
		(entry) => entry.localDate === date && entry.matterId === matterId,
	);
}

/** Lists that a change doesn't touch keep their identity, so nothing is derived from them again. */
export function applyChange(journal: OpenJournal, change: ChangeSet): OpenJournal {
	if (change.replacement) return toOpenJournal(change.replacement);

	const { added = {}, removed = {}, deletedMatterId } = change;
	const removal = removalOf(change);
	const revise = <Kind extends Row>(
		rows: readonly Kind[] = [],
		more: readonly Kind[] = [],
	): Kind[] => without(rows, removal).concat(more);

	const next = { ...journal, ...change.focus };
	if (added.drafts || removed.drafts) next.drafts = revise(journal.drafts, added.drafts);
	if (added.matters || deletedMatterId) next.matters = revise(journal.matters, added.matters);
	if (added.unsaved || removed.unsaved || deletedMatterId)
		next.unsaved = revise(journal.unsaved, added.unsaved);

	const addedByYear = byYear(added.entries);
	const touched = deletedMatterId
		? journal.entriesByYear
		: { ...byYear(removed.entries), ...addedByYear };
	for (const year of Object.keys(touched)) {
		const entries = revise(journal.entriesByYear[year], addedByYear[year]);
		next.entriesByYear = { ...next.entriesByYear, [year]: entries };
	}
	return next;
}
