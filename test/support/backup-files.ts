import { plainBackupText } from '@/rules/files/backup-file';
import { readBackupFile } from '@/services/backup';
import { unsealBackup } from '@/services/backup-cipher';
import { createRecoveryKey } from '@/services/recovery-key';
import { describeFailure } from '@/utils/describe-failure';

import { generateJournal } from '../../dev/journals/generate';

export const KEY = createRecoveryKey();

export const journal = generateJournal({ seed: 1, days: 60, language: 'chinese' });

/** As the store gives it when the matter in focus can't be read. */
export const damagedJournal = {
	...journal,
	matters: journal.matters.filter(({ id }) => id !== journal.focusMatterId),
};

/** The text of a plain backup, after `edit` has changed its JSON in place. */
export function editedFile(edit = () => {}, written = journal) {
	const file = JSON.parse(
		plainBackupText({ exportedAt: '2027-04-03T08:12:00.000Z', journal: written }),
	);
	edit(file);
	return JSON.stringify(file);
}

export async function read(contents, key = KEY) {
	const bytes = new Uint8Array(Buffer.from(contents));
	const found = await readBackupFile({ size: bytes.length, readBytes: async () => bytes }, null);
	return (found.journal ? found : await unsealBackup(found, key)).journal;
}

export const refused = (contents, fault) => expect(read(contents)).rejects.toMatchObject({ fault });

/** What the person is told about this file. */
export const messageFor = (contents) =>
	read(contents).then(() => 'It was accepted.', describeFailure);
