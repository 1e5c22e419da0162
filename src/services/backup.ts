import { LARGEST_BACKUP_MB } from '@/constants/limits';
import { BackupError } from '@/errors/backup-error';
import {
	type Backup,
	parseBackup,
	plainBackupText,
	type SealedBackup,
	sealedBackupText,
} from '@/rules/backup-file';
import { isSealedWith, sealBackup, unsealBackup } from '@/services/backup-cipher';
import { readClock } from '@/services/clock';
import type { OutgoingFile, PickedFile } from '@/types/files';
import type { WholeJournal } from '@/types/journal';

/** Encrypted under the recovery key, or plain where that is null. */
export async function createBackupFile(
	journal: WholeJournal,
	recoveryKey: string | null,
): Promise<OutgoingFile> {
	const { at, localDate } = readClock();
	const backup = { exportedAt: at, journal };
	return {
		name: `setdown-backup-${localDate}${recoveryKey === null ? '-unencrypted' : ''}.json`,
		mimeType: 'application/json',
		text:
			recoveryKey === null
				? plainBackupText(backup)
				: sealedBackupText(await sealBackup(backup, recoveryKey)),
	};
}

/** The backup in a file. It comes back sealed where it needs another key than this one. */
export async function readBackupFile(
	file: Omit<PickedFile, 'release'>,
	key: string | null,
): Promise<Backup | SealedBackup> {
	if (file.size > LARGEST_BACKUP_MB * 1_000_000) throw new BackupError('too-large');
	const parsed = parseBackup(await file.readBytes());
	if ('journal' in parsed) return parsed;

	return key && (await isSealedWith(parsed, key)) ? unsealBackup(parsed, key) : parsed;
}
