import mapValues from 'lodash/mapValues';
import max from 'lodash/max';

import type { History } from '@/rules/files/merge/event-order';
import { addMissingLines, lacksLastLine } from '@/rules/files/merge/missing-lines';
import {
	isDisputed,
	type Part,
	type Parts,
	type Side,
	type Tracked,
} from '@/rules/files/merge/part';
import type { Instant } from '@/types/journal';

interface MergedParts<Values> {
	readonly values: Values;
	readonly updatedAt: Instant;
	readonly history: History;
}

function lastChangedAt<Row extends Tracked>(
	parts: readonly Part<Row>[],
	rows: readonly Row[],
	history: History,
): Instant | undefined {
	const lines = new Set(
		parts.flatMap((part) => part.changesIn(history)).map(({ event }) => event),
	);
	const lastLine = history.findLast((event) => lines.has(event));
	const untold = lastLine ? rows.filter((row) => lacksLastLine(row, history)) : rows;
	return max([lastLine?.at, ...untold.map((row) => row.updatedAt)]);
}

/**
 * Each part on which the sides differ follows the last line that changed it. The others stay as
 * `base` has them, even against History, so that a journal's own backup changes nothing.
 */
export function mergeParts<Row extends Tracked, Values>(
	table: Parts<Row, Values>,
	base: Row,
	sides: readonly Side<Row>[],
	woven: History,
): MergedParts<Values> {
	const parts = Object.values<Part<Row>>(table);
	const history = addMissingLines(parts, sides, woven);
	const disputed = parts.filter((part) => isDisputed(part, sides, history));
	const values = mapValues(table, (part: Part<Row>) => {
		const last = disputed.includes(part) && part.changesIn(history).at(-1);
		return last ? last.after : part.valueIn(base);
	}) as Values;

	const rows = sides.flatMap(({ row }) => (row ? [row] : []));
	const isAlike = disputed.length === 0 && rows.every((row) => row.updatedAt === base.updatedAt);
	const changedAt = isAlike ? undefined : lastChangedAt(parts, rows, history);
	return { values, updatedAt: changedAt ?? base.updatedAt, history };
}
