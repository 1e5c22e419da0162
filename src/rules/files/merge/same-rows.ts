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
