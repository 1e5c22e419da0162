import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { BackupError } from '@/errors/backup-error';
import { type Backup, parseBackup, plainBackupText, type SealedBackup } from '@/rules/backup-file';
import { toBase64 } from '@/services/sealed-text';
import { sha256 } from '@/utils/sha256';

const KEY_ID_LENGTH = 8;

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

export async function sealBackup(backup: Backup, recoveryKey: string): Promise<SealedBackup> {
	const bytes = new TextEncoder().encode(plainBackupText(backup));
	const sealed = await aesEncryptAsync(bytes, await cipherKey(recoveryKey));
	return { keyId: await keyIdOf(recoveryKey), data: await toBase64(sealed) };
}

async function decrypt({ data }: SealedBackup, key: AESEncryptionKey): Promise<Uint8Array> {
	try {
		return await aesDecryptAsync(AESSealedData.fromCombined(data), key);
	} catch {
		throw new BackupError('altered');
	}
}

export async function unsealBackup(sealed: SealedBackup, recoveryKey: string): Promise<Backup> {
	if (!(await isSealedWith(sealed, recoveryKey))) throw new BackupError('other-key');
	const inner = parseBackup(await decrypt(sealed, await cipherKey(recoveryKey)));
	if (!('journal' in inner)) throw new BackupError('altered');
	return inner;
}
