import type { WholeJournal } from '@/types/journal';

export const EMPTY_JOURNAL: WholeJournal = {
	drafts: [],
	matters: [],
	entries: [],
	events: [],
	focusMatterId: null,
};
