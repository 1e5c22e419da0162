import partition from 'lodash/partition';

import type { Damage } from '@/types/damage';
import type { WholeJournal } from '@/types/journal';

interface SplitJournal {
	/** What a person sees. */
	readonly journal: WholeJournal;
	/** The entries and History of matters that can't be read. They wait for a restore. */
	readonly waiting: Pick<WholeJournal, 'entries' | 'events'>;
}

/** Null where the matter in focus can't be read. */
export function readableFocus({ matters, focusMatterId }: WholeJournal): string | null {
	return matters.findLast(({ id }) => id === focusMatterId)?.id ?? null;
}

export function splitWaiting(all: WholeJournal): SplitJournal {
	const matterIds = new Set(all.matters.map((matter) => matter.id));
	const hasMatter = (row: { readonly matterId: string }): boolean => matterIds.has(row.matterId);
	const [entries, waitingEntries] = partition(all.entries, hasMatter);
	const [events, waitingEvents] = partition(all.events, hasMatter);
	const focusMatterId = readableFocus(all);
	return {
		journal: { drafts: all.drafts, matters: all.matters, entries, events, focusMatterId },
		waiting: { entries: waitingEntries, events: waitingEvents },
	};
}

export function hasDamage({ values, awaitedMatterIds }: Damage): boolean {
	return values.length + awaitedMatterIds.length > 0;
}
