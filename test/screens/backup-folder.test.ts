import { Platform } from 'react-native';

import { ROOT_KEY, SPARE_KEY } from '@/db/keys';

import { sampleJournal } from '../../dev/journals/sample';
import { files } from '../support/device/files';
import { storage } from '../support/device/storage';
import { storedJournal, storeJournal } from '../support/journals';
import { phone } from '../support/phone';

const SAVE = 'Save to this phone';
const SAVED = 'Saved in the folder that you chose.';
const FAILED = /^Couldn't save the file there/;

const journal = sampleJournal();
const saved = () => [...files.folder.values()].map(String);

async function savePlainBackup() {
	await phone.press('Back up');
	await phone.flip('Encrypt the file');
	await phone.run(SAVE);
}

beforeEach(async () => {
	await storeJournal(journal);
	await phone.launch('/settings');
});

test("a folder is offered only on Android, since iOS's share sheet has Save to Files", async () => {
	await phone.press('Back up');
	phone.sees(SAVE, Platform.OS === 'android' ? 1 : 0);
});

if (Platform.OS === 'android') {
	test('a first backup is saved with no other app and no network, and restores', () =>
		phone.offline(async () => {
			files.failing = 'share';
			await phone.press('Back up', SAVE);
			const key = phone.shownKey();
			await phone.press("I've kept it");
			await phone.type('Recovery key', key);
			await phone.run(SAVE);
			phone.sees('It is in the folder that you chose.');
			expect(saved()).toEqual([expect.not.stringContaining('landlord')]);
			expect(files.cache.size).toBe(0);

			await phone.press('Done');
			phone.sees('Last made on 3 Apr.');
			await phone.erase();
			await phone.press('Settings');
			await phone.pickBackup(saved()[0]);
			await phone.type('Recovery key', key);
			await phone.run('Continue');
			await phone.run('Restore');
			expect(await storedJournal()).toEqual(journal);
		}));

	test.each([
		['choosing no folder is no failure', { picksFolder: false }, 0],
		['a picker that fails is a failure', { failing: 'pick' }, 1],
		['a write that stops half way is a failure', { failing: 'write' }, 1],
	])('%s, and leaves no file or date', async (_what, setup, failures) => {
		Object.assign(files, setup);
		await savePlainBackup();
		phone.sees(FAILED, failures);
		phone.sees('Your backup is made', 0);
		expect(saved()).toEqual([]);
		await phone.press('Back');
		phone.sees(/^Last made/, 0);
	});

	test.each([
		['numbers a taken name', true, ['Earlier', expect.stringContaining('landlord')]],
		['hands back the file that has the name', false, ['Earlier']],
	])('an earlier file is kept in a folder that %s', async (_how, numbersNames, expected) => {
		await savePlainBackup();
		await phone.press('Done');
		const [taken] = files.folder.keys();
		files.folder.set(taken, Buffer.from('Earlier'));
		files.numbersNames = numbersNames;
		await savePlainBackup();
		expect(saved()).toEqual(expected);
		phone.sees(FAILED, numbersNames ? 0 : 1);
	});

	test.each(['Save as PDF', 'Save as Markdown'])(
		'%s saves a copy, and the page says so until the next try',
		async (save) => {
			await phone.press('Make a readable copy');
			await phone.flip(SAVE);
			await phone.run(save);
			phone.sees(SAVED);
			files.picksFolder = false;
			await phone.run(save);
			expect(files.cache.size).toBe(0);
			phone.sees(SAVED, 0);
			expect(saved()).toEqual([expect.stringContaining('The tax return')]);
		},
	);

	test("what is stored is saved where the journal won't open", async () => {
		storage().write([ROOT_KEY, SPARE_KEY].map((key) => [key, '{"title":"Still legible']));
		await phone.launch();
		await phone.run(SAVE);
		phone.sees(SAVED);
		expect(saved()).toEqual([expect.stringContaining('Still legible')]);
	});
}
