import { useState } from 'react';

import { BACKUP_WORDS } from '@/constants/words/backup';
import { BackupError } from '@/errors/backup-error';
import { type Task, useTask } from '@/hooks/use-task';
import { createRecoveryKey, parseRecoveryKey } from '@/services/recovery-key';
import { sendBackup } from '@/state/exports';
import { adoptRecoveryKey } from '@/state/recovery-key-slice';
import { useAppDispatch, useAppSelector } from '@/state/store';

type BackupStep = 'options' | 'new-key' | 'check-key';

export interface BackupFlow {
	readonly step: BackupStep;
	readonly isEncrypted: boolean;
	readonly newKey: string;
	readonly typedKey: string;
	readonly task: Task;
	readonly goTo: (step: BackupStep) => void;
	readonly setIsEncrypted: (isEncrypted: boolean) => void;
	readonly setTypedKey: (text: string) => void;
	readonly save: () => void;
	readonly confirmKey: () => void;
}

export function useBackup(onDone: () => void): BackupFlow {
	const dispatch = useAppDispatch();
	const task = useTask();
	const keptKey = useAppSelector((state) => state.recoveryKey);
	const [step, setStep] = useState<BackupStep>('options');
	const [isEncrypted, setIsEncrypted] = useState(true);
	const [newKey] = useState(createRecoveryKey);
	const [typedKey, setTypedKey] = useState('');

	const send = (key: string | null): Promise<void> => dispatch(sendBackup(key)).then(onDone);

	function goTo(next: BackupStep): void {
		task.forgetFailure();
		setStep(next);
	}

	function save(): void {
		if (isEncrypted && !keptKey) goTo('new-key');
		else void task.run(BACKUP_WORDS, () => send(isEncrypted ? keptKey : null));
	}

	function confirmKey(): void {
		void task.run(BACKUP_WORDS, async () => {
			if (parseRecoveryKey(typedKey) !== newKey) throw new BackupError('key-differs');
			await dispatch(adoptRecoveryKey(newKey));
			setStep('options');
			await send(newKey);
		});
	}

	return {
		step,
		isEncrypted,
		newKey,
		typedKey,
		task,
		goTo,
		setIsEncrypted,
		setTypedKey,
		save,
		confirmKey,
	};
}
