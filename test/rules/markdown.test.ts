import fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { toMarkdown } from '@/rules/files/readable-copy/to-markdown';
import { escapeMarkdown } from '@/utils/markdown';
import { filledLines } from '@/utils/text';

const markdown = new MarkdownIt({ html: true });
const MARKS = [
	...'\\`*_[](){}<>#&|~!+-=.:;"\'$@?/ \t\n\r1a房',
	...[
		'    ',
		'---',
		'```',
		'~~',
		'**',
		'__',
		'1. ',
		'<b>',
		'&amp;',
		'![x](y)',
		'\n\n',
		'-|-',
		'[x]: y',
	],
];
// A few marks at a time meet each other far more often than all of them would.
const markedText = fc
	.subarray(MARKS, { minLength: 1, maxLength: 8 })
	.chain((marks) =>
		fc.string({ unit: fc.constantFrom(...marks, 'a', ' ', '\n'), maxLength: 16, size: 'max' }),
	);

test.each([
	['a note', { kind: 'writing' }, /<\/?p>|<br>/g, '\n'],
	['a title', { kind: 'heading' }, /<\/?h2>/g, ' '],
	[
		'a dated row',
		{ kind: 'writing', date: '3 Apr' },
		/^<ul>\n<li>3 Apr( ·)?|<br>|<\/li>\n<\/ul>\n$/g,
		'\n',
	],
])('whatever marks %s holds, it renders as that text', (_name, block, frame, lineBreak) => {
	fc.assert(
		fc.property(markedText, (text) => {
			const html = markdown.render(toMarkdown([{ ...block, text }])).replace(frame, '');
			expect(filledLines(html).join('\n')).toBe(
				filledLines(markdown.utils.escapeHtml(text)).join(lineBreak),
			);
		}),
		{ seed: 1, numRuns: 5000 },
	);
});

test.each([
	'$300 & sam_jones@example.org',
	'He said: "it\'s fine (really)". Is it? A well-known 50% risk!',
	'$300-$400, or ~5 weeks to ~8 [maybe]',
	'#1 worry: 2 * 3 * 4 = 24 > 20 < 30 <3 ^ {x} a|b',
	'https://example.org/a_b_c?x=1&y=2#top C:\\Users\\sam',
	'-5 degrees*',
	'1.5 hours',
])('%j is left as typed', (text) => {
	expect(escapeMarkdown(text)).toBe(text);
});

test('what other readers take for a formula or a deletion is escaped too', () => {
	expect(escapeMarkdown('$x$ ~y~')).toBe('\\$x\\$ \\~y\\~');
});
