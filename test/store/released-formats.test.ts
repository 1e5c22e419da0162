import { readFileSync } from 'node:fs';

import { readBackupFile } from '@/services/backup';

import { storage } from '../support/device/storage';
import { storedJournal } from '../support/journals';

// Version 1.0.0 wrote these files. Every later version must open them, so they are never rewritten.
const fixture = (name) => readFileSync(`test/fixtures/version-1/${name}`);
const { journal } = JSON.parse(fixture('backup-unencrypted.json'));
const stored = JSON.parse(fixture('storage.json'));

test('a stored version 1 journal opens whole', async () => {
	expect(Object.keys(stored).filter((key) => key.includes('/page/')).length).toBeGreaterThan(1);
	storage().write(Object.entries(stored));
	expect(await storedJournal()).toEqual(journal);
});

test.each(['backup.json', 'backup-unencrypted.json'])(
	'a version 1 %s restores whole',
	async (name) => {
		const bytes = new Uint8Array(fixture(name));
		const file = { size: bytes.length, readBytes: async () => bytes };
		expect((await readBackupFile(file, stored['setdown/recovery-key'])).journal).toEqual(
			journal,
		);
	},
);
