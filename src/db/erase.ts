import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeDeletion } from '@/db/deletion';
import { ROOT_KEY, STARTED_KEY } from '@/db/keys';
import { type Plan, planRoot } from '@/db/plan';
import { readPreferences, writePreference } from '@/db/preferences';
import { Reserve } from '@/db/reserve';
import type { Root } from '@/db/root';
import { Writer } from '@/db/writer';
import type { Preferences } from '@/types/preferences';
import { isDatabaseCorrupt } from '@/utils/storage-errors';

/** The writer of the empty journal, and whether all else has left storage. */
type Erased = readonly [writer: Writer, isClean: boolean];

async function writeEmptyRoot(opened: Writer | null, plan: Plan): Promise<Erased> {
	if (opened) return [opened, await writeDeletion(opened, plan)];

	// A root that didn't open couldn't be put back, so this one write comes before any other.
	const { root, text } = plan;
	await new Reserve(true).retryWithRoom(() => AsyncStorage.setItem(ROOT_KEY, text));
	const writer = new Writer({
		root,
		keys: [STARTED_KEY],
		rootText: text,
		spareText: null,
		copies: [],
	});
	return [writer, await writeDeletion(writer, plan).catch(() => false)];
}

/** With our patch, `clear` deletes a corrupt database. A lock that can't be read stays on. */
async function remakeDatabase(): Promise<void> {
	const preferences = await readPreferences();
	await AsyncStorage.clear();
	for (const name of Object.keys(preferences) as (keyof Preferences)[])
		await writePreference(name, preferences[name]);
}

export async function erase(opened: Writer | null, empty: Root): Promise<Erased> {
	const plan = await planRoot({ ...empty, isErasing: true });
	try {
		return await writeEmptyRoot(opened, plan);
	} catch (error) {
		if (!isDatabaseCorrupt(error)) throw error;
		await remakeDatabase();
		return writeEmptyRoot(null, plan);
	}
}
