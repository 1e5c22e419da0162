import partition from 'lodash/partition';

import type { Damage } from '@/types/damage';
import type { WholeJournal } from '@/types/journal';

interface SplitJournal {
	/** What a person sees. */
	readonly journal: WholeJournal;
	/** The entries and History of matters that can't be read. They wait for a restore. */
	readonly waiting: Pick<WholeJournal, 'entries' | 'events'>;
}

export function splitWaiting(all: WholeJournal): SplitJournal {
	const matterIds = new Set<string | null>(all.matters.map((matter) => matter.id));
	const hasMatter = (row: { readonly matterId: string }): boolean => matterIds.has(row.matterId);
	const [entries, waitingEntries] = partition(all.entries, hasMatter);
	const [events, waitingEvents] = partition(all.events, hasMatter);
	const focusMatterId = matterIds.has(all.focusMatterId) ? all.focusMatterId : null;
	return {
		journal: { drafts: all.drafts, matters: all.matters, entries, events, focusMatterId },
		waiting: { entries: waitingEntries, events: waitingEvents },
	};
}

export function hasDamage({ values, awaitedMatterIds }: Damage): boolean {
	return values.length + awaitedMatterIds.length > 0;
}
