import { useEffect, useMemo } from 'react';

import type { PastRows } from '@/rules/views/past';
import { createPastSearch, type PastSearch } from '@/rules/views/past-search';
import type { Zone } from '@/types/region';

/** Long enough for the page to slide in. */
const SETTLING_MS = 500;

/** Warms the search up between frames, so that no key waits for years of writing to be read. */
export function usePastSearch(rows: PastRows, zone: Zone): PastSearch['find'] {
	const { find, warmUps } = useMemo(() => createPastSearch(rows, zone), [rows, zone]);

	useEffect(() => {
		let timer = setTimeout(() => runEach(warmUps()), SETTLING_MS);
		function runEach(tasks: (() => void)[]): void {
			tasks.shift()?.();
			if (tasks.length > 0) timer = setTimeout(() => runEach(tasks));
		}
		return () => clearTimeout(timer);
	}, [warmUps]);

	return find;
}
