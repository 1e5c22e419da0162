import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { NO_BACKUPS } from '@/constants/empty-journal';
import { createRecoveryKey, isSoundKey } from '@/services/recovery-key';
import { erased } from '@/state/journal-reducer';
import type { AppThunk, RootState } from '@/state/store';
import type { BackupState } from '@/types/backup-state';

export const backupSlice = createSlice({
	name: 'backup',
	initialState: NO_BACKUPS,
	reducers: {
		stored: (state, { payload }: PayloadAction<Partial<BackupState>>) =>
			Object.assign(state, payload),
	},
	extraReducers: (builder) => builder.addCase(erased, () => NO_BACKUPS),
});

function ifSound(key: string | null): string | null {
	return key !== null && isSoundKey(key) ? key : null;
}

/** Null where the device has none, or the stored one is damaged. */
export function selectRecoveryKey(state: RootState): string | null {
	return ifSound(state.backup.recoveryKey);
}

export function selectIsKeyDamaged(state: RootState): boolean {
	return state.backup.recoveryKey !== selectRecoveryKey(state);
}

export const loadBackupState: AppThunk = async (dispatch, _getState, store) => {
	dispatch(backupSlice.actions.stored(await store.readBackupState()));
};

export function saveBackupState(changes: Partial<BackupState>): AppThunk {
	return async (dispatch, _getState, store) => {
		await store.saveBackupState(changes);
		dispatch(backupSlice.actions.stored(changes));
	};
}

/** A new key. It stays the same until it is adopted, since the person may have written it down. */
export function offerRecoveryKey(): AppThunk<string> {
	return async (dispatch, getState) => {
		const unconfirmedKey = ifSound(getState().backup.unconfirmedKey) ?? createRecoveryKey();
		// A full device needs its backup most. A key that it can't store lasts until the app closes.
		await dispatch(saveBackupState({ unconfirmedKey })).catch(() =>
			dispatch(backupSlice.actions.stored({ unconfirmedKey })),
		);
		return unconfirmedKey;
	};
}

/** Makes this the key for later backups, unless the device already has one. */
export function adoptRecoveryKey(recoveryKey: string): AppThunk {
	return async (dispatch, getState) => {
		if (selectRecoveryKey(getState()) !== null) return;
		await dispatch(saveBackupState({ recoveryKey, unconfirmedKey: null }));
	};
}
