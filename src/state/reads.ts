import type { RestorePreview } from '@/services/journal-store';
import { callStore } from '@/state/damage-slice';
import type { AppThunk } from '@/state/store';
import type { ChangeEvent, WholeJournal } from '@/types/journal';
import { firstOfMonth, shiftDays } from '@/utils/local-date';

export function listEvents(matterId: string, latest?: number): AppThunk<readonly ChangeEvent[]> {
	return callStore((store) => store.listEvents(matterId, latest));
}

export function listFinishedSteps(matterId?: string): AppThunk<readonly ChangeEvent[]> {
	return callStore((store) => store.listFinishedSteps(matterId));
}

export function readAll(): AppThunk<WholeJournal> {
	return callStore((store) => store.readAll());
}

export function previewRestore(backup: WholeJournal): AppThunk<RestorePreview> {
	return callStore((store) => store.previewRestore(backup));
}

export function isInDamage(ids: readonly string[]): AppThunk<boolean> {
	return callStore((store) => store.isInDamage(ids));
}

/** The finished steps of the matters that changed this month, which lie on few of History's pages. */
export const listRecentSteps: AppThunk<readonly ChangeEvent[]> = async (dispatch, getState) => {
	const { journal, clock } = getState();
	// No zone is a whole day from UTC.
	const eve = shiftDays(firstOfMonth(clock.today), -1);
	const readings = journal.matters
		.filter(({ hasFinishedStep, updatedAt }) => hasFinishedStep && updatedAt >= eve)
		.map(({ id }) => dispatch(listFinishedSteps(id)));
	return (await Promise.all(readings)).flat();
};
