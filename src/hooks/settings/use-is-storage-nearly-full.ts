import { useState } from 'react';

import { usedShare } from '@/db/room';
import { useScreenEvent } from '@/hooks/ui/use-screen-event';

const NEARLY_FULL = 0.75;

/** Measured each time the screen is shown, since a restore may have filled it. */
export function useIsStorageNearlyFull(): boolean {
	const [share, setShare] = useState(usedShare);
	useScreenEvent('focus', () => setShare(usedShare()));
	return share >= NEARLY_FULL;
}
