import type { ChangeEvent, DailyEntry, Draft, Instant, WholeJournal } from '@/types/journal';

interface Tally {
	readonly added: number;
	readonly updated: number;
}

export interface MergeSummary {
	readonly tallies: Readonly<Record<'matters' | 'drafts' | 'entries' | 'events', Tally>>;
	readonly isFocusChanged: boolean;
	readonly isAnyChange: boolean;
}

interface Versioned {
	readonly id: string;
	readonly updatedAt: Instant;
}

export function dayKey({ matterId, localDate }: DailyEntry): string {
	return `${matterId} ${localDate}`;
}

function idOf(row: { readonly id: string }): string {
	return row.id;
}

/** Of the rows that share a key, the one changed last. On a tie, the first. */
function keepLatest<Row extends Versioned>(
	rows: readonly Row[],
	keyOf: (row: Row) => string = idOf,
): Row[] {
	const latest = new Map<string, Row>();
	for (const row of rows) {
		const key = keyOf(row);
		const rival = latest.get(key);
		if (!rival || row.updatedAt > rival.updatedAt) latest.set(key, row);
	}
	return [...latest.values()];
}

/** Leaves out a draft that has since become a matter here, unless it was edited after that. */
function unpromotedDrafts(ours: WholeJournal, theirs: WholeJournal): Draft[] {
	const promotedAt = new Map(
		ours.matters.map((matter) => [matter.sourceDraftId, matter.createdAt]),
	);
	for (const draft of ours.drafts) promotedAt.delete(draft.id);
	return theirs.drafts.filter((draft) => draft.updatedAt > (promotedAt.get(draft.id) ?? ''));
}

/** Keeps each side's order of writing. The clock decides only between events that one side lacks. */
function weaveEvents(ours: readonly ChangeEvent[], theirs: readonly ChangeEvent[]): ChangeEvent[] {
	const ourIds = new Set(ours.map(idOf));
	const theirPlaces = new Map(theirs.map((event, place) => [event.id, place]));
	const waiting = theirs.filter((event) => !ourIds.has(event.id)).reverse();
	const precedes = (added: ChangeEvent, event: ChangeEvent): boolean => {
		const place = theirPlaces.get(event.id);
		return place === undefined ? added.at < event.at : (theirPlaces.get(added.id) ?? 0) < place;
	};

	const woven: ChangeEvent[] = [];
	for (const event of ours) {
		for (let next = waiting.at(-1); next && precedes(next, event); next = waiting.at(-1)) {
			woven.push(next);
			waiting.pop();
		}
		woven.push(event);
	}
	return woven.concat(waiting.reverse());
}

function tally(before: readonly object[], after: readonly object[]): Tally {
	const kept = new Set(after);
	return {
		added: after.length - before.length,
		updated: before.filter((row) => !kept.has(row)).length,
	};
}

/** Joins a backup to the journal, removing nothing. */
export function mergeJournals(
	ours: WholeJournal,
	theirs: WholeJournal,
): { journal: WholeJournal; summary: MergeSummary } {
	const drafts = keepLatest(ours.drafts.concat(unpromotedDrafts(ours, theirs)));
	const matters = keepLatest(ours.matters.concat(theirs.matters));
	const entries = keepLatest(keepLatest(ours.entries.concat(theirs.entries)), dayKey);
	const events = weaveEvents(ours.events, theirs.events);
	const focusMatterId =
		[ours.focusMatterId, theirs.focusMatterId].find((id) =>
			matters.some((matter) => matter.id === id && matter.status === 'active'),
		) ?? null;

	const tallies = {
		matters: tally(ours.matters, matters),
		drafts: tally(ours.drafts, drafts),
		entries: tally(ours.entries, entries),
		events: tally(ours.events, events),
	};
	const isFocusChanged = focusMatterId !== ours.focusMatterId;
	const isAnyChange =
		isFocusChanged || Object.values(tallies).some(({ added, updated }) => added + updated > 0);
	return {
		journal: { drafts, matters, entries, events, focusMatterId },
		summary: { tallies, isFocusChanged, isAnyChange },
	};
}
