import { useEffect, useMemo, useState } from 'react';

import { COPY_WORDS } from '@/constants/words/copy';
import { composeCopy } from '@/rules/files/readable-copy/document';
import { toWholeJournal } from '@/rules/open-journal';
import { listEvents, listFinishedSteps, readAll } from '@/state/reads';
import { type AppThunk, useAppDispatch, useAppSelector } from '@/state/store';
import type { CopyBlock, CopyChoices } from '@/types/copy';
import type { ChangeEvent, OpenJournal } from '@/types/journal';

type Read = AppThunk<readonly ChangeEvent[]>;

interface ReadResult {
	readonly read: Read;
	readonly journal: OpenJournal;
	/** Null if the read failed. */
	readonly events: readonly ChangeEvent[] | null;
}

export interface CopyDocument {
	/** Empty until all of it is known, so that no part of a copy can be saved as the whole. */
	readonly blocks: readonly CopyBlock[];
	readonly progress: string | null;
	readonly failure: string | null;
	readonly retry: () => void;
}

function readEvents(hasHistory: boolean, onlyId: string | undefined): Read {
	if (!hasHistory) return listFinishedSteps(onlyId);
	return onlyId ? listEvents(onlyId) : async (dispatch) => (await dispatch(readAll())).events;
}

export function useCopyDocument(choices: CopyChoices): CopyDocument {
	const dispatch = useAppDispatch();
	const journal = useAppSelector((state) => state.journal);
	const clock = useAppSelector((state) => state.clock);
	const [result, setResult] = useState<ReadResult | null>(null);

	const { matterIds, hasHistory } = choices;
	const onlyId = matterIds.size === 1 ? [...matterIds][0] : undefined;
	const read = useMemo(() => readEvents(hasHistory, onlyId), [hasHistory, onlyId]);
	const isLoading = result?.read !== read || result.journal !== journal;
	const events = isLoading ? null : result.events;

	useEffect(() => {
		if (!isLoading) return undefined;
		let isWanted = true;
		void dispatch(read)
			.catch(() => null)
			.then((events) => isWanted && setResult({ read, journal, events }));
		return () => void (isWanted = false);
	}, [dispatch, read, journal, isLoading]);

	const blocks = useMemo(
		() =>
			events
				? composeCopy({ ...toWholeJournal(journal), events }, choices, clock, clock.today)
				: [],
		[journal, events, choices, clock],
	);

	return {
		blocks,
		progress: isLoading ? COPY_WORDS.loading : null,
		failure: isLoading || events ? null : COPY_WORDS.unread,
		retry: () => setResult(null),
	};
}
