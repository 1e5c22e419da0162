import AsyncStorage from '@react-native-async-storage/async-storage';

import { RESERVE_KEY } from '@/db/keys';
import { RESERVE_SIZE } from '@/db/sizes';
import { succeeds } from '@/utils/async';

/** Room that is held back, because deleting takes room too. */
export class Reserve {
	constructor(private isHeld: boolean) {}

	/** Half will do where there is no room for it all. Failing that, the next write tries again. */
	async hold(): Promise<void> {
		for (const size of [RESERVE_SIZE, RESERVE_SIZE / 2])
			this.isHeld ||= await succeeds(AsyncStorage.setItem(RESERVE_KEY, '.'.repeat(size)));
	}

	release(): Promise<void> {
		this.isHeld = false;
		return AsyncStorage.removeItem(RESERVE_KEY);
	}

	/** Runs `work`, and if that fails, runs it once more in the reserve's room. */
	async retryWithRoom(work: () => Promise<void>): Promise<void> {
		if (await succeeds(work())) return;
		await this.release();
		await work();
	}
}
