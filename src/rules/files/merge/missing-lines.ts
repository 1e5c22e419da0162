import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import type { History } from '@/rules/files/merge/event-order';
import {
	type Copy,
	isDisputed,
	type Part,
	type Side,
	type Tracked,
} from '@/rules/files/merge/part';
import { isNewerThan, withLine } from '@/rules/files/merge/place-line';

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

function isAhead<Row>(part: Part<Row>, copy: Copy<Row>, history: History): boolean {
	const last = part.changesIn(history).at(-1);
	return !!last && !isEqual(last.after, part.valueIn(copy.row)) && isNewerThan(part, copy, last);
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
	const addLines = (copy: Copy<Row>, isMissing: (part: Part<Row>) => boolean): void => {
		const start = history;
		for (const part of parts) {
			if (!isMissing(part) || !isDisputed(part, sides, history)) continue;
			const seen = copy.history.concat(difference(history, start));
			history = withLine(part, { row: copy.row, history: seen }, oldestRow, history);
		}
	};

	for (const copy of copies)
		addLines(copy, (part) => !isTold(part, copy.row, oldestRow, history));
	// A lost line that went back to an earlier value, as Reopen does, shows only in the row's time.
	for (const copy of copies)
		if (lacksLastLine(copy.row, history))
			addLines(copy, (part) => isAhead(part, copy, history));
	return history;
}
