import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_PREFERENCES, writePreference } from '@/db/preferences';
import type { AppThunk } from '@/state/store';
import type { Preferences } from '@/types/preferences';

export const preferencesSlice = createSlice({
	name: 'preferences',
	// Locked until storage says otherwise, so that a failed read can't bypass the lock.
	initialState: { ...DEFAULT_PREFERENCES, isLockOn: true, areRead: false },
	reducers: {
		stored: (state, { payload }: PayloadAction<Partial<Preferences>>) =>
			Object.assign(state, payload, { areRead: true }),
	},
});

export function setPreference<Name extends keyof Preferences>(
	name: Name,
	value: Preferences[Name],
): AppThunk {
	return async (dispatch) => {
		await writePreference(name, value);
		dispatch(preferencesSlice.actions.stored({ [name]: value }));
	};
}
