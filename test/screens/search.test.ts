import { screen, within } from '@testing-library/react-native';

import { LongList } from '@/components/layout/long-list';

import { storeJournal } from '../support/journals';
import { journalOf, numbered } from '../support/lists';
import { phone } from '../support/phone';

jest.mock('@/components/layout/long-list', () => ({
	LongList: jest.fn(jest.requireActual('@/components/layout/long-list').LongList),
}));

const TITLE = /^Worry \d+\.$/;

/** In the order that a screen reader meets them. */
const shownTitles = () =>
	screen
		.queryAllByRole('button', { name: /^Worry \d/ })
		.map((row) => within(row).getByText(TITLE).props.children);

async function launch(path, rows) {
	await storeJournal(journalOf(rows));
	await phone.launch(path);
}

async function capture(title) {
	await phone.press('Set something down');
	await phone.type('Title', title);
	await phone.press('Keep as draft');
}

describe('Drafts', () => {
	test('takes quick keys after its search is cleared', async () => {
		const drafts = ['Descale the kettle', 'School shoes', 'Scan', 'Passport', 'School trip'];
		await launch('/drafts', { drafts });
		await phone.type('Search drafts', 'kettle');
		phone.sees(/^Edited/);
		await phone.press('Clear search');
		phone.holds('Search drafts', '');
		phone.sees(/^Edited/, 5);
		for (const typed of ['s', 'sc', 'sch', 'scho', 'schoo', 'schoox'])
			await phone.type('Search drafts', typed);
		phone.sees('Nothing matches');
	});

	test('shows the part of the note and of the first step that matches', async () => {
		const rent = { title: 'Rent', note: 'It is late', firstStep: 'Ring the agency' };
		await launch('/drafts', { drafts: [rent, 'Passport'] });
		await phone.type('Search drafts', 'agency');
		phone.sees('In the first step');
		phone.sees(rent.firstStep);
		phone.sees(rent.note, 0);
		await phone.type('Search drafts', 'agency late');
		phone.sees(rent.firstStep);
		phone.sees(rent.note);
	});

	test('clears its search for a new draft, and is read newest first', async () => {
		await launch('/drafts', { drafts: ['Worry 4.'] });
		await phone.type('Search drafts', 'kettle');
		for (const title of numbered(3).reverse()) await capture(title);
		phone.holds('Search drafts', '');
		expect(shownTitles()).toEqual(numbered(4));
	});

	test('keeps its search while a draft that it found is edited', async () => {
		await launch('/drafts', { drafts: numbered(3) });
		await phone.type('Search drafts', '2');
		await phone.press(/^Worry 2/);
		await phone.type('Note', 'More');
		await phone.press('Back');
		expect(shownTitles()).toEqual(['Worry 2.']);
	});

	test('draws few of 1,000 rows, and finds the last', async () => {
		await launch('/drafts', { drafts: numbered(1000) });
		expect(shownTitles().length).toBeLessThan(60);
		await phone.type('Search drafts', '1000');
		expect(shownTitles()).toEqual(['Worry 1000.']);
	});
});

describe('Matters', () => {
	const NOTES = ['A parking fine', 'Fine parking', 'Café', 'Café, piano', 'Piano, ٤٥٠'];
	let store;

	beforeEach(async () => {
		const journal = journalOf({
			drafts: ['Worry 6.'],
			matters: numbered(5).map((title, index) => ({ title, note: NOTES[index] })),
		});
		const [archived, completed, focused] = journal.matters;
		store = await storeJournal(journal);
		await store.setStatus(archived.id, 'archive');
		await store.setStatus(completed.id, 'complete');
		await store.setFocus(focused.id);
		await phone.launch('/matters');
	});

	test.each([
		['', 5],
		['cafe', 2],
		['parking fine', 2],
		['“parking fine”', 1],
		['450', 1],
		['kettle', 0],
	])('shows what listMatters gives for "%s"', async (query, total) => {
		await phone.type('Search matters', query);
		let count = 0;
		for (const segment of ['Active', 'Done', 'Archived']) {
			await phone.tab(segment);
			const listed = await store.listMatters(segment.toLowerCase(), query);
			expect(shownTitles()).toEqual(listed.map(({ title }) => title));
			count += listed.length;
		}
		expect(count).toBe(total);
	});

	test.each([
		['450', 'Found in Archived'],
		['piano', 'Found in Done and Archived'],
	])('names the other segments where only they match "%s"', async (query, notice) => {
		await phone.type('Search matters', query);
		phone.sees(notice);
		phone.sees('Nothing matches', 0);
		await phone.press('1 match in Archived');
		expect(shownTitles()).toEqual(['Worry 5.']);
	});

	test('counts no matches for an opening quotation mark', async () => {
		await phone.type('Search matters', '“');
		phone.sees(/match/, 0);
		expect(shownTitles()).toHaveLength(3);
	});

	test('clears its search and opens Active for a new matter', async () => {
		await phone.type('Search matters', 'piano');
		await phone.tab('Archived', 'Drafts');
		await phone.press(/^Worry 6/, 'Save as matter', 'Back');
		await phone.tab('Matters');
		phone.holds('Search matters', '');
		expect(shownTitles()).toEqual(['Worry 3.', 'Worry 6.', 'Worry 1.', 'Worry 2.']);
	});
});

test.each([
	['/drafts', 'Search drafts'],
	['/matters', 'Search matters'],
	['/picker', 'Search matters'],
])('in %s, a key redraws the list only by changing the query', async (path, label) => {
	await launch(path, { drafts: numbered(8), matters: numbered(8) });
	LongList.mockClear();
	for (const typed of ['2', '2 ', '2  ']) await phone.type(label, typed);
	expect(LongList).toHaveBeenCalledTimes(1);
	const { value, defaultValue } = screen.getByLabelText(label).props;
	expect({ value, defaultValue }).toEqual({ value: undefined, defaultValue: '' });
});
