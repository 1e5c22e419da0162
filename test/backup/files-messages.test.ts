import fc from 'fast-check';

import { toMarkdown } from '@/rules/files/readable-copy/to-markdown';
import { createBackupFile } from '@/services/backup';

import { editedFile, journal, KEY, messageFor, read, refused } from '../support/backup-files';
import { copyOf } from '../support/copy';

const PLAIN = editedFile();
const INDENTED = JSON.stringify(JSON.parse(PLAIN), null, 2);
const binary = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
const utf16 = (text) => Buffer.from(text, 'utf16le');

test.each([
	['a JPEG', binary('\xff\xd8\xff\xe0\0\x10JFIF\0')],
	['a PNG', binary('\x89PNG\r\n\x1a\n\0\0\0\rIHDR')],
	['a PDF of a backup', binary('%PDF-1.7\n%\xe2\xe3\n', Buffer.from(PLAIN))],
	['a PDF that is all text', `%PDF-1.4\n${PLAIN}`],
	['a zip of a backup', binary('PK\x03\x04\x0a\0\x9csetdown-backup.json', Buffer.from(PLAIN))],
	['a tar of a backup', `${'setdown-backup.json'.padEnd(512, '\0')}${PLAIN}`],
	['a letter in UTF-16', utf16('\ufeffDear Sam')],
	["someone else's JSON", '{"entries":[],"metadata":{"version":"1.0"}}'],
	["someone else's JSON in Latin-1", binary('{"name":"Caf\xe9"}')],
	["someone else's JSON, cut short", '{"entries":[{"text":"He'],
	["someone else's JSON with a trailing comma", '{"file":"setdown-backup.json",}'],
	['a backup inside other JSON', `[${PLAIN}]`],
	['null', 'null'],
])('%s is not a Setdown backup', async (_what, contents) => {
	expect(await messageFor(contents)).toBe('This file is not a Setdown backup.');
});

test("the app's other files say what they are", async () => {
	const values = { 'setdown/v1/journal': PLAIN };
	expect(await messageFor(JSON.stringify({ format: 'setdown-stored-values', values }))).toMatch(
		/not a Setdown backup\. It was made by "Save what is stored"/,
	);
	expect(await messageFor(toMarkdown(copyOf(journal)))).toMatch(
		/not a Setdown backup\. It is a readable copy/,
	);
});

test.each(['', ' \r\n', '\ufeff'])('%j is empty', (text) => refused(text, 'empty'));

test.each([
	['UTF-16', (text) => utf16(`\ufeff${text}`)],
	['big-endian UTF-16', (text) => utf16(`\ufeff${text}`).swap16()],
	['UTF-16 with no byte order mark', utf16],
])('a backup saved as %s is a matter of encoding', async (_how, resave) => {
	await refused(resave(PLAIN), 'not-utf8');
	await refused(resave((await createBackupFile(journal, KEY)).text), 'not-utf8');
});

test('a backup saved as Latin-1 is a matter of encoding', () =>
	refused(binary(PLAIN.replace(/[^ -~]/g, 'é')), 'not-utf8'));

test.each(
	[
		['trailing-comma', PLAIN.replace(/}$/, ',}'), undefined],
		['trailing-comma', INDENTED.replace(/Z"\n/, 'Z",\n'), 13],
		['trailing-comma', PLAIN.replace('}]', '},]'), undefined],
		['comment', `// Mine\n${INDENTED}`, 1],
		['comment', INDENTED.replace('2,', '2, /* a 5" note */'), 3],
		['comment', `${PLAIN}\n// Mine`, 2],
		['not-json', INDENTED.replace('2,', '2'), 4],
		['not-json', INDENTED.replace('"exportedAt"', '"exportedAt'), 4],
		['not-json', INDENTED.replaceAll('"', "'"), 2],
		['not-json', INDENTED.replace(/"(.*?)"/g, '“$1”'), 2],
		['extra-text', `\`\`\`json\n${PLAIN}\n\`\`\``, 1],
		['extra-text', `Here it is:\n${PLAIN}`, 1],
		['extra-text', `${PLAIN}\n${PLAIN}`, 2],
	].map(([fault, text, line]) => ({ fault, text, line })),
)('edit $# is told as $fault', async ({ fault, text, line }) => {
	await expect(read(text)).rejects.toMatchObject({ fault, place: line && { line } });
	expect(await messageFor(text)).not.toMatch(/cut short/);
});

test('a line is given by its number', async () => {
	expect(await messageFor(`\n\n// Mine\n${PLAIN}`)).toMatch(/ The trouble is on line 3\.$/);
});

test('a backup cut after any character is cut short, also inside an escape or a null', async () => {
	const matters = [{ ...journal.matters[0], note: 'a"\\\n\x01\ud83d]},' }];
	const small = { drafts: [], matters, entries: [], events: [], focusMatterId: null };
	const text = JSON.stringify(JSON.parse(editedFile(undefined, small)), null, 1);
	for (let length = 1; length < text.length; length++)
		await refused(text.slice(0, length), 'cut-short');
});

test('a backup that lost a mark from its middle is never cut short', async () => {
	const marks = [...PLAIN.matchAll(/"(?:[^"\\]|\\.)*"|[[\]{}:,]/g)].slice(10, -2);
	await fc.assert(
		fc.asyncProperty(fc.nat(marks.length - 1), (which) => {
			const { index } = marks[which];
			return refused(PLAIN.slice(0, index) + PLAIN.slice(index + 1), 'not-json');
		}),
		{ seed: 5, numRuns: 200 },
	);
});
