import compact from 'lodash/compact';

import type { ChangeSet } from '@/types/change-set';
import type { DailyEntry } from '@/types/journal';

export interface Row {
	readonly id: string;
	readonly matterId?: string;
	readonly ownerId?: string;
}

export interface Removal {
	/** Rows that go alone. */
	readonly rowIds?: readonly string[];
	/** Matters that go with all that belongs to them. */
	readonly matterIds?: readonly string[];
}

/** The rows that a change removes, or replaces with newer ones. */
export function removalOf({ removed = {}, deletedMatterId }: ChangeSet): Required<Removal> {
	return {
		rowIds: Object.values(removed).flatMap((rows) => rows.map((row) => row.id)),
		matterIds: compact([deletedMatterId]),
	};
}

/** The draft or matter that the row is, or belongs to. */
export function ownerOf(row: Row): string {
	return row.matterId ?? row.ownerId ?? row.id;
}

export function without<Kind extends Row>(
	rows: readonly Kind[],
	{ rowIds = [], matterIds = [] }: Removal,
): readonly Kind[] {
	if (rowIds.length + matterIds.length === 0) return rows;
	const [alone, owners] = [new Set(rowIds), new Set(matterIds)];
	return rows.filter(
		(row) => !alone.has(row.id) && !(owners.size > 0 && owners.has(ownerOf(row))),
	);
}

/** A matter has at most one entry a day. */
export function dayKey({
	matterId,
	localDate,
}: Pick<DailyEntry, 'matterId' | 'localDate'>): string {
	return `${matterId} ${localDate}`;
}

/** Rows are flat, and a deep comparison of a whole journal takes several times as long. */
export function isSameRow<Row extends object>(a: Row | undefined, b: Row | undefined): boolean {
	if (a === b || !a || !b) return a === b;
	for (const key in a) if (a[key] !== b[key]) return false;
	for (const key in b) if (!(key in a)) return false;
	return true;
}

export function areSameRows<Row extends object>(a: readonly Row[], b: readonly Row[]): boolean {
	return a.length === b.length && a.every((row, index) => isSameRow(row, b[index]));
}
