import type { ChangeEvent, DailyEntry, Draft, Matter, Journal } from '@/types/journal';

/** All that one command changes. Storage commits it whole, then Redux applies it. */
export interface ChangeSet {
	readonly draft?: Draft;
	readonly matter?: Matter;
	readonly entry?: DailyEntry;
	/** Set where one of those three is not new, so that a new row costs no search for an old one. */
	readonly replacedId?: string;
	readonly events?: readonly ChangeEvent[];
	readonly removedDraftId?: string;
	readonly removedEntry?: DailyEntry;
	/** Takes the matter's entries and History with it. */
	readonly removedMatterId?: string;
	readonly focus?: { readonly focusMatterId: string | null };
	/** Stands in for the whole journal, and comes alone. */
	readonly replacement?: Journal;
}

export interface Commit {
	readonly change: ChangeSet;
	/** A deletion took effect, but clearing what it removed out of storage failed. */
	readonly hasLeftovers: boolean;
}
