import { toOpenJournal } from '@/rules/open-journal';
import { markMatches } from '@/rules/views/marked-text';
import { arrangePast, outcomeOf } from '@/rules/views/past';
import { createPastSearch } from '@/rules/views/past-search';

import { generateJournal } from '../../dev/journals/generate';
import { sampleJournal } from '../../dev/journals/sample';

const UTC = { timeZone: 'UTC' };

const rowsOf = (journal) => ({
	...toOpenJournal(journal),
	steps: journal.events.filter(({ kind }) => kind === 'step_finished'),
});
const happeningsOf = (day) => day.matters.flatMap(({ happenings }) => happenings);
const sample = sampleJournal();
const withMatters = (...changes) => ({
	matters: changes.map((fields, index) => ({ ...sample.matters[index + 3], ...fields })),
	entriesByYear: {},
	steps: [],
});

describe('the days', () => {
	test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
		'hold everything once, in its own month and newest first, in %s',
		(timeZone) => {
			const journal = generateJournal({ seed: 1, days: 800 });
			const rows = rowsOf(journal);
			const { months, daysOf } = arrangePast(rows, { timeZone });
			const days = months.flatMap(daysOf);
			const dates = days.map(({ date }) => date);
			const endings = journal.matters.filter(({ closedAt }) => closedAt);

			expect(dates).toEqual([...new Set(dates)].sort().reverse());
			expect(days.flatMap(happeningsOf)).toHaveLength(
				[journal.entries, journal.matters, endings, rows.steps].flat().length,
			);
			for (const month of months)
				for (const { date } of daysOf(month)) expect(month).toContain(date.slice(0, 7));
		},
	);

	test('a step on one matter outweighs a skip on another, and both are listed', () => {
		const [stepped] = sample.entries;
		const skipped = { ...stepped, matterId: sample.matters[0].id, outcome: 'skipped' };
		const past = arrangePast(rowsOf({ ...sample, entries: [stepped, skipped] }), UTC);
		const [day] = past.daysOf('2027-02-01');
		expect(day.matters).toHaveLength(2);
		expect(outcomeOf(day)).toBe('stepped');
	});

	test('an ending outlasts archiving', () => {
		const rows = withMatters({
			status: 'archived',
			statusBeforeArchive: 'ended',
			closedAt: '2027-03-02T10:00:00.000Z',
			closingWords: 'It passed.',
		});
		expect(arrangePast(rows, UTC).daysOf('2027-03-01').flatMap(happeningsOf)).toMatchObject([
			{ kind: 'ended', text: 'It passed.' },
		]);
	});

	test("the steps of a matter that can't be read are left out", () => {
		const rows = { ...withMatters({}), steps: rowsOf(sample).steps };
		expect(arrangePast(rows, UTC).months).toEqual(['2027-01-01']);
		expect(createPastSearch(rows, UTC).find('lease', 20)).toEqual([]);
	});

	test('a far date adds one month', () => {
		const rows = withMatters(
			{ createdAt: '0001-01-01T00:00:00.000Z' },
			{},
			{ createdAt: '9999-12-31T23:59:00.000Z' },
		);
		const { months, daysOf } = arrangePast(rows, { timeZone: 'Pacific/Kiritimati' });
		expect(months.map((month) => daysOf(month)[0].date)).toEqual([
			'9999-12-31',
			'2027-01-31',
			'0001-01-01',
		]);
	});
});

describe('the search', () => {
	test.each([
		['a title', 'TOOTH', ['2027-01-30']],
		['a note', 'cafe', ['2027-01-30']],
		['the step at hand', 'two mornings', ['2027-02-25']],
		['closing words, beside a title', 'forty tax', ['2027-01-19']],
		['a finished step', '"write to him"', ['2027-03-15']],
		['a daily note', 'priya', ['2027-03-12']],
		['several, newest first', 'lease', ['2027-02-26', '2027-02-26', '2027-02-25']],
		['no draft', 'passport', []],
	])('finds %s', (_what, query, dates) => {
		const found = createPastSearch(rowsOf(sample), UTC).find(query, 20);
		expect(found.map(({ date }) => date)).toEqual(dates);
	});

	test('asking for more only adds to the end', () => {
		const journal = generateJournal({ seed: 2, days: 200 });
		const { find } = createPastSearch(rowsOf(journal), UTC);
		const all = find('e', Infinity);
		expect(all.length).toBeGreaterThan(100);
		for (const most of [1, 21, 41, 100]) expect(find('e', most)).toEqual(all.slice(0, most));
	});
});

describe('marking', () => {
	const marked = (text, query) =>
		markMatches(text, query)
			.map((part) => (part.kind === 'match' ? `[${part.text}]` : part.text))
			.join('');

	test.each([
		['At the Café, then the cafe', 'cafe', 'At the [Café], then the [cafe]'],
		['Straße und Maß', 'mass', 'Straße und [Maß]'],
		['👨‍👩‍👧‍👦 Долг', 'долг', '👨‍👩‍👧‍👦 [Долг]'],
		['دفع ٤٥٠ إلى المدرسة', '450 المدرسه', 'دفع [٤٥٠] إلى [المدرسة]'],
		['明日ｺﾞﾐを出す', 'ごみ', '明日[ｺﾞﾐ]を出す'],
		['A fine parking\nfine', '"parking fine"', 'A fine [parking fine]'],
		['Landlord', 'land ndlo', '[Landlo]rd'],
		['It is (a.*)', '(a.*)', 'It is [(a.*)]'],
	])('%j, searched for %j', (text, query, expected) => {
		expect(marked(text, query)).toBe(expected);
	});

	test('a long note shows whole words around each term', () => {
		const filler = 'and so forth '.repeat(40);
		const shown = marked(`${filler}rent ${filler}tooth ${filler}`, 'tooth rent');
		const words = '(?: ?(?:and|so|forth) ?){5,15}';
		expect(shown).toMatch(
			new RegExp(`^…${words}\\[rent\\]${words}…${words}\\[tooth\\]${words}…$`),
		);
	});

	test('a long note with no spaces is cut too', () => {
		const filler = '忧'.repeat(900);
		expect(marked(`${filler}房租${filler}`, '房租')).toMatch(/^…忧{48}\[房租\]忧{48}…$/);
	});
});
