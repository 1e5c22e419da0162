import groupBy from 'lodash/groupBy';

import { RefusalError } from '@/errors/refusal-error';
import type { ChangeSet } from '@/types/change-set';
import type { DailyEntry, OpenJournal, Journal, LocalDate, Matter } from '@/types/journal';
import { yearOf } from '@/utils/local-date';
import { removalOf, type Row, without } from '@/utils/rows';

export function toOpenJournal({ drafts, matters, entries, focusMatterId }: Journal): OpenJournal {
	return {
		drafts,
		matters,
		focusMatterId,
		entriesByYear: groupBy(entries, (entry) => yearOf(entry.localDate)),
	};
}

export function toJournal({
	drafts,
	matters,
	entriesByYear,
	focusMatterId,
}: OpenJournal): Journal {
	return { drafts, matters, entries: Object.values(entriesByYear).flat(), events: [], focusMatterId };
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

	const { draft, matter, entry, removedDraftId, removedEntry, removedMatterId } = change;
	const removal = removalOf(change);
	const revise = <Kind extends Row>(rows: readonly Kind[] = [], added?: Kind): Kind[] =>
		without(rows, removal).concat(added ?? []);

	const next = { ...journal, ...change.focus };
	if (draft || removedDraftId) next.drafts = revise(journal.drafts, draft);
	if (matter || removedMatterId) next.matters = revise(journal.matters, matter);

	const touched = entry ?? removedEntry;
	if (touched || removedMatterId) {
		const years = touched ? [yearOf(touched.localDate)] : Object.keys(journal.entriesByYear);
		const revised = years.map(
			(year) => [year, revise(journal.entriesByYear[year], entry)] as const,
		);
		next.entriesByYear = { ...journal.entriesByYear, ...Object.fromEntries(revised) };
	}
	return next;
}
