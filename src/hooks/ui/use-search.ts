import { useDeferredValue, useState } from 'react';

import { LONGEST_QUERY } from '@/constants/limits';

interface Search {
	readonly typed: string;
	/** Trails the typing, so that a keystroke never waits for a list. */
	readonly query: string;
	readonly setTyped: (text: string) => void;
}

export function useSearch(): Search {
	const [typed, setTyped] = useState('');
	const query = useDeferredValue(typed.length > LONGEST_QUERY ? '' : typed.trim());
	return { typed, query, setTyped };
}
