import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Uniwind } from 'uniwind';

import { BACKUP_KEYS, ROOT_KEY, SPARE_KEY } from '@/db/keys';
import { plainBackupText } from '@/rules/files/backup-file';
import { createRecoveryKey } from '@/services/recovery-key';

import { files } from '../support/device/files';
import { device } from '../support/device/lock';
import { storage, storedText } from '../support/device/storage';
import { storedJournal } from '../support/journals';
import { launchWithFocus, phone } from '../support/phone';

beforeEach(() => launchWithFocus({ title: 'Rent' }, '/settings'));

test('says where the data lives, and that removing the app removes it', () => {
	phone.sees(/stored only on this device\. It is never synced or collected/);
	phone.sees(/removing the app removes it/);
});

test('the appearance is applied and kept', async () => {
	const setTheme = jest.spyOn(Uniwind, 'setTheme');
	await phone.tap(screen.getByRole('radio', { name: 'Dark' }));
	await phone.launch('/settings');
	expect(setTheme.mock.calls).toEqual([['dark'], ['dark']]);
	expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the app is hidden in the switcher until that is turned off', async () => {
	expect(device).toMatchObject({
		isHiddenInSwitcher: true,
		areScreenshotsBlocked: Platform.OS === 'android',
	});
	phone.sees('On Android this also blocks screenshots.');
	await phone.flip('Hide in the app switcher');
	await phone.launch();
	expect(device).toMatchObject({ isHiddenInSwitcher: false, areScreenshotsBlocked: false });
});

describe('erasing', () => {
	beforeEach(async () => {
		await phone.press('Erase all data');
		await phone.answer('Continue');
	});

	test.each(['', 'erase', 'ERASE IT'])('%j does not confirm it', async (typed) => {
		await phone.type('Type ERASE', typed);
		await phone.answer('Erase');
		await phone.stores({ matters: [{ title: 'Rent' }] });
	});

	test("Android's back closes the dialog", async () => {
		await fireEvent(screen.getByLabelText("This can't be undone"), 'requestClose');
		phone.sees("This can't be undone", 0);
	});

	test('says so if the clean-up fails', async () => {
		files.cache.set('file:///cache/outgoing/copy.md', Buffer.from('Rent'));
		files.failing = 'delete';
		await phone.type('Type ERASE', 'ERASE');
		await phone.answer('Erase');
		phone.sees(/couldn't be cleared from storage/);
		phone.sees('Nothing set down yet');

		files.failing = null;
		await phone.launch();
		expect(files.cache.size).toBe(0);
	});
});

test('erasing says nothing of a key where there is none', async () => {
	await phone.press('Erase all data');
	phone.sees(/recovery key/, 0);
});

test.each([
	['Settings', []],
	['the error screen', [ROOT_KEY, SPARE_KEY]],
])('erasing from %s warns about the key, and shows it first', async (_where, brokenKeys) => {
	const key = createRecoveryKey();
	storage().write([[BACKUP_KEYS.recoveryKey, key], ...brokenKeys.map((name) => [name, '{'])]);
	await phone.launch('/settings');
	await phone.press('Erase all data');
	phone.sees(/encrypted backups can't be opened without it/);
	await phone.answer('Show recovery key');
	expect(phone.shownKey()).toBe(key);

	await phone.answer('Continue');
	await phone.type('Type ERASE', 'ERASE');
	await phone.answer('Erase');
	phone.sees('Nothing set down yet');
	expect(storedText()).not.toContain(key);
});

test("erasing clears searches and today's unsaved note", async () => {
	const journal = await storedJournal();
	await phone.press('Back');
	await phone.type('Note for today', 'Unsaved words');
	await phone.tab('Matters');
	await phone.type('Search matters', 'Private');
	await phone.press('Settings');
	await phone.erase();

	await phone.tab('Matters');
	phone.holds('Search matters', '');
	await phone.press('Settings');
	await phone.pickBackup(plainBackupText({ exportedAt: new Date().toISOString(), journal }));
	await phone.run('Restore');
	await phone.press('Done', 'Back');
	await phone.tab('Focus');
	phone.holds('Note for today', '');
});
