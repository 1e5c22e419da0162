import type { JournalFault } from '@/errors/backup-error';
import {
	draftFault,
	entryFault,
	eventFault,
	matterFault,
	type RowFault,
} from '@/rules/files/row-faults';
import type { Place, RowList, RowPlace } from '@/types/backup-place';
import type { DailyEntry, WholeJournal } from '@/types/journal';
import { dayKey, type Row } from '@/utils/rows';

export type WaitingRows = Pick<WholeJournal, 'entries' | 'events'>;

export interface BrokenRule {
	readonly fault: JournalFault;
	readonly place: Place;
}

/** Makes a test that holds for any key that it has been given before. */
function watchForRepeats(): (key: string) => boolean {
	const seen = new Set<string>();
	return (key) => seen.size === seen.add(key).size;
}

/** The first rule that a journal breaks. Rows in `waiting` keep all but that of having a matter. */
export function brokenRule(
	{ drafts, matters, entries, events, focusMatterId }: WholeJournal,
	waiting: WaitingRows = { entries: [], events: [] },
): BrokenRule | null {
	const statuses = new Map(matters.map((matter) => [matter.id, matter.status]));
	const isRepeatedId = watchForRepeats();
	const isRepeatedDay = watchForRepeats();

	function idFault({ id, matterId }: Row, section: RowPlace['section']): RowFault | null {
		if (isRepeatedId(id)) return { fault: 'repeated-id', field: 'id' };
		const isOrphan = section === 'journal' && matterId !== undefined && !statuses.has(matterId);
		return isOrphan ? { fault: 'orphan' } : null;
	}

	function dayFault(entry: DailyEntry): RowFault | null {
		return isRepeatedDay(dayKey(entry))
			? { fault: 'repeated-day', field: 'localDate' }
			: entryFault(entry);
	}

	function firstIn<Kind extends Row>(
		section: RowPlace['section'],
		list: RowList,
		rows: readonly Kind[],
		faultOf: (row: Kind) => RowFault | null,
	): BrokenRule | null {
		let index = 0;
		for (const row of rows) {
			const found = idFault(row, section) ?? faultOf(row);
			if (found)
				return { fault: found.fault, place: { section, list, index, field: found.field } };
			index++;
		}
		return null;
	}

	const isFocusSound = focusMatterId === null || statuses.get(focusMatterId) === 'active';
	return (
		firstIn('journal', 'drafts', drafts, draftFault) ??
		firstIn('journal', 'matters', matters, matterFault) ??
		firstIn('journal', 'entries', entries, dayFault) ??
		firstIn('journal', 'events', events, eventFault) ??
		firstIn('waiting', 'entries', waiting.entries, dayFault) ??
		firstIn('waiting', 'events', waiting.events, eventFault) ??
		(isFocusSound ? null : { fault: 'wrong-focus', place: { part: 'focusMatterId' } })
	);
}
