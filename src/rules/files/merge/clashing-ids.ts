import uniqBy from 'lodash/uniqBy';

import { deriveId } from '@/rules/files/merge/derived-ids';
import { groupBackup, type GroupedJournal } from '@/rules/files/merge/matter-rows';
import type { ChangeEvent, DailyEntry, Draft, Matter, WholeJournal } from '@/types/journal';
import { dayKey, isSameRow } from '@/utils/rows';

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

function byId(rows: readonly AnyRow[]): Map<string, AnyRow> {
	return new Map(rows.map((row) => [row.id, row]));
}

function isAnotherThing(other: AnyRow | undefined, row: AnyRow): boolean {
	return other !== undefined && !isSameRow(other, row) && fixedFacts(other) !== fixedFacts(row);
}

function findClashing(ours: GroupedJournal, theirs: GroupedJournal): AnyRow[] {
	const suspects = byId(
		[...theirs.byMatter]
			.filter(([id, rows]) => rows !== ours.byMatter.get(id))
			.flatMap(([, { matter, entries, events }]): AnyRow[] =>
				[matter ?? [], entries, events].flat(),
			)
			.concat(theirs.drafts),
	);
	return allRows(ours)
		.filter((row) => isAnotherThing(suspects.get(row.id), row))
		.flatMap((row) => suspects.get(row.id) ?? []);
}

/** An id that is free, or that an earlier restore gave to this same row. */
function newIdFor(row: AnyRow, taken: readonly Map<string, AnyRow>[]): string {
	let { id } = row;
	while (taken.some((rows) => isAnotherThing(rows.get(id), row)))
		id = deriveId(id, fixedFacts(row));
	return id;
}

/** A backup edited by hand may use one of our ids for something else. That row gets its own. */
export function renameClashingIds(ours: GroupedJournal, theirs: GroupedJournal): GroupedJournal {
	const clashing = findClashing(ours, theirs);
	if (clashing.length === 0) return theirs;

	const taken = [byId(allRows(ours)), byId(allRows(theirs))];
	const newIds = new Map(clashing.map((row) => [row.id, newIdFor(row, taken)]));
	const newId = (id: string): string => newIds.get(id) ?? id;
	const rename = <Row extends AnyRow>(row: Row): Row => ({
		...row,
		id: newId(row.id),
		...('matterId' in row && { matterId: newId(row.matterId) }),
	});
	return groupBackup(ours, {
		drafts: uniqBy(theirs.drafts.map(rename), 'id'),
		matters: uniqBy(theirs.matters.map(rename), 'id'),
		entries: theirs.entries.map(rename),
		events: uniqBy(theirs.events.map(rename), 'id'),
		focusMatterId: theirs.focusMatterId && newId(theirs.focusMatterId),
	});
}
