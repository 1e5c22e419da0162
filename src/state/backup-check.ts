import { UnreadableError } from '@/errors/unreadable-error';
import type { Backup, SealedBackup } from '@/rules/files/backup-file';
import { readBackupFile } from '@/services/backup';
import { isSealedWith, unsealBackup } from '@/services/backup-cipher';
import type { RestorePreview } from '@/services/journal-store';
import { adoptRecoveryKey, loadBackupState, selectRecoveryKey } from '@/state/backup-slice';
import { launch } from '@/state/launch';
import { selectUnreadableReason, WAYS_OUT } from '@/state/launch-error';
import { previewRestore } from '@/state/reads';
import type { AppThunk } from '@/state/store';
import { restore } from '@/state/writes';
import type { PickedFile } from '@/types/files';
import { succeeds } from '@/utils/async';

export interface CheckedBackup extends Backup {
	readonly preview: RestorePreview;
	/** The key that opened it. */
	readonly key?: string;
}

/** A journal that failed to open may be whole, and its launch may have stopped short of the key. */
const launchIfUnopened: AppThunk = async (dispatch, getState) => {
	if (selectUnreadableReason(getState())) await dispatch(launch());
	const reason = selectUnreadableReason(getState());
	const isFinal = reason === 'corrupt' || (reason && WAYS_OUT[reason].includes('open-remains'));
	if (reason && !isFinal) throw new UnreadableError(reason);
};

function withPreview(backup: Backup, signal: AbortSignal): AppThunk<CheckedBackup> {
	return async (dispatch) => {
		signal.throwIfAborted();
		return { ...backup, preview: await dispatch(previewRestore(backup.journal)) };
	};
}

/** A device with no key keeps the one that opens the file, whether or not it is then restored. */
export function checkSealedBackup(
	sealed: SealedBackup,
	key: string,
	signal: AbortSignal,
): AppThunk<CheckedBackup> {
	return async (dispatch) => {
		const checked = await dispatch(withPreview(await unsealBackup(sealed, key), signal));
		signal.throwIfAborted();
		// If this fails, the next backup offers a new key.
		await succeeds(dispatch(adoptRecoveryKey(key)));
		return { ...checked, key };
	};
}

/** The backup comes back sealed where this device's key isn't the one that it needs. */
export function checkBackupFile(
	file: PickedFile,
	signal: AbortSignal,
): AppThunk<CheckedBackup | SealedBackup> {
	return async (dispatch, getState) => {
		signal.throwIfAborted();
		const found = await readBackupFile(file, null).finally(file.release);
		signal.throwIfAborted();
		// Launching clears the picker's copies, so it follows the reading.
		await dispatch(launchIfUnopened);
		if ('journal' in found) return dispatch(withPreview(found, signal));

		const key = selectRecoveryKey(getState());
		return key && (await isSealedWith(found, key))
			? dispatch(checkSealedBackup(found, key, signal))
			: found;
	};
}

export function restoreChecked({ journal, key }: CheckedBackup): AppThunk {
	return async (dispatch) => {
		await dispatch(restore(journal));
		// A corrupt database couldn't store the key until now, and has lost its own.
		await succeeds(dispatch(loadBackupState));
		if (key) await succeeds(dispatch(adoptRecoveryKey(key)));
	};
}
