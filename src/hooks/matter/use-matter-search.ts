import { useMemo } from 'react';

import { type ListedMatters, listMatters, type MatterOrder, SEGMENTS } from '@/rules/views/lists';
import { termsOf } from '@/rules/views/search';
import type { Matter, Segment } from '@/types/journal';

interface MatterSearch {
	readonly found: readonly Matter[];
	/** The other segments that hold matches, with how many. */
	readonly elsewhere: readonly (readonly [Segment, number])[];
}

export function useMatterSearch(
	{ matters, focusMatterId }: ListedMatters,
	open: Segment,
	query: string,
	order: MatterOrder,
): MatterSearch {
	return useMemo(() => {
		const foundIn = (segment: Segment): readonly Matter[] =>
			listMatters({ matters, focusMatterId }, segment, query, order);
		const isSearching = termsOf(query).length > 0;
		const elsewhere = SEGMENTS.filter((segment) => isSearching && segment !== open)
			.map((segment) => [segment, foundIn(segment).length] as const)
			.filter(([, count]) => count > 0);
		return { found: foundIn(open), elsewhere };
	}, [matters, focusMatterId, open, query, order]);
}
