import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { BACKUP_KEYS, ROOT_KEY, SPARE_KEY } from '@/db/keys';
import { createBackupFile } from '@/services/backup';
import { createRecoveryKey } from '@/services/recovery-key';

import { generateJournal } from '../../dev/journals/generate';
import { sampleJournal } from '../../dev/journals/sample';
import { files } from '../support/device/files';
import { storage, storedText } from '../support/device/storage';
import { addMatter, idle, openStore, storedJournal, storeJournal } from '../support/journals';
import { phone } from '../support/phone';

const ERROR = "Couldn't open your journal";

const journal = sampleJournal();
const backupOf = async (contents, key = null) => (await createBackupFile(contents, key)).text;
const writeRoots = (text) => storage().write([ROOT_KEY, SPARE_KEY].map((key) => [key, text]));
const offers = () =>
	screen
		.queryAllByLabelText(/./)
		.map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

async function launchWithOneFailedRead(path) {
	jest.spyOn(AsyncStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
	await phone.launch(path);
	phone.sees(ERROR);
}

describe('after one read fails at launch', () => {
	test("Restore merges with the journal, using the device's own key", async () => {
		const key = createRecoveryKey();
		const store = await openStore();
		await addMatter(store, { title: 'Written since' });
		await idle(store);
		storage().write([[BACKUP_KEYS.recoveryKey, key]]);
		await launchWithOneFailedRead();

		await phone.pickBackup(await backupOf(journal, key));
		phone.sees('Nothing on this device is removed.');
		await phone.run('Restore');
		await phone.press('Done');
		await phone.tab('Matters');
		phone.sees('Written since');
		expect((await storedJournal()).matters).toHaveLength(journal.matters.length + 1);
	});

	test('a backup with nothing new leads back to the open journal', async () => {
		await storeJournal(journal);
		await launchWithOneFailedRead();
		await phone.pickBackup(await backupOf(journal));
		phone.sees('Everything in it is already here.');
		await phone.press('Done');
		phone.sees('Talk to the landlord about the damp');
	});

	test('"Try again" goes on to the link that opened the app', async () => {
		await storeJournal(journal);
		await launchWithOneFailedRead('/drafts');
		await phone.press('Try again');
		phone.sees('Passport runs out in June?');
	});
});

test('while storage keeps failing, Restore says so and writes nothing', async () => {
	await storeJournal(generateJournal({ seed: 1, days: 3 }));
	const { disk } = storage();
	storage().injectFault('fail-on');
	await phone.launch();
	await phone.pickBackup(await backupOf(journal));
	phone.sees("This device's storage couldn't be read just now.");
	phone.sees('Restore', 0);
	await phone.systemBack();
	phone.sees(ERROR);
	expect(storage().disk).toBe(disk);
});

test.each(['/', '/settings/restore'])(
	"a newer version's journal is offered no restore at %s",
	async (path) => {
		writeRoots('{"appState":{"schemaVersion":99}}');
		await phone.launch(path);
		phone.sees(/saved by a newer version/);
		const onAndroid = Platform.OS === 'android' ? ['Save to this phone'] : [];
		expect(offers()).toEqual(['Save what is stored', ...onAndroid, 'Erase all data']);
	},
);

test('with the root and its spare gone, what the pages hold can be opened', async () => {
	await storeJournal(generateJournal({ seed: 1, days: 300 }));
	storage().remove([ROOT_KEY, SPARE_KEY]);
	await phone.launch();
	phone.sees(/^Part of what was stored is missing/);
	await phone.press('Open what can be read');
	phone.sees(ERROR, 0);
	expect((await storedJournal()).entries.length).toBeGreaterThan(200);
});

describe('with the root and its spare damaged', () => {
	let disk;

	beforeEach(async () => {
		writeRoots('{"recent":{"drafts":[{"title":"Still legible');
		({ disk } = storage());
		await phone.launch();
	});

	test('what is stored can be saved as a file, and a failure to is shown', async () => {
		phone.sees(/^Part of what is stored is damaged/);
		files.failing = 'share';
		await phone.run('Save what is stored');
		phone.sees(/^Couldn't make the file/);

		files.failing = null;
		await phone.run('Save what is stored');
		expect(files.shared[0].text).toContain('Still legible');
		expect(storage().disk).toBe(disk);
	});

	test('a backup is restored only once the person agrees, and the damaged text is kept', async () => {
		await phone.pickBackup(await backupOf(journal));
		await phone.press('Cancel');
		phone.sees(ERROR);
		expect(storage().disk).toBe(disk);

		await phone.pickBackup(await backupOf(journal));
		phone.sees('Some damage will remain');
		await phone.run('Restore');
		await phone.press('Done');
		phone.sees('Talk to the landlord about the damp');
		expect(await storedJournal()).toEqual(journal);
		expect(storedText()).toContain('Still legible');
	});

	test('a backup with nothing new still leads out', async () => {
		await phone.pickBackup(await backupOf(EMPTY_JOURNAL));
		await phone.run('Restore');
		await phone.press('Done');
		phone.sees('Nothing set down yet');
	});

	test('it can be erased after two confirmations', async () => {
		await phone.erase();
		phone.sees('Nothing set down yet');
		expect(storedText()).not.toContain('Still legible');
	});
});
