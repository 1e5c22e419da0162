import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BACKUP_KEYS, ROOT_KEY } from '@/db/keys';
import { pageKey } from '@/db/pages';
import { readBackupFile } from '@/services/backup';
import { createRecoveryKey } from '@/services/recovery-key';

import { generateJournal } from '../../dev/journals/generate';
import { sampleJournal } from '../../dev/journals/sample';
import { files } from '../support/device/files';
import { storage, storedText } from '../support/device/storage';
import { storedJournal, storeJournal } from '../support/journals';
import { phone } from '../support/phone';

const journal = sampleJournal();

async function confirmNewKey(verb = 'Save backup') {
	const key = phone.shownKey();
	await phone.press("I've kept it");
	await phone.type('Recovery key', key);
	await phone.run(verb);
	return key;
}

async function firstBackup() {
	await phone.press('Back up', 'Save backup');
	return confirmNewKey();
}

async function lastSharedJournal(key) {
	const bytes = new TextEncoder().encode(files.shared.at(-1).text);
	return (await readBackupFile({ size: bytes.length, readBytes: async () => bytes }, key))
		.journal;
}

beforeEach(async () => {
	await storeJournal(journal);
	await phone.launch('/settings');
});

test('back up, erase and restore with the key brings everything back', async () => {
	const key = await firstBackup();
	expect(files.shared).toEqual([
		{
			name: 'setdown-backup-2027-04-03.json',
			mimeType: Platform.select({ android: 'application/json' }),
			text: expect.not.stringContaining('landlord'),
		},
	]);
	expect(files.cache.size).toBe(1);

	await phone.press('Done');
	await phone.erase();
	expect(files.cache.size).toBe(0);
	expect(storedText()).not.toContain(key);

	await phone.press('Settings');
	phone.sees(/^Last made/, 0);
	await phone.pickBackup(files.shared[0].text);
	await phone.type('Recovery key', createRecoveryKey());
	await phone.run('Continue');
	phone.sees('This backup needs a different recovery key.');
	await phone.type('Recovery key', key.toLowerCase().replace(/.{4}/g, '$&-'));
	await phone.run('Continue');
	phone.sees('7 matters');
	await phone.stores({ matters: [] });

	await phone.run('Restore');
	phone.sees('Your backup is restored');
	expect(await storedJournal()).toEqual(journal);
	expect(files.cache.size).toBe(0);
	await phone.press('Done', 'Show recovery key');
	expect(phone.shownKey()).toBe(key);
});

test('a finished backup says so, and its row keeps the date', async () => {
	await firstBackup();
	phone.sees('Your backup is made');
	phone.sees('It holds all that can be read', 0);
	await phone.press('Done');
	phone.sees('Last made on 3 Apr.');

	jest.setSystemTime(new Date('2029-01-01T12:00:00Z'));
	await phone.launch('/settings');
	phone.sees('Last made on 3 Apr 2027.');
});

test('no Modal lies under the share sheet', async () => {
	await phone.press('Back up', 'Save backup', "I've kept it");
	expect(screen.container.queryAll((node) => node.type === 'Modal')).toEqual([]);
});

test('no file leaves until the key is confirmed', async () => {
	await phone.press('Back up', 'Save backup', "I've kept it");
	await phone.type('Recovery key', createRecoveryKey());
	await phone.run('Save backup');
	phone.sees(/a different key/);
	expect(files.shared).toEqual([]);
});

test('a new key stays the same until it is confirmed', async () => {
	await phone.press('Back up', 'Save backup');
	const key = phone.shownKey();
	await phone.press("I've kept it", 'Back');
	expect(phone.shownKey()).toBe(key);

	await phone.systemBack();
	phone.sees('Show recovery key', 0);
	await phone.launch('/settings');
	expect(await firstBackup()).toBe(key);
});

test('the same key serves later backups, unasked', async () => {
	await firstBackup();
	await phone.launch('/settings/backup');
	expect(files.cache.size).toBe(0);
	await phone.run('Save backup');
	const [first, second] = files.shared.map(({ text }) => JSON.parse(text));
	expect(second.keyId).toBe(first.keyId);
	expect(second.data.slice(0, 16)).not.toBe(first.data.slice(0, 16));
});

test('a full device still makes its first encrypted backup', async () => {
	storage().fill();
	await phone.press('Back up', 'Save backup');
	const key = phone.shownKey();
	await phone.systemBack();
	expect(await firstBackup()).toBe(key);
	phone.sees("This device couldn't store your key");
	expect(await lastSharedJournal(key)).toEqual(journal);
});

test('an unencrypted backup is the documented JSON, and restoring it changes nothing', async () => {
	await phone.press('Back up');
	await phone.flip('Encrypt the file');
	await phone.run('Save unencrypted backup');
	expect(JSON.parse(files.shared[0].text)).toMatchObject({
		format: 'setdown-backup',
		version: 2,
		exportedAt: expect.stringMatching(/^2027-04-03T/),
		journal,
	});

	await phone.press('Done');
	await phone.pickBackup(files.shared[0].text);
	phone.sees('Everything in it is already here.');
	phone.sees('Restore', 0);
});

test.each(['write', 'share'])(
	'a failure to %s is shown, and leaves no file or date',
	async (call) => {
		files.failing = call;
		await firstBackup();
		phone.sees(/^Couldn't make the file/);
		expect(files.cache.size).toBe(0);
		await phone.press('Back');
		phone.sees(/^Last made/, 0);
	},
);

test('with a History page cut short, a backup holds all that can be read, and says so', async () => {
	await storeJournal(generateJournal({ seed: 1, days: 200, habit: 'one matter' }));
	const { volumes } = JSON.parse(storage().disk.get(ROOT_KEY));
	storage().write([[pageKey(volumes.at(-1)[1]), '[']]);
	await phone.launch('/settings');
	const key = await firstBackup();
	phone.sees('It holds all that can be read');
	expect((await lastSharedJournal(key)).entries).toHaveLength(200 + journal.entries.length);
});

describe('where the stored key is damaged', () => {
	let kept;

	beforeEach(async () => {
		kept = createRecoveryKey();
		storage().write([[BACKUP_KEYS.recoveryKey, (kept[0] === 'Q' ? 'P' : 'Q') + kept.slice(1)]]);
		await phone.launch('/settings');
	});

	test('it is never shown, and a new one can take its place', async () => {
		await phone.press('Show recovery key');
		phone.sees('The stored key is damaged');
		expect(phone.shownKey).toThrow();
		await phone.press('Make a new key');
		const key = await confirmNewKey('Continue');
		await phone.launch('/settings/recovery-key');
		expect(phone.shownKey()).toBe(key);
	});

	test('no backup is sealed with it, and the kept one can be typed', async () => {
		await phone.press('Back up', 'Save backup');
		phone.sees('The stored key is damaged');
		expect(files.shared).toEqual([]);
		await phone.press('Type the key I kept');
		await phone.type('Recovery key', kept);
		await phone.run('Save backup');
		expect(await lastSharedJournal(kept)).toEqual(journal);
		expect(storedText()).toContain(kept);
	});
});
