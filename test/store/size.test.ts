import AsyncStorage from '@react-native-async-storage/async-storage';
import isEqual from 'lodash/isEqual';

import { ROOT_KEY, SPARE_KEY } from '@/db/keys';
import { toWriting } from '@/rules/writing';

import { generateJournal } from '../../dev/journals/generate';
import { installStorage, storage } from '../support/device/storage';
import {
	addMatter,
	draftOf,
	idle,
	openStore,
	storedJournal,
	storeJournal,
} from '../support/journals';
import { createMemoryStore } from '../support/memory-store';

const MB = 1_000_000;
const largestValue = () =>
	Math.max(...[...storage().disk.values()].map((value) => Buffer.byteLength(value)));

test.each([
	['100 years', { days: 36_500 }, 38 * MB],
	['two heavy years in Chinese', { days: 730, habit: 'heavy', language: 'chinese' }, 10 * MB],
])('%s open whole, with no value over 512 KB', async (_name, recipe, size) => {
	const journal = generateJournal({ seed: 1, ...recipe });
	await storeJournal(journal);
	storage().relaunch();

	expect(storage().used()).toBeGreaterThan(size);
	expect(largestValue()).toBeLessThan(512_000);
	expect(isEqual(await storedJournal(), journal)).toBe(true);
});

test('the largest text that the limits allow stays under 512 KB a value', async () => {
	const fields = (base) => {
		const character = base + '\u20d7'.repeat(15);
		return {
			title: character.repeat(120),
			note: character.repeat(2000),
			firstStep: character.repeat(200),
		};
	};
	const store = await openStore();
	const { id } = await addMatter(store, fields('忧'));
	for (const base of '虑愁烦') {
		await store.saveMatter({ id, ...fields(base) });
		expect(largestValue()).toBeLessThan(512_000);
	}
	expect((await storedJournal()).matters).toMatchObject([fields('烦')]);
});

test('a small journal lives in one document, and each change writes it, then its spare', async () => {
	const store = await openStore();
	await store.saveDraft(draftOf({ title: 'Rent' }));
	await idle(store);
	const write = jest.spyOn(storage(), 'write');
	await store.saveDraft(draftOf({ title: 'Tax' }));
	await idle(store);

	expect(write.mock.calls.flat(2).map(([key]) => key)).toEqual([ROOT_KEY, SPARE_KEY]);
	expect(storage().disk.get(ROOT_KEY).length).toBeGreaterThan(1024);
	expect(JSON.parse(storage().disk.get(ROOT_KEY))).toMatchObject({
		appState: {
			schemaVersion: 2,
			lastOpenedLocalDate: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
		},
		volumes: [],
		recent: { drafts: [{ title: 'Rent' }, { title: 'Tax' }] },
	});
});

test('opening writes nothing, and reads no History page', async () => {
	await openStore();
	expect(storage().writes).toBe(0);

	await storeJournal(generateJournal({ seed: 2, days: 365 }));
	const { writes } = storage();
	const read = jest.spyOn(storage(), 'read');
	await openStore();
	expect(storage().writes).toBe(writes);
	expect(JSON.stringify(read.mock.results)).toContain('outcome');
	expect(JSON.stringify(read.mock.results)).not.toContain('entry_recorded');
});

test('a write does not wait for the spare', async () => {
	const store = await storeJournal(generateJournal({ seed: 2, days: 1 }));
	const { setItem } = AsyncStorage;
	const slowSpare = jest
		.spyOn(AsyncStorage, 'setItem')
		.mockImplementation((key, text) =>
			key === SPARE_KEY ? new Promise(() => {}) : setItem(key, text),
		);
	await store.saveDraft(draftOf({ title: 'Prompt' }));
	expect(storage().disk.get(ROOT_KEY)).toContain('Prompt');
	expect(storage().disk.get(SPARE_KEY)).not.toContain('Prompt');
	slowSpare.mockRestore();
});

test('one early edit restores into a browser that holds nine years', async () => {
	const journal = generateJournal({ seed: 3, days: 9 * 365 });
	const [early] = journal.matters;
	jest.useFakeTimers({ now: Date.parse(early.updatedAt) + 1000 });
	const elsewhere = createMemoryStore(journal);
	await elsewhere.open();
	await elsewhere.saveMatter({ id: early.id, ...toWriting(early), title: 'Edited early' });

	installStorage('web');
	const store = await storeJournal(journal);
	storage().capacity = storage().used() + 200_000;
	await store.restore(await elsewhere.readAll());
	await idle(store);
	expect((await storedJournal()).matters[0].title).toBe('Edited early');
});
