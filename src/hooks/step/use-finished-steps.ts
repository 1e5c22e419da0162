import { useEffect, useState } from 'react';

import { STEP_WORDS } from '@/constants/words/steps';
import { UNREADABLE_CAUSES } from '@/constants/words/trouble';
import type { Task } from '@/hooks/ui/use-task';
import { listFinishedSteps } from '@/state/reads';
import { useAppDispatch } from '@/state/store';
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
	const [read, setRead] = useState<FinishedSteps>({ ...NONE, progress: STEP_WORDS.loading });

	useEffect(() => {
		if (!matter.hasFinishedStep) return;
		dispatch(listFinishedSteps(matter.id)).then(
			(steps) => setRead({ ...NONE, steps }),
			(error) =>
				setRead({
					...NONE,
					failure: describeFailure(error, UNREADABLE_CAUSES.unavailable),
				}),
		);
	}, [dispatch, matter]);

	return matter.hasFinishedStep ? read : NONE;
}
