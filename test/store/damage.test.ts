import { NO_DAMAGE } from '@/constants/empty-journal';

import { generateJournal } from '../../dev/journals/generate';
import { installStorage, storage, storedText } from '../support/device/storage';
import {
	addMatter,
	draftOf,
	newStore,
	openStore,
	sortedRows,
	storedJournal,
	storeJournal,
} from '../support/journals';
import { harm, historyPageWith, rowsPageWith, storedValue } from '../support/stored-values';

const backup = generateJournal({ seed: 6, days: 400 });
const single = generateJournal({ seed: 1, days: 400, habit: 'one matter' });
const [first] = backup.matters;
const changeTitle = (text) => text.replace(first.title, `#${first.title.slice(1)}`);
const cutShort = (text) => text.slice(0, -500);

beforeEach(() => storeJournal(backup));

describe.each([
	['a changed page', () => rowsPageWith(first.title), changeTitle],
	['a lost page', () => rowsPageWith(first.title), () => null],
	['a History page cut short', () => historyPageWith(first.id), cutShort],
	['a lost History page', () => historyPageWith(first.id), () => null],
])('%s', (_name, findPage, change) => {
	let before, key, damaged, store;

	beforeEach(async () => {
		const earlier = await openStore();
		await addMatter(earlier, { title: 'Since the backup' });
		before = await earlier.readAll();
		key = findPage();
		damaged = harm(key, change);
		store = await openStore();
	});

	test('is mended by a restore, which removes nothing', async () => {
		expect(await store.previewRestore(backup)).toMatchObject({ damage: 'mended' });
		await store.restore(backup);
		expect(sortedRows(await store.readAll())).toEqual(sortedRows(before));
		expect((await storedJournal()).events).toEqual(before.events);
		expect((await openStore()).knownDamage()).toEqual(NO_DAMAGE);
		expect([...storage().disk.values()]).not.toContain(damaged);
	});

	test.each([
		['an unrelated backup', () => generateJournal({ seed: 7, days: 400 })],
		['an older backup', () => generateJournal({ seed: 6, days: 20, lastDay: '2025-12-16' })],
		['a backup made since', () => store.readAll()],
	])('is kept, byte for byte, through a restore of %s', async (_which, make) => {
		const other = await make();
		expect(await store.previewRestore(other)).toMatchObject({ damage: 'remains' });
		await store.restore(other);
		await store.readAll();
		expect(storedValue(key)).toBe(damaged);

		const reopened = await openStore();
		expect(reopened.knownDamage().values).toHaveLength(1);
		await reopened.restore(backup);
		expect(reopened.knownDamage()).toEqual(NO_DAMAGE);
	});

	test('can be given up, on a full store too', async () => {
		const { matters } = await store.readAll();
		storage().fill();
		expect(await store.giveUpDamage()).toMatchObject({ hasLeftovers: false });
		expect(store.knownDamage()).toEqual(NO_DAMAGE);
		expect(storedValue(key)).toBeNull();

		const reopened = await openStore();
		expect((await reopened.readAll()).matters).toEqual(matters);
		expect(reopened.knownDamage()).toEqual(NO_DAMAGE);
	});

	test('stays when a matter that it never mentioned is deleted', async () => {
		const { id } = before.matters.at(-1);
		expect(await store.isInDamage([id])).toBe(false);
		await store.deleteMatter(id);
		expect(storedValue(key)).toBe(damaged);
	});
});

test('the entries of a matter on a damaged page wait unseen, and so does its focus', async () => {
	installStorage();
	await storeJournal(single);
	harm(rowsPageWith('"status"'), cutShort);

	const store = newStore();
	const { matters, entriesByYear, focusMatterId } = await store.open();
	expect([matters, entriesByYear, focusMatterId]).toEqual([[], {}, null]);
	expect(store.knownDamage()).toMatchObject({
		values: [{ kind: 'rows', summary: { matters: 1 } }],
		awaitedMatterIds: [single.focusMatterId],
	});
	expect((await store.readAll()).entries).toContainEqual(single.entries[0]);
});

test('a restored journal is laid out by period, so one page holds few of its matters', async () => {
	harm(rowsPageWith(first.title), changeTitle);
	const { matters, drafts } = await newStore().open();
	expect(matters.length).toBeGreaterThan(backup.matters.length * 0.75);
	expect(drafts).toEqual(backup.drafts);
});

test('a page that reads well again is part of the journal again', async () => {
	const key = rowsPageWith(first.title);
	const original = storedValue(key);
	harm(key, changeTitle);
	const store = await openStore();
	await store.saveDraft(draftOf({ title: 'Meanwhile' }));
	await store.readAll();

	harm(key, () => original);
	const reopened = await openStore();
	expect((await reopened.readAll()).matters).toEqual(backup.matters);
	expect(reopened.knownDamage()).toEqual(NO_DAMAGE);
});

test('damaged History is found on reading it, and remembered from the next write on', async () => {
	harm(historyPageWith(first.id), cutShort);
	const store = await openStore();
	expect(store.knownDamage()).toEqual(NO_DAMAGE);
	expect(await store.listEvents(first.id)).toEqual([]);

	await store.saveDraft(draftOf({ title: 'Meanwhile' }));
	await store.readAll();
	expect((await openStore()).knownDamage().values).toMatchObject([
		{
			kind: 'history',
			historyOf: expect.arrayContaining([first.id]),
			summary: { from: backup.events[0].at },
		},
	]);
});

test.each([
	['History', single.focusMatterId, () => historyPageWith(single.events[0].id)],
	['entries', single.focusMatterId, () => rowsPageWith(single.entries[0].id)],
])(
	'deleting a matter with %s on a damaged page gives that page up',
	async (_what, id, findPage) => {
		installStorage();
		await storeJournal(single);
		harm(findPage(), cutShort);
		const store = await openStore();
		expect(await store.isInDamage([id])).toBe(true);
		expect(await store.deleteMatter(id)).toMatchObject({ hasLeftovers: false });
		expect(storedText()).not.toContain(id);
		expect(store.knownDamage()).toEqual(NO_DAMAGE);
	},
);

test('a deletion finishes when it is the first to come upon damaged History', async () => {
	harm(historyPageWith(first.id), cutShort);
	expect(await (await openStore()).deleteMatter(first.id)).toMatchObject({ hasLeftovers: false });
	expect(storedText()).not.toContain(first.id);
});
