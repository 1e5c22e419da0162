import { useState } from 'react';

import { BACKUP_WORDS } from '@/constants/words/backup';
import { type Task, useTask } from '@/hooks/ui/use-task';
import { adoptRecoveryKey, selectRecoveryKey } from '@/state/backup-slice';
import { sendBackup } from '@/state/exports';
import { useAppDispatch, useAppSelector } from '@/state/store';
import { succeeds } from '@/utils/async';

export interface BackupFlow {
	readonly step: 'options' | 'key' | 'made';
	readonly isEncrypted: boolean;
	/** The file was sealed with a key that the person has, and this device couldn't store. */
	readonly isKeyUnstored: boolean;
	readonly task: Task;
	readonly setIsEncrypted: (isEncrypted: boolean) => void;
	readonly save: () => void;
	readonly saveWithKey: (key: string) => void;
	readonly cancelKey: () => void;
}

export function useBackup(): BackupFlow {
	const dispatch = useAppDispatch();
	const task = useTask();
	const storedKey = useAppSelector(selectRecoveryKey);
	const [confirmedKey, setConfirmedKey] = useState<string | null>(null);
	const [step, setStep] = useState<BackupFlow['step']>('options');
	const [isEncrypted, setIsEncrypted] = useState(true);

	function send(key: string | null): void {
		void task.run(BACKUP_WORDS, async (signal) => {
			// A full device needs its backup most, so a key that can't be stored doesn't stop one.
			if (key) await succeeds(dispatch(adoptRecoveryKey(key)));
			await dispatch(sendBackup(key, signal));
			setStep('made');
		});
	}

	function save(): void {
		const key = storedKey ?? confirmedKey;
		if (isEncrypted && !key) setStep('key');
		else send(isEncrypted ? key : null);
	}

	function saveWithKey(key: string): void {
		setConfirmedKey(key);
		setStep('options');
		send(key);
	}

	return {
		step,
		isEncrypted,
		isKeyUnstored: isEncrypted && !storedKey,
		task,
		setIsEncrypted,
		save,
		saveWithKey,
		cancelKey: () => setStep('options'),
	};
}
