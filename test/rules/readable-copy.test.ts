import MarkdownIt from 'markdown-it';

import { toHtml } from '@/rules/files/readable-copy/to-html';
import { toMarkdown } from '@/rules/files/readable-copy/to-markdown';

import { copyOf } from '../support/copy';

const OLD = '2027-01-10T09:00:00.000Z';
const NEW = '2027-04-01T09:00:00.000Z';
const WEEK = { period: { kind: 'week' }, hasDrafts: true, hasHistory: true };

const matter = (id, fields) => ({
	id,
	note: '',
	firstStep: null,
	status: 'active',
	createdAt: OLD,
	updatedAt: NEW,
	closedAt: null,
	...fields,
});
const event = (at, kind, before, after, field = null) => ({
	matterId: 'rent',
	at,
	kind,
	field,
	before,
	after,
});
const entry = (localDate, note) => ({ matterId: 'rent', localDate, outcome: 'stepped', note });

/** Whatever was written outside the last week says "outside". */
const journal = {
	focusMatterId: null,
	matters: [
		matter('rent', {
			title: 'Rent',
			note: 'An outside note',
			firstStep: 'Pay',
			hasFinishedStep: true,
		}),
		matter('tooth', {
			title: 'Tooth',
			status: 'completed',
			closedAt: NEW,
			closingWords: 'It was fine',
		}),
		matter('car', { title: 'An outside matter', status: 'ended', closedAt: OLD }),
	],
	entries: [entry('2027-03-27', 'An outside day'), entry('2027-03-28', 'Rang\nNo answer')],
	events: [
		event(OLD, 'step_finished', 'An outside step', 'Ring'),
		event(
			'2027-03-28T02:00:00.000Z',
			'entry_recorded',
			null,
			JSON.stringify(entry('2027-03-27', 'An outside day')),
		),
		event(NEW, 'field_edited', 'An outside wording', 'An outside note', 'note'),
		event(NEW, 'closing_words_changed', 'An outside ending', null),
		event(NEW, 'step_finished', 'Ring', 'Pay'),
	],
	drafts: [
		{ title: 'An outside draft', note: '', firstStep: '', createdAt: OLD, updatedAt: NEW },
		{ title: '', note: 'Raw', firstStep: '', createdAt: NEW, updatedAt: NEW },
	],
};

test("a copy tells each chosen matter's story, with no drafts or History", () => {
	expect(
		toMarkdown(copyOf(journal, { matterIds: new Set(['rent', 'tooth']) })).split('\n\n'),
	).toEqual([
		'# Setdown journal',
		'As of 3 April 2027',
		'## Rent',
		'Active · Set down 10 Jan 2027',
		'An outside note',
		'### Finished steps',
		'- 10 Jan 2027 · An outside step\n- 1 Apr 2027 · Ring',
		'### Next step',
		'Pay',
		'### Daily log',
		'- 27 Mar 2027 · Took a step · An outside day\n- 28 Mar 2027 · Took a step · Rang  \n  No answer',
		'## Tooth',
		'Completed · Set down 10 Jan 2027 · Closed 1 Apr 2027',
		'### How it turned out',
		'It was fine\n',
	]);
});

test('a period lets out nothing from outside it, even through History or drafts', () => {
	const text = toMarkdown(copyOf(journal, WEEK));
	expect(text).not.toMatch(/outside|Jan/);
	expect(text).toMatch(
		/28 March 2027 to 3 April 2027[^]*Ring[^]*Rang[^]*Note changed[^]*It was fine[^]*Raw/,
	);
});

test.each([
	['Europe/London', '2027-03-31T22:59:00.000Z', false],
	['Europe/London', '2027-03-31T23:00:00.000Z', true],
	['America/Lima', '2027-04-01T04:59:00.000Z', false],
	['Europe/London', '2027-04-04T09:00:00.000Z', false],
])('in %s, whether %s is between 1 April and today is %s', (timeZone, createdAt, isIn) => {
	const one = { ...journal, matters: [matter('new', { title: 'New', createdAt })] };
	const blocks = copyOf(
		one,
		{ period: { kind: 'since', day: '2027-04-01' } },
		{ locale: 'en-GB', timeZone },
	);
	expect(blocks.length > 0).toBe(isIn);
});

test('every field stays text, in both formats', () => {
	const text = '<i>*a*</i> &lt; #';
	const written = { title: text, note: text, firstStep: text, createdAt: NEW };
	const blocks = copyOf(
		{
			matters: [matter('rent', { ...written, closedAt: NEW, closingWords: text })],
			entries: [entry('2027-04-01', text)],
			events: [event(NEW, 'step_finished', text, text)],
			drafts: [written],
		},
		WEEK,
	);
	for (const html of [
		toHtml(blocks, '', ''),
		new MarkdownIt({ html: true }).render(toMarkdown(blocks)),
	]) {
		expect(html.match(/&lt;i&gt;\*a\*&lt;\/i&gt; &amp;lt; #/g)).toHaveLength(11);
		expect(html).not.toContain('<i>');
	}
});

test('a line that runs the other way is a paragraph of its own', () => {
	const blocks = [{ kind: 'writing', text: 'Rent!\nالإيجار!' }];
	expect(toMarkdown(blocks)).toBe('Rent!\n\nالإيجار!\n');
	expect(toHtml(blocks, '', '')).toMatch(/dir="auto">Rent!<.*dir="auto">الإيجار!</);
});
