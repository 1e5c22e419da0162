import { useEffect, useState } from 'react';

import { HISTORY_WORDS } from '@/constants/words/history';
import { UNREADABLE_CAUSES } from '@/constants/words/trouble';
import type { Task } from '@/hooks/use-task';
import { listEvents } from '@/state/reads';
import { useAppDispatch, useAppSelector } from '@/state/store';
import type { ChangeEvent } from '@/types/journal';
import { describeFailure } from '@/utils/describe-failure';

interface History extends Pick<Task, 'progress' | 'failure'> {
	/** Newest first. */
	readonly events: readonly ChangeEvent[];
}

const SETTLED: History = { events: [], progress: null, failure: null };

/** Redux doesn't hold History, so it is read from the store after each change to the journal. */
export function useHistory(matterId: string, latest?: number): History {
	const dispatch = useAppDispatch();
	const journal = useAppSelector((state) => state.journal);
	const [history, setHistory] = useState({
		...SETTLED,
		progress: latest ? SETTLED.progress : HISTORY_WORDS.loading,
	});

	useEffect(() => {
		dispatch(listEvents(matterId, latest)).then(
			(events) => setHistory({ ...SETTLED, events: [...events].reverse() }),
			(error) =>
				setHistory({
					...SETTLED,
					failure: describeFailure(error, UNREADABLE_CAUSES.unavailable),
				}),
		);
	}, [dispatch, matterId, latest, journal]);

	return history;
}
