import { type GroupedJournal, type RowsByMatter, rowsOf } from '@/rules/files/merge/matter-rows';
import type { ChangeEvent, EventKind } from '@/types/journal';

const LEAVES_FOCUS: readonly EventKind[] = ['unfocused', 'completed', 'ended', 'archived'];

function hasLine({ byMatter }: GroupedJournal, line: ChangeEvent): boolean {
	return rowsOf(byMatter, line.matterId).events.some((event) => event.id === line.id);
}

/** The line that took the matter out of Focus, unless a later one put it back. */
function leavingLine(merged: RowsByMatter, id: string): ChangeEvent | undefined {
	const last = rowsOf(merged, id).events.findLast(
		({ kind }) => kind === 'focused' || LEAVES_FOCUS.includes(kind),
	);
	return last?.kind === 'focused' ? undefined : last;
}

/** Ours, unless the backup's History took it out of Focus. Then theirs, unless ours did. */
export function mergeFocus(
	ours: GroupedJournal,
	theirs: GroupedJournal,
	merged: RowsByMatter,
): string | null {
	const candidates = [ours, theirs].flatMap((side) => {
		const id = side.focusMatterId;
		if (id === null) return [];
		const line = leavingLine(merged, id);
		// A side that has the line and the focus too has lost the line that put it back.
		const isOut = line && (!hasLine(side, line) || (side === theirs && hasLine(ours, line)));
		return isOut ? [] : [{ id, matter: rowsOf(merged, id).matter }];
	});
	const active = candidates.find(({ matter }) => matter?.status === 'active');
	const awaited = candidates.find(({ matter }) => !matter);
	return (active ?? awaited)?.id ?? null;
}
