import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Found } from '@/db/find-journal';
import { RESERVE_KEY, ROOT_KEY, STARTED_KEY } from '@/db/keys';
import { type Page, pageKey } from '@/db/pages';
import type { Plan } from '@/db/plan';
import { Reserve } from '@/db/reserve';
import { type Root, rootText, strayKeys } from '@/db/root';
import { Spare } from '@/db/spare';
import { readKeys, writeNewValues } from '@/db/values';
import { succeeds } from '@/utils/async';

/**
 * Stores plans in the one safe order: new pages, the root, its spare, then the removal of unlisted
 * pages. Writing the root is the commit point, so a kill anywhere leaves the old journal or the new.
 */
export class Writer {
	root: Root;
	readonly reserve: Reserve;
	/** Whether a page, or the spare, may hold something that the root has let go of. */
	mayHaveLeftovers: boolean;
	private readonly spare: Spare;
	private storedText: string | null;
	private copies: readonly Page[];
	private isStarted: boolean;

	constructor({ root, keys, rootText: storedText, spareText, copies }: Found) {
		this.root = root;
		this.reserve = new Reserve(keys.includes(RESERVE_KEY));
		this.spare = new Spare(spareText);
		this.storedText = storedText;
		this.copies = copies;
		this.isStarted = keys.includes(STARTED_KEY);
		this.mayHaveLeftovers = storedText !== spareText || strayKeys(root, keys).length > 0;
	}

	async commit({ root, text, pages }: Plan): Promise<void> {
		const newPages = [...this.copies, ...pages];
		this.mayHaveLeftovers ||= root.volumes !== this.root.volumes;
		try {
			// Pages with no root would read as a lost journal.
			if (!this.isStarted) {
				this.storedText ??= await rootText(this.root);
				await AsyncStorage.setItem(ROOT_KEY, this.storedText);
			}
			if (newPages.length > 0 || !this.isStarted)
				await writeNewValues(newPages.map((page) => [pageKey(page.name), page.text]));
			this.isStarted = true;
			await (this.storedText === null
				? writeNewValues([[ROOT_KEY, text]])
				: AsyncStorage.setItem(ROOT_KEY, text));
		} catch (error) {
			await succeeds(this.reserve.retryWithRoom(() => this.rollBack()));
			throw error;
		}
		this.root = root;
		this.storedText = text;
		this.copies = [];
	}

	/** Safe only after a root write that succeeded. */
	async followCommit(): Promise<void> {
		const text = this.storedText ?? '';
		const isCopied = await this.spare.update(text);
		if (!this.mayHaveLeftovers) return;
		// An old spare is better than none, but not if it holds deleted words or lists removed pages.
		if (!isCopied) await this.spare.remove();
		await this.removeStrays();
		this.mayHaveLeftovers = false;
		await this.spare.update(text);
	}

	/** Puts the old root back in iOS's cache, and frees the room that the new pages took. */
	private async rollBack(): Promise<void> {
		await (this.storedText === null
			? AsyncStorage.removeItem(ROOT_KEY)
			: AsyncStorage.setItem(ROOT_KEY, this.storedText));
		if (this.mayHaveLeftovers) await this.removeStrays();
	}

	private async removeStrays(): Promise<void> {
		const strays = strayKeys(this.root, await readKeys());
		if (strays.length > 0) await AsyncStorage.multiRemove(strays);
	}
}
