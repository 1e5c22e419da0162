import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { SEGMENTS } from '@/rules/views/lists';
import { search } from '@/rules/views/search';
import { selectSegment } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { Matter, Segment } from '@/types/journal';

interface MatterSearch {
	readonly matters: readonly Matter[];
	/** The other segments that hold matches, with how many. */
	readonly elsewhere: readonly (readonly [Segment, number])[];
}

export function useMatterSearch(open: Segment, query: string): MatterSearch {
	// The other segments are put in order only once there is something to look for in them.
	const lists = useAppSelector(
		(state) =>
			SEGMENTS.map((segment) =>
				query || segment === open ? selectSegment(state, segment) : null,
			),
		shallowEqual,
	);

	return useMemo(() => {
		const found = (segment: Segment): readonly Matter[] =>
			search(lists[SEGMENTS.indexOf(segment)] ?? [], query);
		const elsewhere = SEGMENTS.filter((segment) => segment !== open)
			.map((segment) => [segment, found(segment).length] as const)
			.filter(([, count]) => count > 0);
		return { matters: found(open), elsewhere };
	}, [lists, open, query]);
}
