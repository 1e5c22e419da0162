import { useState } from 'react';

import { ERASE_WORDS } from '@/constants/words/settings';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppDispatch } from '@/state/store';
import { eraseAll } from '@/state/writes';

interface Erase {
	readonly isLastStep: boolean;
	readonly typed: string;
	readonly canProceed: boolean;
	readonly setTyped: (text: string) => void;
	readonly proceed: () => Promise<void>;
}

export function useErase(onErased: () => void): Erase {
	const dispatch = useAppDispatch();
	const attempt = useAttempt();
	const [isLastStep, setIsLastStep] = useState(false);
	const [typed, setTyped] = useState('');
	const canProceed = !isLastStep || typed.normalize('NFKC').trim() === ERASE_WORDS.word;

	async function proceed(): Promise<void> {
		if (!isLastStep) setIsLastStep(true);
		else if (canProceed && (await attempt(() => dispatch(eraseAll()), ERASE_WORDS.done)))
			onErased();
	}

	return { isLastStep, typed, canProceed, setTyped, proceed };
}
