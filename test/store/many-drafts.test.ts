import { whyNotAMatter } from '@/rules/commands/many-drafts';
import { orderDrafts } from '@/rules/views/lists';

import { storage, storedText } from '../support/device/storage';
import { draftOf, idle, openStore, storedJournal } from '../support/journals';

const items = (count) =>
	Array.from({ length: count }, (_, index) => ({
		title: `Worry ${index}`,
		note: 'x'.repeat(100),
	}));
const titles = (rows) => rows.map(({ title }) => title);
const listedDrafts = async () => orderDrafts((await store.open()).drafts);
const allIds = async () => (await listedDrafts()).map(({ id }) => id);
let store;

beforeEach(async () => {
	store = await openStore();
});

test('a list that spans pages keeps its order as drafts, as matters, and after an edit', async () => {
	const list = items(1000);
	await store.addDrafts(list);
	expect(titles(await listedDrafts())).toEqual(titles(list));

	await store.promoteDrafts((await allIds()).sort());
	const middle = (await store.listMatters('active', ''))[500];
	await store.saveMatter({ ...middle, firstStep: 'Edited' });
	expect(await listedDrafts()).toEqual([]);
	expect(titles(await store.listMatters('active', ''))).toEqual(titles(list));
	expect((await storedJournal()).events.filter(({ kind }) => kind === 'created')).toHaveLength(
		1000,
	);
});

test('an item that one draft cannot hold goes on in more, and the draft that they replace goes', async () => {
	const source = draftOf({ title: 'All in one' });
	const words = Array.from({ length: 1500 }, (_, index) => `w${index}`);
	await store.saveDraft(source);
	await store.addDrafts(
		[{ title: words.slice(0, 60).join(' '), note: words.slice(60).join(' ') }],
		source.id,
	);

	const drafts = await listedDrafts();
	expect(drafts.flatMap(({ title, note }) => `${title} ${note}`.match(/\S+/g))).toEqual(words);
	await expect(store.saveDraft(source)).rejects.toMatchObject({ reason: 'gone' });
});

test('a draft with no title, or with text past a limit, stays a draft', async () => {
	for (const fields of [
		{ note: 'Only a note' },
		{ title: 'Long', note: 'a'.repeat(2001) },
		{ title: 'Rent' },
	])
		await store.saveDraft(draftOf(fields));
	await store.promoteDrafts(await allIds());

	const journal = await store.open();
	expect(titles(journal.matters)).toEqual(['Rent']);
	expect(journal.drafts.map((draft) => whyNotAMatter(journal, draft))).toEqual([
		'untitled',
		'too-long',
	]);
});

test('deleting them all works on a full store, and leaves no word', async () => {
	await store.addDrafts(items(1000));
	await store.saveDraft(draftOf({ note: 'Worry '.repeat(500) }));
	const ids = await allIds();
	await idle(store);
	storage().fill();
	expect(await store.deleteDrafts(ids)).toMatchObject({ hasLeftovers: false });
	expect(storedText()).not.toContain('Worry');
});
