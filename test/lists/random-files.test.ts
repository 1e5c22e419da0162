import fc from 'fast-check';
import Papa from 'papaparse';

import { readTextList } from '@/rules/files/lists/text';

import {
	bytesOf,
	faultOf,
	GOOGLE_TASKS,
	KEEP,
	listIn,
	SIMPLENOTE,
	TICKTICK,
	TODOIST,
	zipOf,
} from '../support/list-files';

interface Written {
	readonly title: string;
	readonly note: string;
	/** Any row, so that parents go missing, come late and form rings. */
	readonly parent: number;
}

const WORDS = [
	'Rent',
	'late,',
	'so;',
	'"soon"',
	"Zoë's",
	'1,200',
	'3',
	'家賃',
	'قلق',
	'👩‍👧',
	'#home',
	'a\\b',
	'{it}',
	'title',
	'x',
];
const phrase = fc
	.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 6 })
	.map((words) => words.join(' '));
const written = fc.array(fc.record({ title: phrase, note: phrase, parent: fc.nat(9) }), {
	minLength: 1,
	maxLength: 6,
});

const WRITERS: Record<string, (rows: Written[]) => string | Uint8Array> = {
	Markdown: (rows) => rows.map(({ title, note }) => `- ${title}\n\t- ${note}`).join('\n'),
	CSV: (rows) => Papa.unparse(rows, { delimiter: [',', ';', '\t'][rows.length % 3] }),
	Todoist: (rows) =>
		Papa.unparse([
			['TYPE', 'CONTENT', 'PRIORITY', 'INDENT'],
			...rows.flatMap(({ title, note, parent }) => [
				['note', note, '', ''],
				['task', title, '4', String(parent)],
			]),
		]),
	TickTick: (rows) =>
		Papa.unparse(
			rows.map(({ title, note, parent }, taskId) => ({
				'List Name': 'Inbox',
				Title: title,
				Content: note,
				Status: 0,
				taskId,
				parentId: parent,
			})),
		),
	'Google Tasks': (rows) =>
		JSON.stringify({
			items: [
				{
					items: rows.map(({ title, note, parent }, id) => ({
						id,
						parent,
						title,
						notes: note,
					})),
				},
			],
		}),
	'Google Keep': (rows) =>
		zipOf(
			Object.fromEntries(
				rows.map(({ title, note }, at) => [
					`${at}.json`,
					JSON.stringify({ title, listContent: [{ text: note }] }),
				]),
			),
		),
	Simplenote: (rows) =>
		JSON.stringify({
			activeNotes: rows.map(({ title, note }) => ({ content: `${title}\n${note}` })),
		}),
};

function wordsOf(items: readonly { title: string; note: string }[]): string[] {
	return items
		.flatMap(({ title, note }) => `${title} ${note}`.split(/\s+/))
		.filter((word) => word !== '' && word !== '-')
		.sort();
}

test.each(Object.entries(WRITERS))('no word is lost or doubled from %s', (_, write) => {
	fc.assert(
		fc.property(written, (rows) => {
			expect(wordsOf(listIn(write(rows)).items)).toEqual(wordsOf(rows));
		}),
		{ seed: 13, numRuns: 100 },
	);
});

test('any pasted text gives titles of one line, with words in them', () => {
	const unit = fc.constantFrom(...'\n\r\t -*#[]x1.=:`\ud83d', '---\n', 'Rent');
	fc.assert(
		fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (text) => {
			expect(readTextList(text).items.filter(({ title }) => !/^\S.*$/.test(title))).toEqual(
				[],
			);
		}),
		{ seed: 13, numRuns: 300 },
	);
});

test('a mangled file is read or refused, and never crashes a reader', () => {
	const files = [TODOIST, TICKTICK, GOOGLE_TASKS, KEEP, SIMPLENOTE].map(bytesOf);
	const edit = fc.tuple(
		fc.nat(),
		fc.nat(3),
		fc.array(fc.oneof(fc.nat(127), fc.nat(255)), { maxLength: 3 }),
		fc.boolean(),
	);
	fc.assert(
		fc.property(
			fc.constantFrom(...files),
			fc.array(edit, { minLength: 1, maxLength: 3 }),
			(file, edits) => {
				const bytes = [...file];
				for (const [at, cut, added, isInPlace] of edits)
					bytes.splice(at % bytes.length, isInPlace ? added.length : cut, ...added);
				expect(() => faultOf(Uint8Array.from(bytes))).not.toThrow();
			},
		),
		{ seed: 13, numRuns: 600 },
	);
});
