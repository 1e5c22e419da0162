import { useEffect, useState } from 'react';

import { KEY_WORDS } from '@/constants/words/backup';
import { BackupError } from '@/errors/backup-error';
import { useEdits } from '@/hooks/ui/use-edits';
import { parseRecoveryKey } from '@/services/recovery-key';
import { offerRecoveryKey, selectIsKeyDamaged } from '@/state/backup-slice';
import { useAppDispatch, useAppSelector } from '@/state/store';
import { describeFailure } from '@/utils/describe-failure';
import type { Edits } from '@/utils/edits';

type KeyStep = 'damaged' | 'type-kept' | 'show-new' | 'check-new';

interface KeySetup {
	readonly step: KeyStep;
	/** Null until it is stored, so that nobody writes down a key that a relaunch would forget. */
	readonly newKey: string | null;
	readonly edits: Edits<'text'>;
	readonly failure: string | null;
	readonly goTo: (step: KeyStep) => void;
	readonly goBack: () => void;
	readonly forgetFailure: () => void;
	readonly submit: () => Promise<void>;
}

/** Leads to a key that the person has shown they hold: a new one, or the one that was damaged here. */
export function useKeySetup(
	onConfirmed: (key: string) => Promise<void> | void,
	onCancel: () => void,
): KeySetup {
	const dispatch = useAppDispatch();
	const isDamaged = useAppSelector(selectIsKeyDamaged);
	const [step, setStep] = useState<KeyStep>(isDamaged ? 'damaged' : 'show-new');
	const [newKey, setNewKey] = useState<string | null>(null);
	const edits = useEdits();
	const [failure, setFailure] = useState<{ readonly error: unknown } | null>(null);

	useEffect(() => {
		if (step === 'show-new') void dispatch(offerRecoveryKey()).then(setNewKey);
	}, [dispatch, step]);

	function goTo(next: KeyStep): void {
		setFailure(null);
		setStep(next);
	}

	function goBack(): void {
		if (step === 'check-new') goTo('show-new');
		else if (isDamaged && step !== 'damaged') goTo('damaged');
		else onCancel();
	}

	async function submit(): Promise<void> {
		try {
			const key = parseRecoveryKey(edits.texts.text ?? '');
			if (step === 'check-new' && key !== newKey) throw new BackupError('key-differs');
			await onConfirmed(key);
		} catch (error) {
			setFailure({ error });
		}
	}

	return {
		step,
		newKey,
		edits,
		failure: failure && describeFailure(failure.error, KEY_WORDS.notStored),
		goTo,
		goBack,
		submit,
		forgetFailure: () => setFailure(null),
	};
}
