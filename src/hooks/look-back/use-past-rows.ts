import { startTransition, useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { PastRows } from '@/rules/views/past';
import { listFinishedSteps, listRecentSteps } from '@/state/reads';
import { useAppDispatch, useAppSelector } from '@/state/store';
import type { ChangeEvent } from '@/types/journal';
import { afterPaint } from '@/utils/async';

const NO_STEPS: readonly ChangeEvent[] = [];

interface PastReading {
	readonly rows: PastRows;
	readonly stepsStatus: 'reading' | 'read' | 'failed';
	readonly retry: () => void;
}

/**
 * What Redux holds is there at once. Finished steps are in History, and join it once read: this
 * month's first, so that its list is whole when it shows, and then the rest.
 */
export function usePastRows(): PastReading {
	const dispatch = useAppDispatch();
	const matters = useAppSelector((state) => state.journal.matters);
	const entriesByYear = useAppSelector((state) => state.journal.entriesByYear);
	const [steps, setSteps] = useState<readonly ChangeEvent[] | null>(null);
	const [stepsStatus, setStepsStatus] = useState<PastReading['stepsStatus']>('reading');
	const [attempt, setAttempt] = useState(0);
	// Deferred along with the month's list, which reading all of History would hold up.
	const isListDrawn = useDeferredValue(steps !== null);

	useEffect(() => {
		// If this fails, so will the whole reading, which says so.
		dispatch(listRecentSteps).then(setSteps, () => setSteps([]));
	}, [dispatch]);

	useEffect(() => {
		if (!isListDrawn) return;
		const reading = afterPaint().then(() => dispatch(listFinishedSteps()));
		reading.then(
			(read) =>
				startTransition(() => {
					setSteps(read);
					setStepsStatus('read');
				}),
			() => setStepsStatus('failed'),
		);
	}, [dispatch, matters, attempt, isListDrawn]);

	// A reading that finds none leaves the rows as they were, so the journal isn't sorted again.
	const known = steps?.length ? steps : NO_STEPS;
	const rows = useMemo(
		() => ({ matters, entriesByYear, steps: known }),
		[matters, entriesByYear, known],
	);
	return { rows, stepsStatus, retry: () => setAttempt(attempt + 1) };
}
