import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { readPreferences } from '@/db/preferences';
import { createBackupFile } from '@/services/backup';
import { createRecoveryKey } from '@/services/recovery-key';

import { generateJournal } from '../../dev/journals/generate';
import { installStorage, storage, storedText } from '../support/device/storage';
import { storedJournal, storeJournal } from '../support/journals';
import { phone } from '../support/phone';
import { rowsPageWith } from '../support/stored-values';

const journal = generateJournal({ seed: 1, days: 300 });

beforeEach(async () => {
	installStorage('android');
	await storeJournal(journal);
});

describe("when Android's whole database is corrupt", () => {
	beforeEach(async () => {
		storage().corruption = { isWhole: true };
		await phone.launch();
		phone.sees(/^This device's database is corrupt/);
	});

	test('a backup takes its place, but only once the person agrees', async () => {
		const { disk } = storage();
		const key = createRecoveryKey();
		await phone.pickBackup((await createBackupFile(journal, key)).text);
		await phone.type('Recovery key', key);
		await phone.run('Continue');
		phone.sees("It replaces what can't be read");
		phone.sees(/Nothing on this device is removed|No wording is lost/, 0);
		expect(storage().disk).toBe(disk);

		await phone.run('Restore');
		phone.sees('Your backup is restored');
		expect(await storedJournal()).toEqual(journal);
		expect(storedText()).toContain(key);
	});

	test('erasing starts afresh, and the lock is not lost with the database', async () => {
		await phone.erase();
		phone.sees('Nothing set down yet');
		expect(await storedJournal()).toEqual(EMPTY_JOURNAL);
		expect(await readPreferences()).toMatchObject({ isLockOn: true });
	});
});

test('when one row is corrupt the rest opens, a refused write names the way out, and it works', async () => {
	storage().corruption = { key: rowsPageWith(journal.entries[0].id) };
	await phone.launch();
	phone.sees("Part of your journal can't be read");
	await phone.press('I took a step');
	phone.sees(/Back up, then erase all data and restore/);

	await phone.press('Settings');
	await phone.erase();
	expect(await storedJournal()).toEqual(EMPTY_JOURNAL);
});

test('storage that merely fails is never cleared', async () => {
	await phone.launch('/settings');
	const clear = jest.spyOn(storage(), 'clear');
	storage().injectFault('fail-on');
	await phone.erase();
	phone.sees('Nothing was erased.');
	expect(clear).not.toHaveBeenCalled();
});
