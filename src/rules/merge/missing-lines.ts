import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { deriveId } from '@/rules/merge/derived-ids';
import type { History } from '@/rules/merge/event-order';
import type { Change, Part, Side, Tracked } from '@/rules/merge/part';

interface Copy<Row> extends Side<Row> {
	readonly row: Row;
}

/** The app writes a row and its line at one instant, so a row with no such line has lost it. */
export function lacksLastLine(row: Tracked, history: History): boolean {
	return !history.some((event) => event.at === row.updatedAt);
}

/** In the same order whichever side is ours. On a tie, the longer wording counts as newer. */
function oldestFirst<Row extends Tracked>(
	parts: readonly Part<Row>[],
	sides: readonly Side<Row>[],
	history: History,
): Copy<Row>[] {
	const textOf = ({ row }: Copy<Row>): string =>
		JSON.stringify(parts.map((part) => part.valueIn(row)));
	return sortBy(
		sides.filter((side): side is Copy<Row> => side.row !== undefined),
		({ row }) => lacksLastLine(row, history),
		({ row }) => row.updatedAt,
		(copy) => textOf(copy).length,
		textOf,
	);
}

function isTold<Row>(part: Part<Row>, row: Row, oldestRow: Row, history: History): boolean {
	const told =
		part.valuesIn?.(history) ??
		part.changesIn(history).flatMap(({ before, after }) => [before, after]);
	const known = told.length > 0 ? told : [part.firstValue(oldestRow)];
	return known.some((value) => isEqual(value, part.valueIn(row)));
}

function isNewerThan<Row>(part: Part<Row>, copy: Copy<Row>, last: Change<unknown>): boolean {
	const hasSeenIt = copy.history.some((event) => event.id === last.event.id);
	return hasSeenIt || part.lineFor(copy.row, last.after).at >= last.event.at;
}

/** The line goes after the part's last change if the copy is newer than that, else before it. */
function withLine<Row>(
	part: Part<Row>,
	copy: Copy<Row>,
	oldestRow: Row,
	history: History,
): History {
	const last = part.changesIn(history).at(-1);
	const lastPlace = last ? history.indexOf(last.event) : -1;
	const isNewer = !last || isNewerThan(part, copy, last);
	const before = last ? last[isNewer ? 'after' : 'before'] : part.firstValue(oldestRow);
	const line = { field: null, before: null, after: null, ...part.lineFor(copy.row, before) };

	const follower = isNewer
		? history
				.slice(lastPlace + 1)
				.filter((event) => event.kind !== 'created')
				.find((event) => event.at > line.at || part.mustPrecede?.(copy.row, event))
		: last.event;
	const place = follower ? history.indexOf(follower) : history.length;
	const id = deriveId(line, history[place - 1]?.id, follower?.id);
	return [...history.slice(0, place), { id, ...line }, ...history.slice(place)];
}

/**
 * A row can hold what no line tells: its History has a gap, or it was edited by hand. Adding those
 * lines lets the record follow History without losing a word.
 */
export function addMissingLines<Row extends Tracked>(
	parts: readonly Part<Row>[],
	sides: readonly Side<Row>[],
	woven: History,
): History {
	const copies = oldestFirst(parts, sides, woven);
	const oldestRow = copies[0]?.row;
	if (!oldestRow) return woven;

	let history = woven;
	for (const copy of copies)
		for (const part of parts)
			if (!isTold(part, copy.row, oldestRow, history))
				history = withLine(part, copy, oldestRow, history);

	// A lost line that went back to an earlier value, as Reopen does, shows only in the row's time.
	for (const copy of copies) {
		if (!lacksLastLine(copy.row, history)) continue;
		for (const part of parts) {
			const last = part.changesIn(history).at(-1);
			const isDifferent = last && !isEqual(last.after, part.valueIn(copy.row));
			if (isDifferent && isNewerThan(part, copy, last))
				history = withLine(part, copy, oldestRow, history);
		}
	}
	return history;
}
