import { useState } from 'react';

/** How often `count` has gone up. As a list's key, it starts the list afresh for each new row. */
export function useTimesGrown(count: number): number {
	const [seen, setSeen] = useState({ count, times: 0 });
	if (count !== seen.count) setSeen({ count, times: seen.times + Number(count > seen.count) });
	return seen.times;
}
