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
	readonly run: (words: TaskWords, work: () => Promise<unknown>) => Promise<void>;
	readonly forgetFailure: () => void;
}

/** Longer work whose progress and failure stay in view, where a toast would pass. */
export function useTask(): Task {
	const [progress, setProgress] = useState<string | null>(null);
	const [failure, setFailure] = useState<string | null>(null);
	const isBusy = useRef(false);

	async function run(
		{ working, failed }: TaskWords,
		work: () => Promise<unknown>,
	): Promise<void> {
		if (isBusy.current) return;
		isBusy.current = true;
		setFailure(null);
		setProgress(working);
		try {
			await afterPaint();
			await work();
		} catch (error) {
			setFailure(describeFailure(error, failed));
		} finally {
			isBusy.current = false;
			setProgress(null);
		}
	}

	return { progress, failure, run, forgetFailure: () => setFailure(null) };
}
