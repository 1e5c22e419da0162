import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { usedShare } from '@/db/room';

const NEARLY_FULL = 0.75;

/** Measured each time the screen is shown, since a restore may have filled it. */
export function useIsStorageNearlyFull(): boolean {
	const [share, setShare] = useState(usedShare);
	useFocusEffect(useCallback(() => setShare(usedShare()), []));
	return share >= NEARLY_FULL;
}
