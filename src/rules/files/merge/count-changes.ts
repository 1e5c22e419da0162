import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';

import type { Draft, WholeJournal } from '@/types/journal';
import { areSameRows, dayKey } from '@/utils/rows';
import { splitWaiting } from '@/utils/waiting';

const TABLES = ['matters', 'drafts', 'entries', 'events'] as const;

interface Tally {
	readonly added: number;
	readonly updated: number;
}

export interface ChangeCounts {
	/** Of the rows that a person sees. Those that waited count as added when their matter returns. */
	readonly tallies: Readonly<Record<(typeof TABLES)[number], Tally>>;
	/** Drafts here that go because they became matters. */
	readonly promotedDrafts: number;
	/** Entries here that go because the backup's History undid them. */
	readonly undoneDays: number;
	readonly isFocusChanged: boolean;
	/** Whether there is anything to store, even if it is only rows that wait unseen. */
	readonly isAnyChange: boolean;
}

function compare<Row>(
	before: readonly Row[],
	after: readonly Row[],
	keyOf: (row: Row) => string,
): { tally: Tally; removed: Row[] } {
	const [gone, come] = [difference(before, after), difference(after, before)];
	const removed = differenceBy(gone, come, keyOf);
	const updated = gone.length - removed.length;
	return { tally: { added: come.length - updated, updated }, removed };
}

export function countChanges(
	ours: WholeJournal,
	merged: WholeJournal,
	promoted: ReadonlySet<Draft>,
): ChangeCounts {
	const [before, after] = [splitWaiting(ours).journal, splitWaiting(merged).journal];
	const drafts = compare(before.drafts, after.drafts, (draft) => draft.id);
	const entries = compare(before.entries, after.entries, dayKey);
	const promotedDrafts = drafts.removed.filter((draft) => promoted.has(draft)).length;
	const heldByLonger = drafts.removed.length - promotedDrafts;
	return {
		tallies: {
			matters: compare(before.matters, after.matters, (matter) => matter.id).tally,
			drafts: { added: drafts.tally.added, updated: drafts.tally.updated + heldByLonger },
			entries: entries.tally,
			events: { added: after.events.length - before.events.length, updated: 0 },
		},
		promotedDrafts,
		undoneDays: entries.removed.length,
		isFocusChanged: before.focusMatterId !== after.focusMatterId,
		isAnyChange:
			ours.focusMatterId !== merged.focusMatterId ||
			TABLES.some((table) => !areSameRows<object>(ours[table], merged[table])),
	};
}
