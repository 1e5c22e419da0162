import type { ChangeEvent, DailyEntry, Matter, WholeJournal } from '@/types/journal';
import { areSameRows, isSameRow } from '@/utils/rows';

/** A matter with all that belongs to it. Without the matter, the rest waits for it. */
export interface MatterRows {
	readonly matter: Matter | undefined;
	readonly entries: readonly DailyEntry[];
	readonly events: readonly ChangeEvent[];
}

export type RowsByMatter = ReadonlyMap<string, MatterRows>;

export interface GroupedJournal extends WholeJournal {
	readonly byMatter: RowsByMatter;
}

interface Group {
	matter: Matter | undefined;
	entries: DailyEntry[];
	events: ChangeEvent[];
}

function emptyGroup(): Group {
	return { matter: undefined, entries: [], events: [] };
}

export function rowsOf(byMatter: RowsByMatter, id: string): MatterRows {
	return byMatter.get(id) ?? emptyGroup();
}

export function groupByMatter(journal: WholeJournal): GroupedJournal {
	const byMatter = new Map<string, Group>();
	const groupOf = (id: string): Group => {
		let group = byMatter.get(id);
		if (!group) byMatter.set(id, (group = emptyGroup()));
		return group;
	};
	for (const matter of journal.matters) groupOf(matter.id).matter = matter;
	for (const entry of journal.entries) groupOf(entry.matterId).entries.push(entry);
	for (const event of journal.events) groupOf(event.matterId).events.push(event);
	return { ...journal, byMatter };
}

function isAlreadyHere(ours: MatterRows, theirs: MatterRows): boolean {
	return (
		isSameRow(ours.matter, theirs.matter) &&
		areSameRows(ours.events, theirs.events) &&
		areSameRows(ours.entries, theirs.entries)
	);
}

/** Most of a backup is usually here already. Such a matter gets our group, so `===` tells. */
export function groupBackup(ours: GroupedJournal, backup: WholeJournal): GroupedJournal {
	const byMatter = new Map(groupByMatter(backup).byMatter);
	for (const [id, theirRows] of byMatter) {
		const ourRows = ours.byMatter.get(id);
		if (ourRows && isAlreadyHere(ourRows, theirRows)) byMatter.set(id, ourRows);
	}
	return { ...backup, byMatter };
}
