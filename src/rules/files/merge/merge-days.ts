import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';

import { answerAfter, answerBefore, DAY_PARTS } from '@/rules/files/merge/day-parts';
import { deriveId } from '@/rules/files/merge/derived-ids';
import { type History, idsOf, joinHistories } from '@/rules/files/merge/event-order';
import type { MatterRows } from '@/rules/files/merge/matter-rows';
import { mergeParts } from '@/rules/files/merge/merge-parts';
import type { Side } from '@/rules/files/merge/part';
import { reuseIfSame } from '@/rules/files/merge/same-rows';
import type { ChangeEvent, DailyEntry, LocalDate } from '@/types/journal';
import { areSameRows, isSameRow } from '@/utils/rows';

type Day = Side<DailyEntry>;

const NO_DAY = '';

function dateOf(event: ChangeEvent): LocalDate {
	return (answerAfter(event) ?? answerBefore(event))?.localDate ?? NO_DAY;
}

/** Two devices may each have recorded the day. The entry that was written on last keeps its id. */
function lastWritten(sides: readonly Day[], history: History): DailyEntry | undefined {
	return sortBy(
		sides.filter(({ row }) => row),
		(side) => history.findLastIndex((event) => event === side.history.at(-1)),
		({ row }) => row?.recordedAt,
		({ row }) => row?.id,
	).at(-1)?.row;
}

function rebuildEntry(history: History): DailyEntry | undefined {
	const last = history.at(-1);
	const outcome = DAY_PARTS.outcome.changesIn(history).at(-1)?.after;
	if (!last || !outcome) return undefined;
	return {
		id: deriveId('entry', last.id),
		matterId: last.matterId,
		localDate: dateOf(last),
		outcome,
		note: DAY_PARTS.note.changesIn(history).at(-1)?.after ?? '',
		recordedAt: (history.findLast((event) => event.kind === 'entry_recorded') ?? last).at,
		updatedAt: last.at,
	};
}

function mergeDay(ours: Day, theirs: Day, woven: History): Day {
	if (isSameRow(ours.row, theirs.row) && areSameRows(ours.history, theirs.history)) return ours;

	const sides = [ours, theirs].filter(({ row, history }) => row || history.length > 0);
	const base = lastWritten(sides, woven);
	if (!base || sides.length === 1) return { row: base ?? rebuildEntry(woven), history: woven };

	const { values, updatedAt, history } = mergeParts(DAY_PARTS, base, sides, woven);
	const { outcome, note } = values;
	if (outcome === null || note === null) return { row: undefined, history };
	return { row: reuseIfSame(ours.row, { ...base, outcome, note, updatedAt }), history };
}

function dayReader({ entries, events }: MatterRows): (date: LocalDate, woven: History) => Day {
	const entryOn = keyBy(entries, (entry) => entry.localDate);
	const ids = idsOf(events);
	return (date, woven) => ({
		row: entryOn[date],
		history: woven.filter((event) => ids.has(event.id)),
	});
}

/** A matter's entries, and its History with any lines that they needed. */
export function mergeDays(
	ours: MatterRows,
	theirs: MatterRows,
	history: History,
): Pick<MatterRows, 'entries' | 'events'> {
	const linesOn = groupBy(history, dateOf);
	const recorded = ours.entries.concat(theirs.entries).map((entry) => entry.localDate);
	const dates = new Set(recorded.concat(Object.keys(linesOn)));
	dates.delete(NO_DAY);

	const [ourDay, theirDay] = [dayReader(ours), dayReader(theirs)];
	const entries: DailyEntry[] = [];
	const lengthened: History[] = [];
	for (const date of dates) {
		const woven = linesOn[date] ?? [];
		const day = mergeDay(ourDay(date, woven), theirDay(date, woven), woven);
		if (day.row) entries.push(day.row);
		if (day.history.length > woven.length) lengthened.push(day.history);
	}
	return { entries, events: joinHistories(history, lengthened) };
}
