import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { ERASE_WORDS } from '@/constants/words/settings';
import { useEdits } from '@/hooks/ui/use-edits';
import { useIsSlow } from '@/hooks/ui/use-is-slow';
import { useTask } from '@/hooks/ui/use-task';
import { loadBackupState } from '@/state/backup-slice';
import { useAppDispatch } from '@/state/store';
import { eraseAll } from '@/state/writes';
import { succeeds } from '@/utils/async';
import type { Edits } from '@/utils/edits';

interface Erase {
	readonly isLastStep: boolean;
	readonly edits: Edits<'text'>;
	readonly canProceed: boolean;
	readonly progress: string | null;
	readonly edit: (text: string) => void;
	readonly proceed: () => Promise<void>;
}

export function useErase(): Erase {
	const dispatch = useAppDispatch();
	const task = useTask();
	const [isLastStep, setIsLastStep] = useState(false);
	const edits = useEdits();
	const [isWordTyped, setIsWordTyped] = useState(false);
	const [isErasing, setIsErasing] = useState(false);
	const progress = useIsSlow(isErasing) ? ERASE_WORDS.erasing : null;
	const canProceed = !isLastStep || isWordTyped;
	const edit = (text: string): void =>
		setIsWordTyped(text.normalize('NFKC').trim() === ERASE_WORDS.word);

	// A launch that failed may not have read the key, and the warning about it depends on that.
	useEffect(() => void succeeds(dispatch(loadBackupState)), [dispatch]);

	function erase(): Promise<unknown> {
		setIsErasing(true);
		return dispatch(eraseAll()).finally(() => setIsErasing(false));
	}

	async function proceed(): Promise<void> {
		if (!isLastStep) setIsLastStep(true);
		else if (canProceed && (await task.run(ERASE_WORDS, erase))) router.dismissTo('/');
	}

	return { isLastStep, edits, canProceed, progress, edit, proceed };
}
