import { useEffect, useRef, useState } from 'react';

import { CleanupError } from '@/errors/cleanup-error';
import { useShowToast } from '@/providers/toast';
import { afterPaint } from '@/utils/async';
import { describeFailure, describeWriteFailure } from '@/utils/describe-failure';

/** Work that takes a while. Its progress and failure stay in view, where a toast would pass. */
interface LongWork {
	readonly working: string;
	readonly failed: string;
}

/** One write, whose outcome is a toast. */
interface Write {
	readonly done?: string;
	/** What didn't happen, for a write that wasn't saving text. */
	readonly notDone?: string;
	/** Nobody asked for it. It waits for no other, and a run of failures shows one toast. */
	readonly isAutomatic?: boolean;
}

/** Its signal is aborted once the person has left the screen. */
type Work = (signal: AbortSignal) => Promise<unknown>;

export interface Task {
	/** What is under way. */
	readonly progress: string | null;
	readonly failure: string | null;
	/** Resolves to whether the work took effect. */
	readonly run: (kind: LongWork | Write, work: Work) => Promise<boolean>;
	readonly forgetFailure: () => void;
}

/** Runs one thing at a time, so that a double tap acts once, and tracks whether it failed. */
export function useTask(): Task {
	const showToast = useShowToast();
	const [progress, setProgress] = useState<string | null>(null);
	const [failure, setFailure] = useState<{ readonly describe: () => string | null } | null>(null);
	const isBusy = useRef(false);
	const isFailing = useRef(false);
	const visit = useRef(new AbortController());

	useEffect(() => {
		const controller = new AbortController();
		visit.current = controller;
		return () => controller.abort();
	}, []);

	async function runLong(words: LongWork, work: Work): Promise<boolean> {
		setFailure(null);
		setProgress(words.working);
		try {
			await afterPaint();
			await work(visit.current.signal);
			return true;
		} catch (error) {
			setFailure({ describe: () => describeFailure(error, words.failed) });
			return false;
		} finally {
			setProgress(null);
		}
	}

	async function runWrite({ done, notDone, isAutomatic }: Write, work: Work): Promise<boolean> {
		let trouble: string | null = null;
		let isDone = true;
		try {
			await work(visit.current.signal);
		} catch (error) {
			trouble = describeWriteFailure(error, notDone);
			isDone = error instanceof CleanupError;
		}
		if (!isAutomatic || isFailing.current === isDone) {
			showToast(trouble ?? done ?? null);
			setFailure(isDone ? null : { describe: () => trouble });
		}
		isFailing.current = !isDone;
		return isDone;
	}

	async function run(kind: LongWork | Write, work: Work): Promise<boolean> {
		if ('isAutomatic' in kind) return runWrite(kind, work);
		if (isBusy.current) return false;
		isBusy.current = true;
		const isDone = await ('working' in kind ? runLong(kind, work) : runWrite(kind, work));
		isBusy.current = false;
		return isDone;
	}

	function forgetFailure(): void {
		isFailing.current = false;
		setFailure(null);
	}

	return { progress, failure: failure && failure.describe(), run, forgetFailure };
}
