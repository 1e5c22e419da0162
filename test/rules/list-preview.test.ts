import { openingWords, previewList } from '@/rules/views/list-preview';
import { titleFromNote } from '@/rules/writing';

import { openStore } from '../support/journals';

const words = (count) => Array.from({ length: count }, (_, index) => `word${index}`).join(' ');
const itemOf = (title, note = '', closedAs = null) => ({ title, note, closedAs });
const reasons = (items, journal) =>
	previewList({ items }, journal).items.map(({ reason }) => reason);

test('an item is known again after it was split, and after it became a matter', async () => {
	const items = [
		itemOf('Two\nlines', ' Spaced \n'),
		itemOf(words(40)),
		itemOf('Long', words(900)),
	];
	const store = await openStore();
	await store.addDrafts(items);
	const journal = await store.readAll();
	expect(reasons(items, journal)).toEqual(['draft', 'draft', 'draft']);

	for (const draft of journal.drafts)
		await store.promoteDraft({ ...draft, title: draft.title || titleFromNote(draft.note) });
	expect(reasons(items, await store.readAll())).toEqual(['matter', 'matter', 'matter']);
});

test('an item with words that the journal lacks is not already here', async () => {
	const long = itemOf('Long', words(900));
	const store = await openStore();
	await store.addDrafts([itemOf('Rent', 'Due on Friday'), long]);
	await store.deleteDraft((await store.readAll()).drafts.find(({ title }) => !title).id);

	const items = [
		long,
		itemOf('Rent', 'Due on Monday'),
		itemOf('Rent'),
		itemOf('Tax', '', 'done'),
	];
	expect(reasons(items, await store.readAll())).toEqual([null, null, 'draft', 'done']);
});

test('a row shows the start of a long text, and says that there is more', () => {
	expect(openingWords('One\ntwo', 7)).toBe('One two');
	expect(openingWords('One\ntwo three', 7)).toBe('One two…');
});
