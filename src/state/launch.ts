import { readPreferences } from '@/db/preferences';
import { readRecoveryKey } from '@/db/recovery-key';
import { UnreadableError } from '@/errors/unreadable-error';
import { clearTemporaryFiles } from '@/services/files';
import { claimJournal } from '@/services/journal-claim';
import { checkClock } from '@/state/clock-slice';
import { opened } from '@/state/journal-reducer';
import { launchSlice } from '@/state/launch-slice';
import { preferencesSlice } from '@/state/preferences-slice';
import { recoveryKeySlice } from '@/state/recovery-key-slice';
import type { AppThunk } from '@/state/store';
import { succeeds } from '@/utils/async';

const { held } = launchSlice.actions;

const loadPreferences: AppThunk = async (dispatch) => {
	dispatch(preferencesSlice.actions.stored(await readPreferences()));
};

export function launch(): AppThunk {
	return async (dispatch, getState, store) => {
		try {
			await dispatch(loadPreferences);
			await claimJournal(() => dispatch(held('elsewhere')));
			// The other tab may have changed them, and days may have passed.
			if (getState().launch.phase === 'elsewhere') await dispatch(loadPreferences);
			dispatch(checkClock());

			dispatch(recoveryKeySlice.actions.stored(await readRecoveryKey()));
			dispatch(opened(await store.open()));
		} catch (error) {
			dispatch(held(error instanceof UnreadableError ? error.reason : 'unavailable'));
		}
		// Erasing tries again, and reports a failure.
		await succeeds(clearTemporaryFiles());
	};
}
