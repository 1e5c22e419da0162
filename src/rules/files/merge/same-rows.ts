import { isSameRow } from '@/utils/rows';

/** Storage rewrites only the pages that change, so an unchanged row stays the same object. */
export function reuseIfSame<Row extends object>(ours: Row | undefined, merged: Row): Row {
	return ours && isSameRow(ours, merged) ? ours : merged;
}

/** The merged rows, each where ours with its key stood, and the others at the end. */
export function inOurPlaces<Row>(
	ours: readonly Row[],
	merged: readonly Row[],
	keyOf: (row: Row) => string,
): Row[] {
	const [ourRows, mergedRows] = [new Set(ours), new Set(merged)];
	const unplaced = new Map(
		merged.filter((row) => !ourRows.has(row)).map((row) => [keyOf(row), row]),
	);
	const placed = ours.flatMap((row) => {
		if (mergedRows.has(row)) return [row];
		const replacement = unplaced.get(keyOf(row));
		unplaced.delete(keyOf(row));
		return replacement ? [replacement] : [];
	});
	return [...placed, ...unplaced.values()];
}
