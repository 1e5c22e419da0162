import { useEffect, useState } from 'react';

const SLOW_MS = 1000;

/** Whether work has gone on long enough to show its progress. Once it has, a retry shows it at once. */
export function useIsSlow(isUnderWay: boolean): boolean {
	const [hasBeenSlow, setHasBeenSlow] = useState(false);

	useEffect(() => {
		if (!isUnderWay) return undefined;
		const timer = setTimeout(() => setHasBeenSlow(true), SLOW_MS);
		return () => clearTimeout(timer);
	}, [isUnderWay]);

	return isUnderWay && hasBeenSlow;
}
