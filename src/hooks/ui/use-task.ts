import { useEffect, useRef, useState } from 'react';

import { afterPaint } from '@/utils/async';
import { describeFailure } from '@/utils/describe-failure';

interface TaskWords {
	readonly working: string;
	readonly failed: string;
}

/** Its signal is aborted once the person has left the screen. */
type Work = (signal: AbortSignal) => Promise<unknown>;

export interface Task {
	/** What is under way. */
	readonly progress: string | null;
	readonly failure: string | null;
	readonly run: (words: TaskWords, work: Work) => Promise<void>;
	readonly forgetFailure: () => void;
}

/** Longer work whose progress and failure stay in view, where a toast would pass. */
export function useTask(): Task {
	const [progress, setProgress] = useState<string | null>(null);
	const [failure, setFailure] = useState<string | null>(null);
	const isBusy = useRef(false);
	const visit = useRef(new AbortController());

	useEffect(() => {
		const controller = new AbortController();
		visit.current = controller;
		return () => controller.abort();
	}, []);

	async function run({ working, failed }: TaskWords, work: Work): Promise<void> {
		if (isBusy.current) return;
		isBusy.current = true;
		setFailure(null);
		setProgress(working);
		try {
			await afterPaint();
			await work(visit.current.signal);
		} catch (error) {
			setFailure(describeFailure(error, failed));
		} finally {
			isBusy.current = false;
			setProgress(null);
		}
	}

	return { progress, failure, run, forgetFailure: () => setFailure(null) };
}
