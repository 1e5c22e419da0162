import AsyncStorage from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';

import { APP_PREFIX, STARTED_KEY } from '@/db/keys';
import { UnreadableError } from '@/errors/unreadable-error';

type KeyedValue = [key: string, value: string];

/** A batch crosses to native code in one piece, so this bounds the memory that it takes. */
const BATCH_SIZE = 64;

function refuseAsUnavailable(): never {
	throw new UnreadableError('unavailable');
}

export async function readKeys(): Promise<string[]> {
	const keys = await AsyncStorage.getAllKeys().catch(refuseAsUnavailable);
	return keys.filter((key) => key.startsWith(APP_PREFIX));
}

/** In the order of `keys`, with null for one that isn't stored. */
export async function readValues(keys: readonly string[]): Promise<(string | null)[]> {
	const values: (string | null)[] = [];
	for (const batch of chunk(keys, BATCH_SIZE)) {
		const pairs = await AsyncStorage.multiGet(batch).catch(refuseAsUnavailable);
		values.push(...pairs.map(([, value]) => value));
	}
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
