import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ROOT_KEY } from '@/db/keys';
import { pageKey } from '@/db/pages';
import { plainBackupText } from '@/rules/backup-file';
import { createRecoveryKey } from '@/services/recovery-key';

import { generateJournal } from '../../dev/journals/generate';
import { sampleJournal } from '../../dev/journals/sample';
import { files } from '../support/device/files';
import { storage, storedText } from '../support/device/storage';
import { storedJournal, storeJournal } from '../support/journals';
import { phone } from '../support/phone';

const journal = sampleJournal();
const PLAIN = plainBackupText({ exportedAt: '2027-03-18T20:00:00.000Z', journal });
const shownKey = () => screen.getByText(/^(\w{4} ){7}\w{4}$/).props.children.replace('\n', ' ');

/** Encryption runs off the main thread, in real time. */
async function answer(name) {
	await phone.answer(name);
	while (screen.queryByText(/^(Preparing|Checking|Restoring) (the|your)/)) await phone.wait();
}

async function pick(contents) {
	files.toPick = contents;
	await phone.press('Restore from backup');
}

async function firstBackup() {
	await phone.press('Back up');
	await answer('Save backup');
	const key = shownKey();
	await answer("I've kept it");
	await phone.type('Recovery key', key);
	await answer('Save backup');
	return key;
}

async function erase() {
	await phone.press('Erase all data');
	await answer('Continue');
	await phone.type('Type ERASE', 'ERASE');
	await answer('Erase');
}

describe('from Settings', () => {
	beforeEach(async () => {
		await storeJournal(journal);
		await phone.launch('/settings');
	});

	test('back up, erase and restore with the key brings everything back', async () => {
		const key = await firstBackup();
		expect(files.shared).toEqual([
			{
				name: 'setdown-backup-2027-04-03.json',
				mimeType: 'application/json',
				text: expect.not.stringContaining('landlord'),
			},
		]);
		expect(files.cache.size).toBe(Platform.OS === 'android' ? 1 : 0);

		await erase();
		expect(files.cache.size).toBe(0);
		expect(storedText()).not.toContain(key.replaceAll(' ', ''));

		await phone.press('Settings');
		await pick(files.shared[0].text);
		await phone.type('Recovery key', createRecoveryKey());
		await answer('Continue');
		phone.sees('This backup needs a different recovery key.');
		await phone.type('Recovery key', key.toLowerCase().replaceAll(' ', '-'));
		await answer('Continue');
		phone.sees('7 matters');
		await phone.stores({ matters: [] });

		await answer('Restore');
		expect(await storedJournal()).toEqual(journal);
		expect(files.cache.size).toBe(0);
		await phone.press('Show recovery key');
		expect(shownKey()).toBe(key);
	});

	test('no file leaves until the key is confirmed', async () => {
		await phone.press('Back up');
		await answer('Save backup');
		await answer("I've kept it");
		await phone.type('Recovery key', createRecoveryKey());
		await answer('Save backup');
		phone.sees(/a different key/);
		expect(files.shared).toEqual([]);
	});

	test('the same key serves later backups, unasked', async () => {
		await firstBackup();
		await phone.launch('/settings');
		expect(files.cache.size).toBe(0);
		await phone.press('Back up');
		await answer('Save backup');
		const [first, second] = files.shared.map(({ text }) => JSON.parse(text));
		expect(second.keyId).toBe(first.keyId);
		expect(second.data.slice(0, 16)).not.toBe(first.data.slice(0, 16));
	});

	test('an unencrypted backup is the documented JSON, and restoring it changes nothing', async () => {
		await phone.press('Back up');
		await phone.flip('Encrypt the file');
		await answer('Save unencrypted backup');
		expect(JSON.parse(files.shared[0].text)).toEqual({
			format: 'setdown-backup',
			version: 1,
			exportedAt: expect.stringMatching(/^2027-04-03T/),
			journal,
		});

		await pick(files.shared[0].text);
		phone.sees('Everything in it is already here.');
	});

	test.each(['write', 'share'])('a failure to %s is shown, and leaves no file', async (call) => {
		files.failing = call;
		await firstBackup();
		phone.sees(/^Couldn't make the file/);
		expect(files.cache.size).toBe(0);
	});

	test.each([
		['cut short', PLAIN.slice(0, 900), null, /cut short/],
		['unreadable', PLAIN, 'read', "Couldn't read that file."],
	])(
		'a file that is %s is refused, and its copy removed',
		async (_how, text, failing, message) => {
			const { disk } = storage();
			files.failing = failing;
			await pick(text);
			phone.sees(message);
			expect(storage().disk).toBe(disk);
			expect(files.cache.size).toBe(0);
		},
	);

	test('a readable copy has History only if asked, and no title in its name', async () => {
		await phone.press('Make a readable copy');
		await answer('Save copy');
		await phone.press('Back', /^Talk to/, 'Make a readable copy');
		await phone.flip('Include History');
		await answer('Save copy');

		const [whole, one] = files.shared;
		expect([whole.name, one.name]).toEqual([
			'setdown-journal-2027-04-03.md',
			'setdown-matter-2027-04-03.md',
		]);
		expect(whole.text).toMatch(/## The tax return[^]*### Passport runs out/);
		expect(whole.text).not.toContain('History');
		expect(one.text).toContain('- 6 March 2027 · Skipped · Long shift.');
		expect(one.text).toMatch(/## History[^]*Title changed from 'The damp'/);
		expect(one.text).not.toContain('tax return');
	});
});

describe('from the error screen', () => {
	let disk;

	beforeEach(async () => {
		storage().write([[ROOT_KEY, '{"recent":{"drafts":[{"title":"Still legible']]);
		({ disk } = storage());
		await phone.launch();
	});

	test('what is stored can be saved as a file', async () => {
		phone.sees(/^Part of what is stored is damaged/);
		await phone.press('Save what is stored');
		expect(files.shared[0].text).toContain('Still legible');
		expect(storage().disk).toBe(disk);
	});

	test('a backup replaces it only after the person confirms', async () => {
		await pick(PLAIN);
		phone.sees(/^Restoring replaces what can't be read/);
		expect(storage().disk).toBe(disk);
		await answer('Restore');
		phone.sees('Talk to the landlord about the damp');
		expect(await storedJournal()).toEqual(journal);
	});

	test('it can be erased after two confirmations', async () => {
		await erase();
		phone.sees('Nothing set down yet');
		expect(storedText()).not.toContain('Still legible');
	});
});

test('damaged History shows the error screen once, and then leaves the rest usable', async () => {
	const long = generateJournal({ seed: 1, days: 200, habit: 'one matter' });
	await storeJournal(long);
	storage().write([[pageKey(JSON.parse(storage().disk.get(ROOT_KEY)).volumes.at(-1)[1]), '[']]);
	await phone.launch();
	await phone.follow(`/matter?id=${long.focusMatterId}`);
	phone.sees("Couldn't open your journal");

	await phone.press('Try again');
	await phone.follow(`/matter?id=${long.focusMatterId}`);
	phone.sees('Part of what is stored is damaged.');
	phone.sees('Remove from Focus');
});
