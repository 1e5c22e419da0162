import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { ROOT_KEY } from '@/db/keys';
import { pageKey } from '@/db/pages';

import { generateJournal } from '../../dev/journals/generate';
import { storage, storedText } from '../support/device/storage';
import {
	addMatter,
	draftOf,
	newStore,
	openStore,
	storedJournal,
	storeJournal,
} from '../support/journals';

const journal = generateJournal({ seed: 6, days: 200 });
const read = (key) => storage().read([key])[0][1];
const rewrite = (key, change) => storage().write([[key, change(read(key))]]);
const rowsPage = () => pageKey(JSON.parse(read(ROOT_KEY)).volumes[0][0]);
const historyPage = () => pageKey(JSON.parse(read(ROOT_KEY)).volumes.at(-1)[1]);

beforeEach(async () => {
	await (await storeJournal(journal)).saveDraft(draftOf({ title: 'Recent' }));
});

describe.each([
	['a root cut short', 'damaged', () => rewrite(ROOT_KEY, (text) => text.slice(0, 200))],
	['an empty root', 'damaged', () => rewrite(ROOT_KEY, () => '')],
	['a root of null', 'damaged', () => rewrite(ROOT_KEY, () => 'null')],
	[
		'a row of the wrong shape',
		'damaged',
		() => rewrite(ROOT_KEY, (text) => text.replace('"Recent"', '7')),
	],
	[
		'a changed page',
		'damaged',
		() => rewrite(rowsPage(), (text) => text.replace('stepped', 'skipped')),
	],
	['no root', 'missing', () => storage().remove([ROOT_KEY])],
	['a lost page', 'missing', () => storage().remove([rowsPage()])],
	['a lost History page', 'missing', () => storage().remove([historyPage()])],
	['a newer version', 'newer', () => rewrite(ROOT_KEY, () => '{"appState":{"schemaVersion":2}}')],
])('%s', (_name, reason, harm) => {
	let store;

	beforeEach(async () => {
		harm();
		store = newStore();
	});

	test(`is reported as ${reason}, and left byte for byte`, async () => {
		const { disk } = storage();
		await expect(store.open()).rejects.toMatchObject({ reason });
		await expect(store.saveDraft(draftOf({ title: 'Over it' }))).rejects.toThrow();
		await expect(store.restore(journal)).rejects.toThrow();
		expect(JSON.stringify(await store.readStored())).toContain('entry_recorded');
		expect(storage().disk).toBe(disk);
	});

	test('can be replaced by a backup, or erased', async () => {
		await expect(store.open()).rejects.toThrow();
		await store.recover(journal);
		expect(await storedJournal()).toEqual(journal);

		await store.saveDraft(draftOf({ title: 'Recent' }));
		harm();
		await expect(store.open()).rejects.toThrow();
		await store.eraseAll();
		expect(await storedJournal()).toEqual(EMPTY_JOURNAL);
		expect(storedText()).not.toContain('stepped');
	});
});

test('a small journal whose root is lost is not taken for a new install', async () => {
	const store = await openStore();
	await store.eraseAll();
	await store.saveDraft(draftOf({ title: 'Only this' }));
	storage().remove([ROOT_KEY]);
	await expect(openStore()).rejects.toMatchObject({ reason: 'missing' });
});

test('a backup mends damaged History, and keeps what was written since', async () => {
	rewrite(historyPage(), (text) => text.slice(0, -9));
	const store = await openStore();
	const newer = await addMatter(store, { title: 'Since the backup' });
	await expect(store.readAll()).rejects.toMatchObject({ reason: 'damaged' });

	await store.recover(journal);
	expect((await storedJournal()).events).toEqual([
		...journal.events,
		expect.objectContaining({ matterId: newer.id }),
	]);
});

describe('migrations', () => {
	const append = (mark) => (old) => ({
		...old,
		drafts: old.drafts.map((draft) => ({ ...draft, firstStep: draft.firstStep + mark })),
	});

	test('run in order from the stored version, once', async () => {
		await openStore([append('a')]);
		const steps = [append('a'), append('b'), append('c')];
		await openStore(steps);
		expect(await storedJournal(steps)).toMatchObject({
			events: journal.events,
			drafts: Array(4).fill({ firstStep: 'abc' }),
		});
	});

	test.each([
		['throws', () => JSON.parse('{')],
		['returns something else than a journal', (old) => ({ ...old, entries: [{}] })],
	])('one that %s leaves the stored bytes unchanged', async (_name, step) => {
		const { disk } = storage();
		await expect(openStore([append('a'), step])).rejects.toMatchObject({ reason: 'migration' });
		expect(storage().disk).toBe(disk);
	});
});
