import { upgrade } from '@/db/migrations';
import { BackupError } from '@/errors/backup-error';
import { checkContents } from '@/rules/files/backup-contents';
import type { Backup, UncheckedBackup } from '@/rules/files/backup-file';

/** Waiting rows pass through the migrations as a journal with no matters. */
function upgraded({ version, exportedAt, journal, waiting }: UncheckedBackup): unknown {
	try {
		return {
			exportedAt,
			journal: upgrade(journal, version),
			waiting: upgrade({ ...waiting, drafts: [], matters: [], focusMatterId: null }, version),
		};
	} catch {
		// A migration is given rows that nothing has checked yet.
		throw new BackupError('malformed', { part: 'journal' });
	}
}

/** Brings a plain backup up to this format and checks it, or throws a `BackupError`. */
export function openBackup(unchecked: UncheckedBackup): Backup {
	const checked = checkContents(upgraded(unchecked));
	if ('fault' in checked) throw new BackupError(checked.fault, checked.place);

	const { exportedAt, journal, waiting } = checked;
	return {
		exportedAt,
		journal: {
			...journal,
			entries: journal.entries.concat(waiting.entries),
			events: journal.events.concat(waiting.events),
		},
	};
}
