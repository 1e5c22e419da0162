import { UnreadableError } from '@/errors/unreadable-error';
import { mergeJournals, type MergeSummary } from '@/rules/merge';
import { launchSlice } from '@/state/launch-slice';
import type { AppThunk } from '@/state/store';
import type { ChangeEvent, WholeJournal } from '@/types/journal';

export function listEvents(matterId: string, latest?: number): AppThunk<readonly ChangeEvent[]> {
	return (dispatch, _getState, store) =>
		store.listEvents(matterId, latest).catch((error: unknown) => {
			if (error instanceof UnreadableError)
				dispatch(launchSlice.actions.damageFound(error.reason));
			throw error;
		});
}

export interface RestorePreview extends MergeSummary {
	/** Some of what is stored can't be read, and restoring would write over it. */
	readonly isReplacing: boolean;
}

export function previewRestore(backup: WholeJournal): AppThunk<RestorePreview> {
	return async (_dispatch, _getState, store) => {
		const journal = await store.readAll().catch((error: unknown) => {
			if (error instanceof UnreadableError) return null;
			throw error;
		});
		return {
			...mergeJournals(journal ?? (await store.readRemains()), backup).summary,
			isReplacing: !journal,
		};
	};
}
