import isEqual from 'lodash/isEqual';

import type { History } from '@/rules/files/merge/event-order';
import type { ChangeEvent, DailyEntry, Matter } from '@/types/journal';

/** A record whose changes History tells. */
export type Tracked = Matter | DailyEntry;

/** What one journal holds of a record. After damage, the row or any of its lines may be missing. */
export interface Side<Row> {
	readonly row: Row | undefined;
	readonly history: History;
}

/** A side that has the row. */
export interface Copy<Row> extends Side<Row> {
	readonly row: Row;
}

export interface Change<Value> {
	readonly event: ChangeEvent;
	readonly before: Value;
	readonly after: Value;
}

export type Line = Pick<ChangeEvent, 'matterId' | 'at' | 'kind'> &
	Partial<Pick<ChangeEvent, 'field' | 'before' | 'after'>>;

/** A piece of a record that merges on its own, such as a matter's title. */
export interface Part<Row, Value = unknown> {
	valueIn(row: Row): Value;
	/** Its value if no line ever changed it. */
	firstValue(oldestRow: Row): Value;
	changesIn(history: History): Change<Value>[];
	/** Every value that History holds, where lines hold more than what they changed. */
	valuesIn?(history: History): Value[];
	/** The line that tells how the part came to be as the row has it. */
	lineFor(row: Row, before: Value): Line;
	/** Whether that line has to stand before this one, whatever their times. */
	mustPrecede?(row: Row, event: ChangeEvent): boolean;
}

export type Parts<Row, Values> = { readonly [Name in keyof Values]: Part<Row, Values[Name]> };

/** Whether the sides that know of the part differ on it, in their rows or in their Histories. */
export function isDisputed<Row>(
	part: Part<Row>,
	sides: readonly Side<Row>[],
	woven: History,
): boolean {
	const toldBy = (history: History): unknown => part.changesIn(history).at(-1)?.after;
	const accounts = sides.flatMap(({ row, history }) => {
		const told = toldBy(history);
		const held = row ? part.valueIn(row) : told;
		return held === undefined ? [] : [{ held, told }];
	});
	const agreed = { held: accounts[0]?.held, told: toldBy(woven) };
	return accounts.some((account) => !isEqual(account, agreed));
}
