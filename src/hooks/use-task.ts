import { useRef, useState } from 'react';

import { afterPaint } from '@/utils/async';
import { describeFailure } from '@/utils/describe-failure';

interface TaskWords {
	readonly working: string;
	readonly failed: string;
}

export interface Task {
	/** What is under way. */
	readonly progress: string | null;
	readonly failure: string | null;
	/** Resolves to whether the work succeeded. */
	readonly run: (words: TaskWords, work: () => Promise<unknown>) => Promise<boolean>;
	readonly forgetFailure: () => void;
}

/** Longer work whose progress and failure stay in view, as a toast behind a sheet would not. */
export function useTask(): Task {
	const [progress, setProgress] = useState<string | null>(null);
	const [failure, setFailure] = useState<string | null>(null);
	const isBusy = useRef(false);

	async function run(
		{ working, failed }: TaskWords,
		work: () => Promise<unknown>,
	): Promise<boolean> {
		if (isBusy.current) return false;
		isBusy.current = true;
		setFailure(null);
		setProgress(working);
		try {
			await afterPaint();
			await work();
			return true;
		} catch (error) {
			setFailure(describeFailure(error, failed));
			return false;
		} finally {
			isBusy.current = false;
			setProgress(null);
		}
	}

	return { progress, failure, run, forgetFailure: () => setFailure(null) };
}
