import { hide as hideSplash } from 'expo-splash-screen';
import { AccessibilityInfo } from 'react-native';

import * as history from '@/rules/views/history';

import { addMatter, draftOf } from '../support/journals';
import { createMemoryStore } from '../support/memory-store';
import { phone } from '../support/phone';

let mockStore;
jest.mock('@/services/create-journal-store', () => ({ createJournalStore: () => mockStore }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

const TOAST = "Couldn't save — your text is still here";

beforeEach(async () => {
	jest.clearAllMocks();
	mockStore = createMemoryStore();
	await mockStore.open();
	await mockStore.setFocus((await addMatter(mockStore, { title: 'Rent' })).id);
	await mockStore.saveDraft(draftOf({ title: 'Tooth' }));
});

test.each([
	['Capture', '/', ['Set something down'], 'Title', 'Keep as draft'],
	['closing Capture', '/', ['Set something down'], 'Title', 'Close'],
	['the Draft Editor', '/drafts', [/^Tooth/], 'Note', 'Save as matter'],
	['leaving the Draft Editor', '/drafts', [/^Tooth/], 'Note', 'Back'],
	['the Matter Editor', '/', [/^Rent/, 'Edit'], 'First step', 'Save'],
	["today's answer", '/', [], 'Note for today', 'I took a step'],
	["today's note", '/', ['I skipped today'], 'Note for today', 'Save note'],
])(
	'a failed write in %s shows the toast and keeps the text',
	async (_name, path, way, field, submit) => {
		await phone.launch(path);
		await phone.press(...way);
		await phone.type(field, 'Words to keep');
		mockStore.failNextWrite();
		await phone.press(submit);

		phone.sees(TOAST);
		phone.holds(field, 'Words to keep');
		expect(JSON.stringify(await mockStore.readAll())).not.toContain('Words to keep');

		await phone.press(submit);
		expect(JSON.stringify(await mockStore.readAll())).toContain('Words to keep');
		phone.sees(TOAST, 0);
	},
);

test('a failed action leaves the screen as it was', async () => {
	await phone.launch();
	mockStore.failNextWrite();
	await phone.press(/^Rent/, 'Complete');
	phone.sees(TOAST);
	phone.sees("The matter wasn't completed.");
	phone.sees('In focus');
});

describe('while autosave keeps failing', () => {
	beforeEach(async () => {
		await phone.launch('/capture');
		mockStore.failNextWrite(Infinity);
		for (const title of ['Tax', 'Tax return', 'Tax return is late']) {
			await phone.type('Title', title);
			await phone.wait(10_000);
		}
	});

	test('there is one toast and a lasting line, until a retry works', async () => {
		expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
			[TOAST],
			['Not saved'],
		]);
		phone.sees('Not saved');
		mockStore.failNextWrite(0);
		await phone.press('Try again');
		phone.sees('Not saved', 0);
		expect((await mockStore.readAll()).drafts[1].title).toBe('Tax return is late');
	});

	test('going to the background tries once more', async () => {
		mockStore.failNextWrite(0);
		await phone.leave();
		expect((await mockStore.readAll()).drafts[1].title).toBe('Tax return is late');
	});

	test('the person can discard the text', async () => {
		await phone.type('Title', 'Tax return is very late');
		await phone.press('Try again', 'Discard');
		await phone.answer('Discard');
		phone.sees('I took a step');
		await phone.wait(1000);
		phone.sees(/Couldn't|couldn't/, 0);
	});
});

test('a store that fails to open shows the error screen, clear of the splash, until "Try again" works', async () => {
	mockStore.failNextOpen(2);
	await phone.launch();
	phone.sees("Couldn't open your journal");
	expect(hideSplash).toHaveBeenCalled();
	await phone.press('Try again');
	phone.sees("It still won't open.");
	await phone.press('Try again');
	phone.sees('Rent');
});

test('a slow opening shows progress and no empty state, and leaving meanwhile changes nothing', async () => {
	const { open } = mockStore;
	const before = await mockStore.readStored();
	mockStore.open = () => new Promise((resolve) => setTimeout(resolve, 3000)).then(open);
	await phone.launch();
	expect(hideSplash).not.toHaveBeenCalled();
	await phone.wait(1000);
	phone.sees('Opening your journal');
	phone.sees('Nothing set down yet', 0);
	await phone.leave();
	await phone.wait(2000);
	phone.sees('Rent');
	expect(await mockStore.readStored()).toEqual(before);
});

test('a slow erase shows its progress after a second, and offers its buttons again if it fails', async () => {
	const { eraseAll } = mockStore;
	const slowly = () => new Promise((resolve) => setTimeout(resolve, 3000));
	mockStore.eraseAll = () => slowly().then(() => Promise.reject(new Error('Disk error')));
	await phone.launch('/settings');
	await phone.erase();
	phone.sees('Erasing your journal', 0);
	await phone.wait(1000);
	phone.sees('Erasing your journal');
	phone.sees('Cancel', 0);
	await phone.wait(2000);
	phone.sees(/Nothing was erased/);

	mockStore.eraseAll = () => slowly().then(eraseAll);
	await phone.answer('Erase');
	await phone.wait(3000);
	phone.sees('Nothing set down yet');
});

test("Look back shows this month's steps while the rest of History is slow to read", async () => {
	const finish = async (firstStep) => {
		const { id } = await addMatter(mockStore, { title: 'Lease', firstStep });
		await mockStore.saveStep({ matterId: id, finishedStep: firstStep, nextStep: '' });
	};
	jest.setSystemTime(new Date('2027-03-10T12:00:00Z'));
	await finish('Find it');
	jest.setSystemTime(new Date('2027-04-02T12:00:00Z'));
	await finish('Sign it');
	const { listFinishedSteps } = mockStore;
	mockStore.listFinishedSteps = async (matterId) => {
		if (!matterId) await new Promise((resolve) => setTimeout(resolve, 3000));
		return listFinishedSteps(matterId);
	};

	await phone.launch('/look-back');
	phone.sees('Sign it');
	await phone.wait(3100);
	phone.sees('Sign it');
	await phone.press('Previous month');
	phone.sees('Find it');
});

test('a render error shows a calm screen with a way back, and none of its text', async () => {
	const log = jest.spyOn(console, 'error').mockImplementation(() => {});
	const describeEvent = jest.spyOn(history, 'describeEvent').mockImplementation(() => {
		throw new Error('Private words');
	});
	await phone.launch();
	await phone.press(/^Rent/);
	phone.sees("This screen couldn't be shown");
	phone.sees(/Private words/, 0);
	await phone.press('Back to Focus');
	phone.sees('I took a step');
	[log, describeEvent].forEach((spy) => spy.mockRestore());
});
