import { useCallback, useRef } from 'react';

import { CleanupError } from '@/errors/cleanup-error';
import { useShowToast } from '@/providers/toast';
import { describeFailure } from '@/utils/describe-failure';

/** Resolves to whether the work took effect. `result` is the toast for success. */
type Attempt = (work: () => Promise<unknown>, result?: string) => Promise<boolean>;

/** Runs one write at a time, so that a double tap acts once, and shows a failure as a toast. */
export function useAttempt(): Attempt {
	const showToast = useShowToast();
	const isBusy = useRef(false);

	return useCallback(
		async (work, result) => {
			if (isBusy.current) return false;
			isBusy.current = true;
			try {
				await work();
				showToast(result ?? null);
				return true;
			} catch (error) {
				showToast(describeFailure(error));
				return error instanceof CleanupError;
			} finally {
				isBusy.current = false;
			}
		},
		[showToast],
	);
}
