import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { ROOT_KEY } from '@/db/keys';
import { pageKey } from '@/db/pages';
import { createBackupFile } from '@/services/backup';
import * as cipher from '@/services/backup-cipher';
import { createRecoveryKey } from '@/services/recovery-key';

import { generateJournal } from '../../dev/journals/generate';
import { sampleJournal } from '../../dev/journals/sample';
import { divergedJournal } from '../../dev/journals/two-devices';
import { files } from '../support/device/files';
import { storage } from '../support/device/storage';
import { storedJournal, storeJournal } from '../support/journals';
import { phone } from '../support/phone';

const journal = sampleJournal();
const backupOf = async (contents, key = null) => (await createBackupFile(contents, key)).text;

async function launchWith(contents) {
	await storeJournal(contents);
	await phone.launch('/settings');
}

/** Keeps the next call's result back, until the function that this returns is called. */
function holdUp(owner, method) {
	const original = owner[method];
	let result, letGo;
	const spy = jest.spyOn(owner, method).mockImplementationOnce(function (...args) {
		result = original.apply(this, args);
		return new Promise((resolve) => (letGo = resolve));
	});
	return async () => {
		spy.mockRestore();
		letGo(await result);
		await phone.wait();
	};
}

test('a link to the page offers to choose a file, and so does the page after no choice', async () => {
	await phone.launch('/settings/restore');
	await phone.run('Choose a file');
	files.toPick = await backupOf(journal);
	await phone.run('Choose a file');
	phone.sees('Nothing on this device is removed.');
	await phone.run('Restore');
	await phone.press('Done');
	phone.sees('Talk to the landlord about the damp');
});

test('no page opens if no file is picked', async () => {
	await launchWith(journal);
	await phone.pickBackup(null);
	phone.sees('Erase all data');
});

test.each([
	['cut short', (text) => text.slice(0, 900), null, /cut short/],
	['a photo', () => [0xff, 0xd8, 0xff, 0xe0], null, /is not a Setdown backup/],
	['unreadable', (text) => text, 'read', "Couldn't read that file."],
])('a file that is %s is refused, and its copy removed', async (_how, spoil, failing, message) => {
	await launchWith(EMPTY_JOURNAL);
	const { disk } = storage();
	const text = await backupOf(journal);
	files.failing = failing;
	await phone.pickBackup(spoil(text));
	phone.sees(message);
	expect(storage().disk).toBe(disk);
	expect(files.cache.size).toBe(0);
	expect(screen.container.queryAll((node) => node.type === 'Modal')).toEqual([]);

	Object.assign(files, { failing: null, toPick: text });
	await phone.run('Choose another file');
	phone.sees('7 matters');
});

test('a typed key is kept when the file holds nothing new, and opens the next file unasked', async () => {
	const key = createRecoveryKey();
	await launchWith(journal);
	await phone.pickBackup(await backupOf(journal, key));
	await phone.type('Recovery key', key);
	await phone.run('Continue');
	phone.sees('Everything in it is already here.');

	await phone.launch('/settings');
	await phone.pickBackup(await backupOf(journal, key));
	await phone.press('Done', 'Show recovery key');
	expect(phone.shownKey()).toBe(key);
});

describe('leaving', () => {
	beforeEach(() => launchWith(EMPTY_JOURNAL));

	test('while a file is read releases its copy, and nothing appears afterwards', async () => {
		const finish = holdUp(File.prototype, 'bytes');
		files.toPick = await backupOf(journal);
		await phone.press('Restore from backup');
		await phone.wait();
		phone.sees('Checking the file');
		await phone.press('Cancel');
		expect(files.cache.size).toBe(0);

		await phone.follow('/settings/restore');
		await finish();
		phone.sees('Choose a file');
		phone.sees('7 matters', 0);
	});

	test.each([
		['room', Infinity, 'Your backup is restored', 7],
		['no room', 0, /short of room/, 0],
	])(
		'after agreeing, with %s, says how the restore ended',
		async (_room, capacity, toast, matters) => {
			await phone.pickBackup(await backupOf(journal));
			storage().capacity = capacity;
			await fireEvent.press(screen.getByRole('button', { name: 'Restore' }));
			await phone.systemBack();
			phone.sees('Erase all data');
			phone.sees(toast);
			expect((await storedJournal()).matters).toHaveLength(matters);
		},
	);

	test('while a key is tried stores nothing', async () => {
		const key = createRecoveryKey();
		await phone.pickBackup(await backupOf(journal, key));
		const { disk } = storage();
		const finish = holdUp(cipher, 'unsealBackup');
		await phone.type('Recovery key', key);
		await phone.press('Continue');
		await phone.systemBack();
		await finish();
		expect(storage().disk).toBe(disk);
		phone.sees('Erase all data');
	});
});

test('a restore that finds no room says so, changes nothing, and can be tried again', async () => {
	await launchWith(journal);
	await phone.pickBackup(await backupOf(generateJournal({ seed: 1, days: 600 })));
	storage().fill();
	await phone.run('Restore');
	phone.sees(/may be short of room/);
	expect(await storedJournal()).toEqual(journal);

	storage().capacity = Infinity;
	await phone.run('Try again');
	phone.sees('Your backup is restored');
});

describe('the preview', () => {
	test('says what leaves a list, and then claims only that no wording is lost', async () => {
		await launchWith(divergedJournal('this', 1));
		await phone.pickBackup(await backupOf(divergedJournal('other', 1)));
		phone.sees('1 draft that became a matter');
		phone.sees('1 day that was undone');
		phone.sees('The noise the boiler makes');
		phone.sees(/^No wording is lost/);
		phone.sees('Nothing on this device is removed.', 0);

		await phone.run('Restore');
		await phone.stores({ entries: [], drafts: [{}, {}], matters: [{}, {}] });
	});

	test('names hundreds of reworded drafts a few at a time', async () => {
		await launchWith(divergedJournal('this', 300));
		await phone.pickBackup(await backupOf(divergedJournal('other', 300)));
		phone.sees(/^These 300 drafts are worded differently/);
		const before = screen.getAllByText(/^Worry \d+$/).length;
		expect(before).toBeLessThanOrEqual(5);
		await phone.press('Show 50 more');
		phone.sees(/^Worry \d+$/, before + 50);
	});

	test('says whether damage is mended or remains', async () => {
		const long = generateJournal({ seed: 1, days: 300 });
		await storeJournal(long);
		storage().remove([pageKey(JSON.parse(storage().disk.get(ROOT_KEY)).volumes[0][0])]);
		await phone.launch('/settings');

		await phone.pickBackup(await backupOf(journal));
		phone.sees('Some damage will remain');
		await phone.press('Cancel');
		await phone.pickBackup(await backupOf(long));
		phone.sees("It mends what can't be read");
	});
});
