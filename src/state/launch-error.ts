import type { UnreadableReason } from '@/errors/unreadable-error';
import type { RootState } from '@/state/store';

export type WayOut = 'open-remains' | 'restore' | 'save-stored' | 'erase';

/** Only what can work. Storage that failed once may answer the next time. */
export const WAYS_OUT: Readonly<Record<UnreadableReason, readonly WayOut[]>> = {
	unavailable: ['restore', 'save-stored', 'erase'],
	corrupt: ['restore', 'erase'],
	damaged: ['open-remains', 'restore', 'save-stored', 'erase'],
	missing: ['open-remains', 'restore', 'save-stored', 'erase'],
	newer: ['save-stored', 'erase'],
	migration: ['save-stored', 'erase'],
	insecure: [],
};

/** Why the journal didn't open. Null if it is open, or still opening. */
export function selectUnreadableReason({ launch: { phase } }: RootState): UnreadableReason | null {
	return phase === 'ready' || phase === 'opening' || phase === 'elsewhere' ? null : phase;
}
