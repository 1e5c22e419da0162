import { deriveId } from '@/rules/merge/derived-ids';
import { isSameRow } from '@/rules/merge/same-rows';
import type { ChangeEvent, DailyEntry, Draft, Matter, WholeJournal } from '@/types/journal';
import { dayKey } from '@/utils/rows';

type AnyRow = Draft | Matter | DailyEntry | ChangeEvent;

function allRows({ drafts, matters, entries, events }: WholeJournal): AnyRow[] {
	return ([] as AnyRow[]).concat(drafts, matters, entries, events);
}

/** What the app never changes about a row. */
function fixedFacts(row: AnyRow): string {
	if ('kind' in row)
		return JSON.stringify([row.matterId, row.at, row.kind, row.field, row.before, row.after]);
	if ('localDate' in row) return dayKey(row);
	return 'status' in row ? 'matter' : 'draft';
}

/** A backup edited by hand may use one of our ids for something else. That row gets its own. */
export function renameClashingIds(ours: WholeJournal, theirs: WholeJournal): WholeJournal {
	const ourRows = new Map<string, AnyRow>();
	for (const row of allRows(ours)) ourRows.set(row.id, row);

	const newIds = new Map<string, string>();
	for (const row of allRows(theirs)) {
		const ourRow = ourRows.get(row.id);
		if (ourRow && !isSameRow(ourRow, row) && fixedFacts(ourRow) !== fixedFacts(row))
			newIds.set(row.id, deriveId(row.id, fixedFacts(row)));
	}
	if (newIds.size === 0) return theirs;

	const rename = (id: string): string => newIds.get(id) ?? id;
	const renameOwned = <Row extends DailyEntry | ChangeEvent>(row: Row): Row => ({
		...row,
		id: rename(row.id),
		matterId: rename(row.matterId),
	});
	return {
		drafts: theirs.drafts.map((draft) => ({ ...draft, id: rename(draft.id) })),
		matters: theirs.matters.map((matter) => ({ ...matter, id: rename(matter.id) })),
		entries: theirs.entries.map(renameOwned),
		events: theirs.events.map(renameOwned),
		focusMatterId: theirs.focusMatterId && rename(theirs.focusMatterId),
	};
}
