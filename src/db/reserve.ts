import AsyncStorage from '@react-native-async-storage/async-storage';

import { RESERVE_KEY } from '@/db/keys';
import { RESERVE_SIZE } from '@/db/sizes';
import { succeeds } from '@/utils/async';

/** Room that is held back, because deleting takes room too. */
export class Reserve {
	constructor(private isHeld: boolean) {}

	/** Where there is no room for it, the next write tries again. */
	async hold(): Promise<void> {
		this.isHeld ||= await succeeds(AsyncStorage.setItem(RESERVE_KEY, '.'.repeat(RESERVE_SIZE)));
	}

	/** Runs `work`, and if that fails, runs it once more in the reserve's room. */
	async lendTo(work: () => Promise<void>): Promise<void> {
		if (await succeeds(work())) return;
		this.isHeld = false;
		await AsyncStorage.removeItem(RESERVE_KEY);
		await work();
	}
}
