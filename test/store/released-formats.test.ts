import { readFileSync } from 'node:fs';

import { readBackupFile } from '@/services/backup';
import { createJournalStore } from '@/services/create-journal-store';

import { storage } from '../support/device/storage';
import { storedJournal } from '../support/journals';

// Each format's first release wrote these files. Every later one must open them, so they are never rewritten.
describe.each([
	[1, []],
	[2, ['Typed, and not yet answered']],
])('format %i', (version, unsavedTexts) => {
	const fixture = (name) => readFileSync(`test/fixtures/version-${version}/${name}`);
	const { journal } = JSON.parse(fixture('backup-unencrypted.json'));
	const stored = JSON.parse(fixture('storage.json'));

	test('a stored journal opens whole', async () => {
		expect(Object.keys(stored).filter((key) => key.includes('/page/')).length).toBeGreaterThan(
			1,
		);
		storage().write(Object.entries(stored));
		expect(await storedJournal()).toEqual(journal);
		const { unsaved } = await createJournalStore().open();
		expect(unsaved.map(({ text }) => text)).toEqual(unsavedTexts);
	});

	test.each(['backup.json', 'backup-unencrypted.json'])('%s restores whole', async (name) => {
		const bytes = new Uint8Array(fixture(name));
		const file = { size: bytes.length, readBytes: async () => bytes };
		expect((await readBackupFile(file, stored['setdown/recovery-key'])).journal).toEqual(
			journal,
		);
	});
});
