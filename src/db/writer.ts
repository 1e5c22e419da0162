import AsyncStorage from '@react-native-async-storage/async-storage';

import { RESERVE_KEY, ROOT_KEY, STARTED_KEY } from '@/db/keys';
import { pageKey } from '@/db/pages';
import { type Plan, planPurge } from '@/db/plan';
import { Reserve } from '@/db/reserve';
import { type Root, strayKeys } from '@/db/root';
import { readKeys, writeNewValues } from '@/db/values';
import { mentions, type Volume } from '@/db/volumes';
import { succeeds } from '@/utils/async';

/**
 * Stores plans in the one safe order: new pages, the root, then the removal of unlisted pages.
 * Writing the root is the commit point, so a kill anywhere leaves the old journal or the new one.
 */
export class Writer {
	private readonly reserve: Reserve;
	private isStarted: boolean;
	private mayHaveStrays: boolean;

	/** `root` is what storage holds. It is null where that can't be read. */
	constructor(
		public root: Root | null,
		keys: readonly string[],
	) {
		this.reserve = new Reserve(keys.includes(RESERVE_KEY));
		this.isStarted = keys.includes(STARTED_KEY);
		this.mayHaveStrays = root !== null && strayKeys(root, keys).length > 0;
	}

	/** What it fails to clear away is cleared by a later write, or by the next launch. */
	async write(plan: Plan): Promise<void> {
		try {
			await this.commit(plan);
			await succeeds(this.sweep());
		} finally {
			await this.holdReserve();
		}
	}

	/** Works on a full store. Resolves to whether all that the plan removes has left storage. */
	async writeDeletion(plan: Plan): Promise<boolean> {
		try {
			await this.reserve.lendTo(() => this.commit(plan));
			return await this.purge(plan.root);
		} finally {
			await this.holdReserve();
		}
	}

	/**
	 * Finishes the clearing that a kill or a failure cut short. It writes the root again first,
	 * because iOS serves a root whose write failed back from its cache.
	 */
	async resume(root: Root): Promise<void> {
		if (this.mayHaveStrays || root.deletedMatterIds.length > 0) {
			await succeeds(this.writeDeletion({ root, pages: [] }));
		}
	}

	private async commit({ root, pages }: Plan): Promise<void> {
		const old = this.root;
		this.mayHaveStrays ||= root.volumes !== old?.volumes;
		try {
			// Pages with no root would read as a lost journal.
			if (old && !this.isStarted) await AsyncStorage.setItem(ROOT_KEY, old.text);
			if (pages.length > 0 || (old && !this.isStarted)) {
				await writeNewValues(pages.map(({ name, text }) => [pageKey(name), text]));
				this.isStarted = true;
			}
			await AsyncStorage.setItem(ROOT_KEY, root.text);
			this.root = root;
		} catch (error) {
			if (old) await succeeds(this.reserve.lendTo(() => this.rollBack(old)));
			throw error;
		}
	}

	/** Puts the old root back in iOS's cache, and frees the room that the new pages took. */
	private async rollBack(old: Root): Promise<void> {
		await AsyncStorage.setItem(ROOT_KEY, old.text);
		await this.sweep();
	}

	/** Safe only straight after a root write that succeeded. */
	private async sweep(): Promise<void> {
		if (!this.root || !this.mayHaveStrays) return;
		const strays = strayKeys(this.root, await readKeys());
		if (strays.length > 0) await AsyncStorage.multiRemove(strays);
		this.mayHaveStrays = false;
	}

	/** Where the volumes can't all be copied at once, the reserve has room for one at a time. */
	private async purge(root: Root): Promise<boolean> {
		const sweep = (): Promise<boolean> => succeeds(this.reserve.lendTo(() => this.sweep()));
		const clear = (volumes: readonly Volume[]): Promise<boolean> =>
			succeeds(
				planPurge(this.root ?? root, volumes).then((plan) =>
					this.reserve.lendTo(() => this.commit(plan)),
				),
			);

		const stale = root.volumes.filter((volume) =>
			root.deletedMatterIds.some((id) => mentions(volume, id)),
		);
		if (stale.length === 0 || (await clear(stale))) return sweep();

		let isClean = true;
		for (const volume of stale) isClean = (await clear([volume])) && (await sweep()) && isClean;
		return isClean;
	}

	private async holdReserve(): Promise<void> {
		if (this.root) await this.reserve.hold();
	}
}
