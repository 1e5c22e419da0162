import once from 'lodash/once';

import { UnreadableError } from '@/errors/unreadable-error';

const LOCK_NAME = 'setdown/journal';

/** Resolves to whether the lock was granted. It is then held until the tab closes. */
function holdLock(options: LockOptions): Promise<boolean> {
	return new Promise((resolve, reject) => {
		navigator.locks
			.request(LOCK_NAME, options, (lock) => {
				resolve(lock !== null);
				return lock && new Promise(() => {});
			})
			.catch(reject);
	});
}

/** Tabs share one storage and would write over each other, so they take turns. */
export const claimJournal = once(async (onWaiting: () => void): Promise<void> => {
	if (!window.isSecureContext) throw new UnreadableError('insecure');
	if (await holdLock({ ifAvailable: true })) return;
	onWaiting();
	await holdLock({});
});
