import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { writeRecoveryKey } from '@/db/recovery-key';
import type { AppThunk } from '@/state/store';

export const recoveryKeySlice = createSlice({
	name: 'recoveryKey',
	initialState: null as string | null,
	reducers: { stored: (_state, { payload }: PayloadAction<string | null>) => payload },
});

function storeRecoveryKey(key: string | null): AppThunk {
	return async (dispatch) => {
		await writeRecoveryKey(key);
		dispatch(recoveryKeySlice.actions.stored(key));
	};
}

/** Makes this the key for later backups, unless the device already has one. */
export function adoptRecoveryKey(key: string): AppThunk {
	return async (dispatch, getState) => {
		if (!getState().recoveryKey) await dispatch(storeRecoveryKey(key));
	};
}

export const forgetRecoveryKey = storeRecoveryKey(null);
