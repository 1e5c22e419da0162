import type { WholeJournal, Rows } from '@/types/journal';

/** All that one command changes. Storage commits it whole, then Redux applies it. */
export interface ChangeSet {
	readonly added?: Partial<Rows>;
	/** Rows that go, or that an added row replaces. So a new row costs no search for an old one. */
	readonly removed?: Partial<Rows>;
	/** Takes all that belongs to the matter with it. */
	readonly deletedMatterId?: string;
	readonly focus?: { readonly focusMatterId: string | null };
	/** Stands in for the whole journal, and comes alone. */
	readonly replacement?: WholeJournal & Partial<Rows>;
}

export interface Commit {
	readonly change: ChangeSet;
	/** A deletion took effect, but clearing what it removed out of storage failed. */
	readonly hasLeftovers: boolean;
}
