import { useEffect, useState } from 'react';

import { STEP_WORDS } from '@/constants/words/steps';
import { UNREADABLE_CAUSES } from '@/constants/words/trouble';
import type { Task } from '@/hooks/ui/use-task';
import { selectReadAhead } from '@/state/read-ahead';
import { listFinishedSteps } from '@/state/reads';
import { useAppDispatch, useAppSelector } from '@/state/store';
import type { ChangeEvent, Matter } from '@/types/journal';
import { describeFailure } from '@/utils/describe-failure';

interface FinishedSteps extends Pick<Task, 'progress' | 'failure'> {
	/** Oldest first. */
	readonly steps: readonly ChangeEvent[];
}

const NONE: FinishedSteps = { steps: [], progress: null, failure: null };

/** They are part of History, which Redux doesn't hold, so they are read when the matter changes. */
export function useFinishedSteps(matter: Matter): FinishedSteps {
	const dispatch = useAppDispatch();
	const known = useAppSelector((state) => selectReadAhead(state, matter.id)?.steps);
	const [read, setRead] = useState<FinishedSteps>(
		known ? { ...NONE, steps: known } : { ...NONE, progress: STEP_WORDS.loading },
	);

	useEffect(() => {
		if (known || !matter.hasFinishedStep) return;
		dispatch(listFinishedSteps(matter.id)).then(
			(steps) => setRead({ ...NONE, steps }),
			(error) =>
				setRead({
					...NONE,
					failure: describeFailure(error, UNREADABLE_CAUSES.unavailable),
				}),
		);
	}, [dispatch, matter, known]);

	return matter.hasFinishedStep ? read : NONE;
}
