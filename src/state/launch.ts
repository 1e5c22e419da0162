import { readPreferences } from '@/db/preferences';
import { UnreadableError } from '@/errors/unreadable-error';
import { clearTemporaryFiles } from '@/services/files';
import { claimJournal } from '@/services/journal-claim';
import { loadBackupState } from '@/state/backup-slice';
import { checkClock } from '@/state/clock-slice';
import { callStore } from '@/state/damage-slice';
import { opened } from '@/state/journal-reducer';
import { launchSlice } from '@/state/launch-slice';
import { preferencesSlice } from '@/state/preferences-slice';
import type { AppThunk } from '@/state/store';
import { succeeds } from '@/utils/async';

const { held } = launchSlice.actions;

const loadPreferences: AppThunk = async (dispatch) => {
	dispatch(preferencesSlice.actions.stored(await readPreferences()));
};

function launchWith(open: 'open' | 'openWhatRemains'): AppThunk {
	return async (dispatch, getState) => {
		try {
			// The error screen can write too, so a failed read must not skip the claim.
			const areLoaded = await succeeds(dispatch(loadPreferences));
			await claimJournal(() => dispatch(held('elsewhere')));
			// The other tab may have changed them, and days may have passed.
			if (!areLoaded || getState().launch.phase === 'elsewhere')
				await dispatch(loadPreferences);
			dispatch(checkClock());

			// Opening may finish an erase, so the key is read after it. The error screen needs it too.
			const opening = dispatch(callStore((store) => store[open]()));
			dispatch(opened(await opening.finally(() => dispatch(loadBackupState))));
		} catch (error) {
			dispatch(held(error instanceof UnreadableError ? error.reason : 'unavailable'));
		}
		// Erasing tries again, and reports a failure.
		await succeeds(clearTemporaryFiles());
	};
}

export function launch(): AppThunk {
	return launchWith('open');
}

export function openWhatRemains(): AppThunk {
	return launchWith('openWhatRemains');
}
