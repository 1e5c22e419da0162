import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { BackupError } from '@/errors/backup-error';
import {
	type Backup,
	parseBackup,
	type SealedBackup,
	sealedBackupText,
} from '@/rules/files/backup-file';
import { openBackup } from '@/services/backup-opening';
import { toBase64 } from '@/services/sealed-text';
import { sha256 } from '@/utils/sha256';

const KEY_ID_LENGTH = 8;
const NONCE_AND_TAG_BYTES = 12 + 16;

/** A recovery key is random, unlike a password, so it needs hashing but no stretching. */
async function cipherKey(recoveryKey: string): Promise<AESEncryptionKey> {
	return AESEncryptionKey.import(await sha256(recoveryKey), 'hex');
}

async function keyIdOf(recoveryKey: string): Promise<string> {
	return (await sha256(`id:${recoveryKey}`)).slice(0, KEY_ID_LENGTH);
}

export async function isSealedWith(sealed: SealedBackup, recoveryKey: string): Promise<boolean> {
	return sealed.keyId === (await keyIdOf(recoveryKey));
}

/** Known beforehand, so that a phone isn't asked to encrypt a file that is then thrown away. */
export function sealedFileSize(plainBytes: number): number {
	const base64Length = 4 * Math.ceil((plainBytes + NONCE_AND_TAG_BYTES) / 3);
	return sealedBackupText({ keyId: '', data: '' }).length + KEY_ID_LENGTH + base64Length;
}

export async function sealBackup(plain: Uint8Array, recoveryKey: string): Promise<SealedBackup> {
	const sealed = await aesEncryptAsync(plain, await cipherKey(recoveryKey));
	return { keyId: await keyIdOf(recoveryKey), data: await toBase64(sealed) };
}

/** The key's id only explains a failure, so damage to the id alone shuts nobody out. */
async function decrypt(sealed: SealedBackup, recoveryKey: string): Promise<Uint8Array> {
	const key = await cipherKey(recoveryKey);
	try {
		return await aesDecryptAsync(AESSealedData.fromCombined(sealed.data), key);
	} catch {
		throw new BackupError((await isSealedWith(sealed, recoveryKey)) ? 'altered' : 'other-key');
	}
}

export async function unsealBackup(sealed: SealedBackup, recoveryKey: string): Promise<Backup> {
	const inner = parseBackup(await decrypt(sealed, recoveryKey));
	if (!('journal' in inner)) throw new BackupError('altered');
	return openBackup(inner);
}
