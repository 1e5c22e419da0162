import AsyncStorage from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';

import { APP_PREFIX, STARTED_KEY } from '@/db/keys';
import { UnreadableError } from '@/errors/unreadable-error';
import { isDatabaseCorrupt } from '@/utils/storage-errors';

type KeyedValue = [key: string, value: string];

/** A batch crosses to native code in one piece, so this bounds the memory that it takes. */
const BATCH_SIZE = 64;

function refuse(error: unknown): never {
	throw new UnreadableError(isDatabaseCorrupt(error) ? 'corrupt' : 'unavailable');
}

/** A value that the database has lost reads as empty, so that it costs no other. */
async function readBatch(keys: readonly string[]): Promise<(string | null)[]> {
	try {
		return (await AsyncStorage.multiGet(keys)).map(([, value]) => value);
	} catch (error) {
		if (!isDatabaseCorrupt(error)) refuse(error);
		return keys.length === 1 ? [''] : readValues(keys, 1);
	}
}

export async function readKeys(): Promise<string[]> {
	const keys = await AsyncStorage.getAllKeys().catch(refuse);
	return keys.filter((key) => key.startsWith(APP_PREFIX));
}

/** In the order of `keys`, with null for one that isn't stored. */
export async function readValues(
	keys: readonly string[],
	batchSize = BATCH_SIZE,
): Promise<(string | null)[]> {
	const values: (string | null)[] = [];
	for (const batch of chunk(keys, batchSize)) values.push(...(await readBatch(batch)));
	return values;
}

/**
 * Writes values under keys that may be new. Each batch also holds the short "started" value, which
 * makes iOS save its list of keys: after one failed save, it would skip that for a retried key.
 */
export async function writeNewValues(values: readonly KeyedValue[]): Promise<void> {
	for (const batch of values.length > 0 ? chunk(values, BATCH_SIZE) : [[]]) {
		await AsyncStorage.multiSet([...batch, [STARTED_KEY, 'yes']]);
	}
}
