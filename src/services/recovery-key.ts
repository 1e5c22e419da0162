import { bech32m } from '@scure/base';
import { getRandomValues } from 'expo-crypto';

import { BackupError } from '@/errors/backup-error';

/** Bech32m's checksum covers this name, which is left off what a person sees. */
const PREFIX = 'setdown';
const KEY_BYTES = 16;
const KEY_LENGTH = 32;

/** 128 random bits and a checksum that catches any slip of up to four characters. */
export function createRecoveryKey(): string {
	const bytes = getRandomValues(new Uint8Array(KEY_BYTES));
	return bech32m.encode(PREFIX, bech32m.toWords(bytes)).slice(-KEY_LENGTH).toUpperCase();
}

export function groupRecoveryKey(key: string): string {
	return key.replace(/.{4}(?!$)/g, '$& ');
}

/** Whether this is a key exactly as it was made. In small letters it would seal differently. */
export function isSoundKey(key: string): boolean {
	return (
		key.length === KEY_LENGTH &&
		/^[A-Z0-9]+$/.test(key) &&
		Boolean(bech32m.decodeUnsafe(`${PREFIX}1${key.toLowerCase()}`))
	);
}

/** The key that a person meant. O and B are not in its alphabet, so they can only be 0 and 8. */
export function parseRecoveryKey(typed: string): string {
	const key = typed
		.normalize('NFKC')
		.toUpperCase()
		.replace(/[\s\u00ad\u200b-\u2015\u2212-]/g, '')
		.replaceAll('O', '0')
		.replaceAll('B', '8');
	if (key.length !== KEY_LENGTH) throw new BackupError('key-length');
	if (!isSoundKey(key)) throw new BackupError('key-slip');
	return key;
}
