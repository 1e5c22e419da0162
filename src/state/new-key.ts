import { createRecoveryKey, isSoundKey } from '@/services/recovery-key';
import { backupSlice, offerRecoveryKey } from '@/state/backup-slice';
import type { AppThunk } from '@/state/store';

/** A full device needs its backup most. A key that it can't store lasts until the app closes. */
export function offerKeyEvenIfFull(): AppThunk<string> {
	return (dispatch, getState) =>
		dispatch(offerRecoveryKey()).catch(() => {
			const offered = getState().backup.unconfirmedKey;
			const unconfirmedKey = offered && isSoundKey(offered) ? offered : createRecoveryKey();
			dispatch(backupSlice.actions.stored({ unconfirmedKey }));
			return unconfirmedKey;
		});
}
