import fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { matterCopy } from '@/rules/files/readable-copy';
import { createDateFormats } from '@/utils/date-format';
import { escapeMarkdown } from '@/utils/markdown';

const markdown = new MarkdownIt({ html: true });
const MARKS = [
	...'\\`*_[](){}<>#&|~!+-=.:;"\' \t\n\r1a',
	'    ',
	'---',
	'```',
	'1. ',
	'<b>',
	'&amp;',
	'![x](y)',
	'\n\n',
];
const markedText = fc.string({ unit: fc.constantFrom(...MARKS), maxLength: 30, size: 'max' });

test("whatever marks a person's text holds, it renders as that text", () => {
	const lines = (text) =>
		text
			.split(/[\r\n]+/)
			.map((line) => line.trimEnd())
			.filter(Boolean);
	fc.assert(
		fc.property(markedText, (text) => {
			const html = markdown.render(escapeMarkdown(text)).replace(/<\/?p>|<br>/g, '');
			expect(lines(html)).toEqual(lines(markdown.utils.escapeHtml(text)));
		}),
		{ seed: 1, numRuns: 5000 },
	);
});

test('ordinary sentences are left as they are', () => {
	const text = 'He said: "it\'s fine (really)". Is it? A well-known 50% risk!';
	expect(escapeMarkdown(text)).toBe(text);
});

test('every field of a matter is escaped', () => {
	const text = '<i>*a*</i> #';
	const at = '2027-04-03T08:12:00.000Z';
	const copy = matterCopy(
		{ title: text, note: `${text}\n> b`, firstStep: text, status: 'active', createdAt: at },
		[{ localDate: '2027-04-03', outcome: 'skipped', note: text }],
		[{ kind: 'field_edited', field: 'note', before: '', after: text, at }],
		createDateFormats({ locale: 'en-GB', timeZone: 'Europe/London' }),
	);
	const shown = markdown.utils.escapeHtml(text);
	expect(markdown.render(copy).replaceAll('\n', '')).toBe(
		`<h1>${shown}</h1><p>Active · Created 3 Apr 2027</p><p>${shown}<br>&gt; b</p>` +
			`<h2>First step</h2><p>${shown}</p>` +
			`<h2>Daily log</h2><ul><li>3 April 2027 · Skipped · ${shown}</li></ul>` +
			`<h2>History</h2><ul><li>Note added: '${shown}' · 3 Apr 2027, 09:12</li></ul>`,
	);
	expect(copy).toContain('09:12');
});
