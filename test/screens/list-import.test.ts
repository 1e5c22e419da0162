import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { zipSync } from 'fflate';

import { orderDrafts } from '@/rules/views/lists';

import { files } from '../support/device/files';
import { storage } from '../support/device/storage';
import { storedJournal } from '../support/journals';
import { launchWithFocus, phone } from '../support/phone';

const LIST = '- Rent\n  Due on Friday\n- [x] Permit\n- [-] Hall\n- Boiler\n';

const ticked = () => screen.queryAllByRole('checkbox', { checked: true });
const tick = (name) => phone.tap(screen.getByRole('checkbox', { name }));
const storedDrafts = async () =>
	orderDrafts((await storedJournal()).drafts).map(({ title, note }) => [title, note]);

async function bringIn(contents, button = 'Bring in a list') {
	files.toPick = contents;
	await phone.press(button);
	await phone.wait();
}

afterEach(() => jest.restoreAllMocks());

test('what is ticked goes to Drafts in its order, and nothing before that', async () => {
	await phone.launch('/settings');
	await phone.offline(() => bringIn(LIST));
	phone.sees('Marked as done');
	phone.sees('Marked as cancelled');
	expect(ticked()).toHaveLength(2);
	expect(files.cache.size).toBe(0);
	expect(await storedDrafts()).toEqual([]);

	await tick(/^Permit/);
	await tick(/^Boiler/);
	await phone.press('Add to Drafts');
	expect(screen.getByLabelText('Search drafts')).toBeOnTheScreen();
	phone.sees('2 drafts added');
	expect(await storedDrafts()).toEqual([
		['Rent', 'Due on Friday'],
		['Permit', ''],
	]);
	await phone.stores({ matters: [] });
});

test('what is already here starts unticked, and can still be ticked', async () => {
	await launchWithFocus({ title: 'Boiler' }, '/settings');
	await bringIn(LIST);
	phone.sees('Already a matter');
	await phone.press('Add to Drafts');

	await phone.follow('/settings');
	await bringIn(LIST);
	phone.sees('Already in Drafts');
	expect(screen.getByRole('button', { name: 'Add to Drafts' })).toBeDisabled();
	await phone.press('Select all');
	phone.sees('4 items are ticked.');
	await phone.press('Select none');
	expect(ticked()).toEqual([]);
});

test('an unclear table asks for its columns, which can be changed', async () => {
	await phone.launch('/settings');
	await bringIn('When,Trouble,Helper\nMonday,The tap drips,Sam\nMay,The lease ends,Agency\n');
	await phone.press('Continue', 'Change columns');
	await phone.tap(screen.getAllByRole('radio', { name: 'Trouble' })[0]);
	await phone.tap(screen.getAllByRole('radio', { name: 'Helper' })[1]);
	await phone.press('Continue', 'Add to Drafts');
	expect((await storedDrafts()).slice(-2)).toEqual([
		['The tap drips', 'Sam'],
		['The lease ends', 'Agency'],
	]);
});

test('it says how much was left out', async () => {
	await phone.launch('/settings');
	const notes = (...texts) => texts.map((content) => ({ id: content, content }));
	await bringIn(
		JSON.stringify({ activeNotes: notes('Rent', ''), trashedNotes: notes('Old', 'Older') }),
	);
	phone.sees('2 trashed items were left out. 1 empty item was left out.');
	expect(ticked()).toHaveLength(1);
});

test("it says how many files in a zip couldn't be read", async () => {
	await phone.launch('/settings');
	const note = Buffer.from(
		JSON.stringify({ title: 'Rent', textContent: 'Due', isTrashed: false }),
	);
	await bringIn(zipSync({ 'Keep/whole.json': note, 'Keep/cut.json': note.subarray(0, -3) }));
	phone.sees("1 file in the zip couldn't be read.");
	expect(ticked()).toHaveLength(1);
});

test.each([
	['a PDF', '%PDF-1.7\n', () => {}, /PDF/],
	['unreadable', LIST, () => (files.failing = 'read'), "Couldn't read that file."],
	[
		'too large',
		LIST,
		() => jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(200_000_001),
		/200 MB/,
	],
])('a file that is %s is refused, and its copy removed', async (_how, contents, spoil, message) => {
	await phone.launch('/settings');
	const { disk } = storage();
	spoil();
	await bringIn(contents);
	phone.sees(message);
	expect(storage().disk).toBe(disk);
	expect(files.cache.size).toBe(0);

	files.failing = null;
	await bringIn(LIST, 'Choose another file');
	expect(ticked()).toHaveLength(2);
});

test('a slow read shows progress, and cancelling it leaves nothing behind', async () => {
	await phone.launch('/settings');
	let finish;
	jest.spyOn(File.prototype, 'bytes').mockReturnValueOnce(
		new Promise((resolve) => (finish = resolve)),
	);
	await bringIn(LIST);
	phone.sees('Reading the list');
	await phone.press('Cancel');
	await phone.do(() => finish(Buffer.from(LIST)));
	phone.sees('Erase all data');
	expect(files.cache.size).toBe(0);
	expect(await storedDrafts()).toEqual([]);
});

test('a failed write says so and keeps the ticks, for another try', async () => {
	await phone.launch('/drafts');
	await bringIn(LIST);
	storage().injectFault('fail-on');
	await phone.press('Add to Drafts');
	phone.sees(/^Nothing was added/);

	storage().fault = null;
	await tick(/^Rent/);
	phone.sees('1 item is ticked.');
	await phone.press('Add to Drafts');
	expect(await storedDrafts()).toEqual([['Boiler', '']]);
});
