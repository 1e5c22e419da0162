import { ROOT_KEY } from '@/db/keys';

import { generateJournal } from '../../dev/journals/generate';
import { storage } from '../support/device/storage';
import { addMatter, draftOf, openStore, storedJournal, storeJournal } from '../support/journals';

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
	expect(JSON.stringify(await storedJournal()) === JSON.stringify(journal)).toBe(true);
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

test('a small journal lives in one document, and each change is one write of it', async () => {
	const store = await openStore();
	await store.saveDraft(draftOf({ title: 'Rent' }));
	const { writes } = storage();
	await store.saveDraft(draftOf({ title: 'Tax' }));

	expect(storage().writes).toBe(writes + 1);
	expect(storage().disk.get(ROOT_KEY).length).toBeGreaterThan(1024);
	expect(JSON.parse(storage().disk.get(ROOT_KEY))).toMatchObject({
		appState: {
			schemaVersion: 1,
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
