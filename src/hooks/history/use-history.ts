import { useEffect, useMemo, useState } from 'react';

import { HISTORY_WORDS } from '@/constants/words/history';
import { UNREADABLE_CAUSES } from '@/constants/words/trouble';
import type { Task } from '@/hooks/ui/use-task';
import { type HistoryLine, historyLines } from '@/rules/views/damage';
import { selectReadAhead } from '@/state/read-ahead';
import { listEvents } from '@/state/reads';
import { useAppDispatch, useAppSelector } from '@/state/store';
import type { ChangeEvent } from '@/types/journal';
import { describeFailure } from '@/utils/describe-failure';

type Status = Pick<Task, 'progress' | 'failure'>;

interface History extends Status {
	/** Newest first. */
	readonly lines: readonly HistoryLine[];
}

const SETTLED: Status & { readonly events: readonly ChangeEvent[] } = {
	events: [],
	progress: null,
	failure: null,
};

/** Redux doesn't hold History, so it is read from the store after each change to the journal. */
export function useHistory(matterId: string, latest?: number): History {
	const dispatch = useAppDispatch();
	const journal = useAppSelector((state) => state.journal);
	const damaged = useAppSelector((state) => state.damage.values);
	const known = useAppSelector((state) =>
		latest ? selectReadAhead(state, matterId)?.events : undefined,
	);
	const [{ events, ...status }, setHistory] = useState({
		...SETTLED,
		events: known ?? SETTLED.events,
		progress: latest ? SETTLED.progress : HISTORY_WORDS.loading,
	});

	useEffect(() => {
		if (known) return;
		dispatch(listEvents(matterId, latest)).then(
			(events) => setHistory({ ...SETTLED, events }),
			(error) =>
				setHistory({
					...SETTLED,
					failure: describeFailure(error, UNREADABLE_CAUSES.unavailable),
				}),
		);
	}, [dispatch, matterId, latest, journal, known]);

	const lines = useMemo(
		() => historyLines(matterId, events, damaged),
		[matterId, events, damaged],
	);
	return { ...status, lines };
}
