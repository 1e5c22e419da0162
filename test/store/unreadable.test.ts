import { EMPTY_JOURNAL, NO_DAMAGE } from '@/constants/empty-journal';
import { ROOT_KEY, SPARE_KEY } from '@/db/keys';

import { generateJournal } from '../../dev/journals/generate';
import { installStorage, storage, storedText } from '../support/device/storage';
import {
	draftOf,
	idle,
	newStore,
	openStore,
	storedJournal,
	storeJournal,
} from '../support/journals';
import { harm, storedValue } from '../support/stored-values';

const journal = generateJournal({ seed: 6, days: 200 });
const harmBoth = (change) => [ROOT_KEY, SPARE_KEY].forEach((key) => harm(key, change));
const toVersion = (version) => (text) =>
	text.replace('"schemaVersion":2', `"schemaVersion":${version}`);
let before;

beforeEach(async () => {
	const store = await storeJournal(journal);
	await store.saveDraft(draftOf({ title: 'Recent' }));
	before = await store.readAll();
});

describe('a damaged root', () => {
	test.each([
		['a letter of a title changed', (text) => text.replace('Recent', 'Decent')],
		['its version one higher', toVersion(3)],
		['its version one lower', toVersion(1)],
		['nothing in it', () => ''],
		['null in it', () => 'null'],
		['no value', () => null],
	])('with %s opens as it was written, and is put right', async (_how, change) => {
		harm(ROOT_KEY, change);
		const store = await openStore();
		expect(await store.readAll()).toEqual(before);
		expect(store.knownDamage()).toEqual(NO_DAMAGE);
		expect(storedValue(ROOT_KEY)).toBe(storedValue(SPARE_KEY));
	});

	test('is kept if it shows words that its spare never got', async () => {
		const store = await openStore();
		storage().injectFault('kill', 1);
		await store.saveDraft(draftOf({ title: 'Only in the root' }));
		await idle(store);
		storage().relaunch();
		const damaged = harm(ROOT_KEY, (text) => text.replace('appState', 'appStale'));

		const reopened = await openStore();
		expect(await reopened.readAll()).toEqual(before);
		expect(reopened.knownDamage().values).toHaveLength(1);
		expect(Object.values(await reopened.readStored())).toContain(damaged);
	});
});

describe.each([
	['damaged', (text) => text.replace('appState', 'appStale')],
	['missing', () => null],
])('a root and spare that are both %s', (reason, change) => {
	let store;

	beforeEach(async () => {
		harmBoth(change);
		store = newStore();
	});

	test('are reported, and left byte for byte', async () => {
		const { disk } = storage();
		await expect(store.open()).rejects.toMatchObject({ reason });
		await expect(store.saveDraft(draftOf({ title: 'Over it' }))).rejects.toThrow();
		await store.previewRestore(journal);
		expect(JSON.stringify(await store.readStored())).toContain('entry_recorded');
		expect(storage().disk).toBe(disk);
	});

	test.each([
		['opening what remains', () => store.openWhatRemains()],
		['a restore', () => store.restore(journal)],
	])('give way to the pages on %s, and their words stay stored', async (_how, proceed) => {
		await proceed();
		await idle(store);
		expect({ ...(await storedJournal()), focusMatterId: journal.focusMatterId }).toEqual(
			journal,
		);
		expect(storedText().includes('Recent')).toBe(reason === 'damaged');
	});

	test('gain no stray page from a restore that runs out of room', async () => {
		const keys = storage().keys();
		storage().capacity = storage().used() + 300_000;
		await expect(store.restore(generateJournal({ seed: 5, days: 730 }))).rejects.toThrow(
			'full',
		);
		await idle(store);
		const isStray = (key) => !keys.includes(key) && !key.includes('/root-');
		expect(storage().keys().filter(isStray)).toEqual([]);
		await expect(store.open()).rejects.toMatchObject({ reason });
		expect((await store.openWhatRemains()).matters).toEqual(journal.matters);
	});

	test('can be erased', async () => {
		await expect(store.open()).rejects.toThrow();
		await store.eraseAll();
		expect(await storedJournal()).toEqual(EMPTY_JOURNAL);
		expect(storedText()).not.toMatch(/stepped|Recent/);
	});
});

test('a small journal whose root and spare are lost is not taken for a new install', async () => {
	installStorage();
	await storeJournal(generateJournal({ seed: 1, days: 1 }));
	harmBoth(() => null);
	await expect(openStore()).rejects.toMatchObject({ reason: 'missing' });
});

test.each([
	['both roots', () => harmBoth(toVersion(3))],
	['the root alone', () => harm(ROOT_KEY, () => '{"appState":{"schemaVersion":3}}')],
])('a newer version in %s is not damage, and no restore replaces it', async (_where, change) => {
	change();
	const { disk } = storage();
	const store = newStore();
	for (const call of [store.open, store.openWhatRemains, () => store.restore(journal)])
		await expect(call()).rejects.toMatchObject({ reason: 'newer' });
	expect(storage().disk).toBe(disk);
});

test.each([0, 1, 2])('after read %i fails at launch, a restore merges', async (step) => {
	const store = newStore();
	storage().injectFault('fail', step);
	await expect(store.open()).rejects.toMatchObject({ reason: 'unavailable' });

	const backup = generateJournal({ seed: 8, days: 2 });
	await store.restore(backup);
	expect((await store.readAll()).drafts).toEqual([...before.drafts, ...backup.drafts]);
});
