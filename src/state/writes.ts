import { CleanupError } from '@/errors/cleanup-error';
import { clearTemporaryFiles } from '@/services/files';
import type { JournalWrites } from '@/services/journal-store';
import { checkClock } from '@/state/clock-slice';
import { committed } from '@/state/journal-reducer';
import { forgetRecoveryKey } from '@/state/recovery-key-slice';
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
		async (dispatch, _getState, store) => {
			dispatch(checkClock());
			const { change, hasLeftovers } = await call(store)(...args);
			dispatch(committed(change));

			const cleaned = await Promise.all(
				cleanUps.map((cleanUp) => succeeds(dispatch(cleanUp))),
			);
			if (hasLeftovers || cleaned.includes(false)) throw new CleanupError();
			return change;
		};
}

export const saveDraft = write((store) => store.saveDraft);
export const promoteDraft = write((store) => store.promoteDraft);
export const saveMatter = write((store) => store.saveMatter);
export const setStatus = write((store) => store.setStatus);
export const setFocus = write((store) => store.setFocus);
export const recordEntry = write((store) => store.recordEntry);
export const removeEntry = write((store) => store.removeEntry);
export const restore = write((store) => store.restore);
export const recover = write((store) => store.recover);
export const deleteDraft = write((store) => store.deleteDraft, [clearTemporaryFiles]);
export const deleteMatter = write((store) => store.deleteMatter, [clearTemporaryFiles]);
export const eraseAll = write((store) => store.eraseAll, [clearTemporaryFiles, forgetRecoveryKey]);
