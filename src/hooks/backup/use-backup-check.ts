import { useEffect, useRef, useState } from 'react';

import { RESTORE_WORDS } from '@/constants/words/restore';
import { useIncomingFile } from '@/hooks/file/use-file-picker';
import { type Task, useTask } from '@/hooks/ui/use-task';
import type { SealedBackup } from '@/rules/files/backup-file';
import { parseRecoveryKey } from '@/services/recovery-key';
import { checkBackupFile, type CheckedBackup, checkSealedBackup } from '@/state/backup-check';
import { useAppDispatch } from '@/state/store';
import type { PickedFile } from '@/types/files';

interface BackupCheck {
	/** Null until a file has been read, and sealed while it needs a key. */
	readonly backup: CheckedBackup | SealedBackup | null;
	readonly task: Task;
	readonly chooseFile: () => Promise<void>;
	readonly unseal: (sealed: SealedBackup, typedKey: string) => void;
}

/** Checks the file that was picked on the way here, or one chosen now. Leaving cancels it. */
export function useBackupCheck(): BackupCheck {
	const dispatch = useAppDispatch();
	const task = useTask();
	const [backup, setBackup] = useState<BackupCheck['backup']>(null);
	const latestFile = useRef<PickedFile>(null);

	function check(file: PickedFile): void {
		latestFile.current = file;
		void task.run(RESTORE_WORDS.checking, (signal) =>
			dispatch(checkBackupFile(file, signal)).then(setBackup),
		);
	}

	function unseal(sealed: SealedBackup, typedKey: string): void {
		void task.run(RESTORE_WORDS.checking, (signal) =>
			dispatch(checkSealedBackup(sealed, parseRecoveryKey(typedKey), signal)).then(setBackup),
		);
	}

	useEffect(() => () => latestFile.current?.release(), []);

	return { backup, task, chooseFile: useIncomingFile(check), unseal };
}
