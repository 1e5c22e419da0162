import { useState } from 'react';

import { RESTORE_WORDS } from '@/constants/words/backup';
import { type Task, useTask } from '@/hooks/use-task';
import { useShowToast } from '@/providers/toast';
import type { Backup, SealedBackup } from '@/rules/backup-file';
import { readBackupFile } from '@/services/backup';
import { unsealBackup } from '@/services/backup-cipher';
import { pickFile } from '@/services/files';
import { parseRecoveryKey } from '@/services/recovery-key';
import { previewRestore, type RestorePreview } from '@/state/reads';
import { adoptRecoveryKey } from '@/state/recovery-key-slice';
import { useAppDispatch, useAppSelector } from '@/state/store';
import { recover, restore } from '@/state/writes';
import { succeeds } from '@/utils/async';

export interface CheckedBackup extends Backup {
	readonly preview: RestorePreview;
	/** The key that was typed to open it. */
	readonly key?: string;
}

type RestoreStep =
	| { readonly name: 'closed' | 'file' }
	| { readonly name: 'key'; readonly sealed: SealedBackup }
	| { readonly name: 'preview'; readonly backup: CheckedBackup };

export interface RestoreFlow {
	readonly step: RestoreStep;
	readonly typedKey: string;
	readonly task: Task;
	readonly chooseFile: () => Promise<void>;
	readonly setTypedKey: (text: string) => void;
	readonly unseal: (sealed: SealedBackup) => void;
	readonly apply: (backup: CheckedBackup) => void;
	readonly close: () => void;
}

export function useRestore(): RestoreFlow {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	const task = useTask();
	const keptKey = useAppSelector((state) => state.recoveryKey);
	const [step, setStep] = useState<RestoreStep>({ name: 'closed' });
	const [typedKey, setTypedKey] = useState('');

	function close(): void {
		setStep({ name: 'closed' });
		setTypedKey('');
	}

	async function showPreview(backup: Backup, key?: string): Promise<void> {
		const preview = await dispatch(previewRestore(backup.journal));
		setStep({ name: 'preview', backup: { ...backup, preview, key } });
	}

	async function chooseFile(): Promise<void> {
		const file = await pickFile().catch(() => showToast(RESTORE_WORDS.checking.failed));
		if (!file) return;
		setStep({ name: 'file' });
		await task.run(RESTORE_WORDS.checking, async () => {
			const found = await readBackupFile(file, keptKey).finally(file.release);
			if ('journal' in found) await showPreview(found);
			else setStep({ name: 'key', sealed: found });
		});
	}

	function unseal(sealed: SealedBackup): void {
		void task.run(RESTORE_WORDS.checking, async () => {
			const key = parseRecoveryKey(typedKey);
			await showPreview(await unsealBackup(sealed, key), key);
		});
	}

	function apply({ journal, preview, key }: CheckedBackup): void {
		void task.run(RESTORE_WORDS.restoring, async () => {
			await dispatch((preview.isReplacing ? recover : restore)(journal));
			// If this fails, the next backup offers a new key.
			if (key) await succeeds(dispatch(adoptRecoveryKey(key)));
			close();
			showToast(RESTORE_WORDS.done);
		});
	}

	return { step, typedKey, task, chooseFile, setTypedKey, unseal, apply, close };
}
