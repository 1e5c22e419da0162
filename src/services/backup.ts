import { BackupError, UnmadeBackupError } from '@/errors/backup-error';
import {
	type Backup,
	contentsText,
	isTooLarge,
	parseBackup,
	type SealedBackup,
	sealedBackupText,
} from '@/rules/files/backup-file';
import { restorableContents } from '@/rules/files/backup-making';
import { isSealedWith, sealBackup, sealedFileSize, unsealBackup } from '@/services/backup-cipher';
import { openBackup } from '@/services/backup-opening';
import { readClock } from '@/services/clock';
import { isSoundKey } from '@/services/recovery-key';
import type { OutgoingFile, PickedFile } from '@/types/files';
import type { WholeJournal } from '@/types/journal';

async function fileText(plainText: string, recoveryKey: string | null): Promise<string> {
	const bytes = new TextEncoder().encode(plainText);
	if (isTooLarge(recoveryKey === null ? bytes.length : sealedFileSize(bytes.length)))
		throw new UnmadeBackupError('too-large');
	return recoveryKey === null
		? plainText
		: sealedBackupText(await sealBackup(bytes, recoveryKey));
}

/**
 * Encrypted under the recovery key, or plain where that is null. Throws an `UnmadeBackupError`
 * rather than make a file that couldn't be restored.
 */
export async function createBackupFile(
	journal: WholeJournal,
	recoveryKey: string | null,
): Promise<OutgoingFile> {
	if (recoveryKey !== null && !isSoundKey(recoveryKey))
		throw new UnmadeBackupError('key-damaged');

	const { at, localDate } = readClock();
	const plainText = contentsText(restorableContents({ exportedAt: at, journal }));
	return {
		name: `setdown-backup-${localDate}${recoveryKey === null ? '-unencrypted' : ''}.json`,
		mimeType: 'application/json',
		text: await fileText(plainText, recoveryKey),
	};
}

/** The backup in a file. It comes back sealed where it needs another key than this one. */
export async function readBackupFile(
	file: Omit<PickedFile, 'release'>,
	key: string | null,
): Promise<Backup | SealedBackup> {
	if (isTooLarge(file.size)) throw new BackupError('too-large');
	const parsed = parseBackup(await file.readBytes());
	if ('journal' in parsed) return openBackup(parsed);

	return key && (await isSealedWith(parsed, key)) ? unsealBackup(parsed, key) : parsed;
}
