import { CleanupError } from '@/errors/cleanup-error';
import { clearTemporaryFiles } from '@/services/files';
import type { JournalWrites } from '@/services/journal-store';
import { checkClock } from '@/state/clock-slice';
import { callStore } from '@/state/damage-slice';
import { committed, erased } from '@/state/journal-reducer';
import type { AppThunk } from '@/state/store';
import type { ChangeSet, Commit } from '@/types/change-set';
import { succeeds } from '@/utils/async';

/**
 * Makes the thunk for one store call. Redux changes only once the store has committed. `cleanUps`
 * remove what a deletion leaves outside the journal.
 */
function write<Args extends unknown[]>(
	call: (store: JournalWrites) => (...args: Args) => Promise<Commit>,
	cleanUps: readonly AppThunk[] = [],
): (...args: Args) => AppThunk<ChangeSet> {
	return (...args) =>
		async (dispatch) => {
			dispatch(checkClock());
			const { change, hasLeftovers } = await dispatch(
				callStore((store) => call(store)(...args)),
			);
			dispatch(committed(change));

			const cleaned = await Promise.all(
				cleanUps.map((cleanUp) => succeeds(dispatch(cleanUp))),
			);
			if (hasLeftovers || cleaned.includes(false)) throw new CleanupError();
			return change;
		};
}

/** Leaves the clock alone, so that midnight doesn't take a note away in mid-sentence. */
export function keepText(...args: Parameters<JournalWrites['keepText']>): AppThunk {
	return async (dispatch, _getState, store) => {
		dispatch(committed((await store.keepText(...args)).change));
	};
}

const forgetTheRest: AppThunk = async (dispatch) => void dispatch(erased());

export const saveDraft = write((store) => store.saveDraft);
export const saveCapture = write((store) => store.saveCapture);
export const splitDraft = write((store) => store.splitDraft);
export const discardText = write((store) => store.discardText);
export const moveTextToDraft = write((store) => store.moveTextToDraft);
export const promoteDraft = write((store) => store.promoteDraft);
export const addDrafts = write((store) => store.addDrafts);
export const promoteDrafts = write((store) => store.promoteDrafts);
export const saveMatter = write((store) => store.saveMatter);
export const saveStep = write((store) => store.saveStep);
export const saveClosingWords = write((store) => store.saveClosingWords);
export const setStatus = write((store) => store.setStatus);
export const setFocus = write((store) => store.setFocus);
export const recordEntry = write((store) => store.recordEntry);
export const removeEntry = write((store) => store.removeEntry);
export const restore = write((store) => store.restore);
export const giveUpDamage = write((store) => store.giveUpDamage, [clearTemporaryFiles]);
export const deleteDraft = write((store) => store.deleteDraft, [clearTemporaryFiles]);
export const deleteDrafts = write((store) => store.deleteDrafts, [clearTemporaryFiles]);
export const deleteMatter = write((store) => store.deleteMatter, [clearTemporaryFiles]);
export const eraseAll = write((store) => store.eraseAll, [clearTemporaryFiles, forgetTheRest]);
