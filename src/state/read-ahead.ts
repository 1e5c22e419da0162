import { listEvents, listFinishedSteps } from '@/state/reads';
import { selectMatter } from '@/state/selectors';
import type { AppThunk, RootState } from '@/state/store';
import type { ChangeEvent, OpenJournal } from '@/types/journal';

/** The lines of History that a matter's page shows. */
export const RECENT_HISTORY = 5;

/** What a matter's page shows that Redux doesn't hold. */
interface ReadAhead {
	readonly matterId: string;
	readonly events: readonly ChangeEvent[];
	readonly steps: readonly ChangeEvent[];
}

/** Any change to the journal leaves this behind. */
const latest = new WeakMap<OpenJournal, ReadAhead>();

export function readAhead(matterId: string): AppThunk {
	return async (dispatch, getState) => {
		const { journal } = getState();
		const events = await dispatch(listEvents(matterId, RECENT_HISTORY + 1));
		const hasSteps = selectMatter(getState(), matterId)?.hasFinishedStep;
		const steps = hasSteps ? await dispatch(listFinishedSteps(matterId)) : [];
		latest.set(journal, { matterId, events, steps });
	};
}

export function selectReadAhead({ journal }: RootState, matterId: string): ReadAhead | undefined {
	const read = latest.get(journal);
	return read?.matterId === matterId ? read : undefined;
}
