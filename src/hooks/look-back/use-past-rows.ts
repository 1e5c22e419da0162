import { startTransition, useEffect, useMemo, useState } from 'react';

import type { PastRows } from '@/rules/views/past';
import { listFinishedSteps } from '@/state/reads';
import { useAppDispatch, useAppSelector } from '@/state/store';
import type { ChangeEvent } from '@/types/journal';
import { afterPaint } from '@/utils/async';

interface PastReading {
	readonly rows: PastRows;
	readonly stepsStatus: 'reading' | 'read' | 'failed';
	readonly retry: () => void;
}

/** What Redux holds is there at once. Finished steps are in History, and join it once read. */
export function usePastRows(): PastReading {
	const dispatch = useAppDispatch();
	const matters = useAppSelector((state) => state.journal.matters);
	const entriesByYear = useAppSelector((state) => state.journal.entriesByYear);
	const [steps, setSteps] = useState<readonly ChangeEvent[]>([]);
	const [stepsStatus, setStepsStatus] = useState<PastReading['stepsStatus']>('reading');
	const [attempt, setAttempt] = useState(0);

	useEffect(() => {
		const reading = afterPaint().then(() => dispatch(listFinishedSteps()));
		reading.then(
			(read) =>
				startTransition(() => {
					setSteps(read);
					setStepsStatus('read');
				}),
			() => setStepsStatus('failed'),
		);
	}, [dispatch, matters, attempt]);

	const rows = useMemo(
		() => ({ matters, entriesByYear, steps }),
		[matters, entriesByYear, steps],
	);
	return { rows, stepsStatus, retry: () => setAttempt(attempt + 1) };
}
