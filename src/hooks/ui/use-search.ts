import { startTransition, useCallback, useState } from 'react';

import { LONGEST_QUERY } from '@/constants/limits';

interface Search {
	/** Trails the typing, so that a keystroke never waits for a list. */
	readonly query: string;
	readonly searchFor: (typed: string) => void;
}

export function useSearch(): Search {
	const [query, setQuery] = useState('');

	const searchFor = useCallback((typed: string) => {
		startTransition(() => setQuery(typed.length > LONGEST_QUERY ? '' : typed.trim()));
	}, []);

	return { query, searchFor };
}
