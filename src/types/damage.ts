import type { Instant } from '@/types/journal';

/** How many rows of each kind a page holds, and when the first and last were written. */
export interface PageSummary {
	readonly from: Instant;
	readonly to: Instant;
	readonly drafts: number;
	readonly matters: number;
	readonly entries: number;
	readonly events: number;
	readonly unsaved: number;
}

/** A stored value that is missing, or isn't as it was written. */
export interface DamagedValue {
	readonly name: string;
	/** A page of drafts, matters and entries; a page of History; or what may hold any of them. */
	readonly kind: 'rows' | 'history' | 'unknown';
	/** What it held, where that is known. */
	readonly summary: PageSummary | null;
	/** The matters that had History on it. */
	readonly historyOf: readonly string[];
}

export interface Damage {
	readonly values: readonly DamagedValue[];
	/** Matters that can't be read, whose entries and History wait for a restore. */
	readonly awaitedMatterIds: readonly string[];
}
