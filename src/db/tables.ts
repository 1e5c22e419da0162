import minBy from 'lodash/minBy';

import type { ChangeSet } from '@/types/change-set';
import type { Instant, Rows } from '@/types/journal';
import { type Removal, removalOf, type Row, without } from '@/utils/rows';

export type AnyRow = Rows[keyof Rows][number];

export const TABLE_NAMES = ['drafts', 'matters', 'entries', 'events', 'unsaved'] as const;

export function buildTables(fill: (name: keyof Rows) => readonly Row[]): Rows {
	return Object.fromEntries(TABLE_NAMES.map((name) => [name, fill(name)])) as Rows;
}

export const NO_ROWS = buildTables(() => []);

export function joinTables(parts: readonly Partial<Rows>[]): Rows {
	return buildTables((name) => ([] as Row[]).concat(...parts.map((part) => part[name] ?? [])));
}

export function rowsOf(tables: Partial<Rows>): AnyRow[] {
	return TABLE_NAMES.flatMap<AnyRow>((name) => tables[name] ?? []);
}

/** When the row was last written. */
export function timeOf(row: AnyRow): Instant {
	return 'at' in row ? row.at : row.updatedAt;
}

export function tablesWithout(tables: Partial<Rows>, removal: Removal): Rows {
	return buildTables((name) => without<Row>(tables[name] ?? [], removal));
}

export function holdsRow(tables: Partial<Rows>, isWanted: (row: Row) => boolean): boolean {
	return TABLE_NAMES.some((name) => name !== 'events' && tables[name]?.some(isWanted));
}

export function applyToTables(tables: Partial<Rows>, change: ChangeSet): Rows {
	return joinTables([tablesWithout(tables, removalOf(change)), change.added ?? {}]);
}

/**
 * Cuts the rows into runs of at most `size` characters, keeping each table's order. A larger row
 * stands alone. Each run covers a period, so that no page holds every matter.
 */
export function splitTables(tables: Rows, size: number): Rows[] {
	const queues = TABLE_NAMES.map((name) => ({ name, rows: [...tables[name]].reverse() }));
	const earliest = (): (typeof queues)[number] | undefined =>
		minBy(queues, ({ rows }) => (rows.length > 0 ? timeOf(rows.at(-1) as AnyRow) : undefined));

	const runs: Record<keyof Rows, Row[]>[] = [];
	let room = 0;
	for (let queue = earliest(); queue; queue = earliest()) {
		const row = queue.rows.pop() as AnyRow;
		const { length } = JSON.stringify(row);
		if (length > room) {
			runs.push({ drafts: [], matters: [], entries: [], events: [], unsaved: [] });
			room = size;
		}
		runs.at(-1)?.[queue.name].push(row);
		room -= length;
	}
	return runs.map((run) => buildTables((name) => run[name]));
}
