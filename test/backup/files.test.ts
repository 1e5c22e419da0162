import fc from 'fast-check';

import { createBackupFile, readBackupFile } from '@/services/backup';
import { unsealBackup } from '@/services/backup-cipher';
import { createRecoveryKey, groupRecoveryKey, parseRecoveryKey } from '@/services/recovery-key';

import { generateJournal } from '../../dev/journals/generate';

const KEY = createRecoveryKey();
const journal = generateJournal({ seed: 1, days: 60, language: 'chinese' });

async function read(contents) {
	const bytes = new Uint8Array(Buffer.from(contents));
	const found = await readBackupFile({ size: bytes.length, readBytes: async () => bytes }, null);
	return (found.journal ? found : await unsealBackup(found, KEY)).journal;
}

const refused = (contents, fault) => expect(read(contents)).rejects.toMatchObject({ fault });
const reversed = (_key, value) =>
	value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

describe.each([
	['encrypted', KEY],
	['unencrypted', null],
])('an %s backup', (_name, key) => {
	const write = async (written = journal) => (await createBackupFile(written, key)).text;

	test('comes back whole, whatever the text', async () => {
		const units = fc.constantFrom(
			'"',
			'\\',
			'\0',
			'\r\n',
			'\ufeff',
			'\u2028',
			'\ud83d',
			'👩🏽‍⚕️',
			'__proto__',
		);
		const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: units }));
		await fc.assert(
			fc.asyncProperty(fc.nat(), text, async (seed, note) => {
				const generated = generateJournal({ seed, days: 1 + (seed % 70) });
				const written = {
					...generated,
					drafts: generated.drafts.map((draft) => ({ ...draft, note })),
				};
				expect(await read(await write(written))).toEqual(written);
			}),
			{ seed: 2, numRuns: 60 },
		);
	});

	test.each([
		['a byte order mark', (text) => `\ufeff${text}`],
		[
			'indents and CRLF',
			(text) => `${JSON.stringify(JSON.parse(text), null, 2)}\n`.replaceAll('\n', '\r\n'),
		],
		['its keys reordered', (text) => JSON.stringify(JSON.parse(text), reversed)],
		[
			'escaped letters and slashes',
			(text) =>
				text.replace(
					/[^ -~]|\//g,
					(unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
				),
		],
	])('restores the same with %s', async (_how, resave) => {
		expect(await read(resave(await write()))).toEqual(journal);
	});

	test('cut short at any byte, says so', async () => {
		const bytes = Buffer.from(await write());
		await fc.assert(
			fc.asyncProperty(fc.integer({ min: 1, max: bytes.length - 1 }), (length) =>
				refused(bytes.subarray(0, length), 'cut-short'),
			),
			{ seed: 3, numRuns: 200 },
		);
	});

	test('from a newer version, says so', async () => {
		await refused((await write()).replace('"version":1', '"version":2'), 'newer');
	});

	test('saved as UTF-16, says so', async () => {
		await refused(Buffer.from(`\ufeff${await write()}`, 'utf16le'), 'not-utf8');
	});
});

test('an encrypted backup with any character of its data changed is reported as altered', async () => {
	const file = JSON.parse((await createBackupFile(journal, KEY)).text);
	await fc.assert(
		fc.asyncProperty(
			fc.nat(file.data.length - 5),
			fc.constantFrom('A', 'z', '!', ''),
			(at, character) => {
				fc.pre(file.data[at] !== character);
				return refused(
					JSON.stringify({
						...file,
						data: file.data.slice(0, at) + character + file.data.slice(at + 1),
					}),
					'altered',
				);
			},
		),
		{ seed: 4, numRuns: 100 },
	);
});

test.each([
	['', 'empty'],
	['# Setdown journal', 'foreign'],
	['{"entries":[],"metadata":{"version":"1.0"}}', 'foreign'],
	['// Mine\n{"format":"setdown-backup"}', 'cut-short'],
	['null', 'foreign'],
	['[]', 'foreign'],
])('%j is refused as %s', refused);

test('a file over 200 MB is refused without being read', async () => {
	const readBytes = jest.fn();
	await expect(readBackupFile({ size: 200_000_001, readBytes }, null)).rejects.toMatchObject({
		fault: 'too-large',
	});
	expect(readBytes).not.toHaveBeenCalled();
});

describe('a journal that breaks a rule is refused', () => {
	const OTHER_ID = '00000000-0000-4000-8000-000000000000';

	test.each([
		['malformed', ({ matters }) => delete matters[0].status],
		['malformed', ({ entries }) => (entries[0].localDate = '2027-02-30')],
		['malformed', ({ entries }) => (entries[0].updatedAt = '2027-02-30T09:00:00.000Z')],
		['malformed', ({ events }) => (events[0].at = '03/04/2027')],
		['unfit-text', ({ matters }) => (matters[0].title = ' ')],
		['unfit-text', ({ drafts }) => (drafts[0].note = 'a'.repeat(2001))],
		['unfit-text', ({ entries }) => (entries[0].note = 'a'.repeat(281))],
		['repeated-id', ({ matters }) => matters.push(matters[0])],
		['repeated-day', ({ entries }) => entries.push({ ...entries[0], id: OTHER_ID })],
		['orphan', ({ events }) => (events[0].matterId = OTHER_ID)],
		[
			'wrong-focus',
			(broken) =>
				(broken.focusMatterId = broken.matters.find((matter) => matter.closedAt).id),
		],
		[
			'wrong-status',
			({ matters }) =>
				Object.assign(matters[0], { status: 'archived', statusBeforeArchive: null }),
		],
		['wrong-event', ({ events }) => (events.at(-1).after = '{}')],
	])('as %s: %s', async (fault, harm) => {
		const broken = JSON.parse(JSON.stringify(journal));
		harm(broken);
		await refused((await createBackupFile(broken, null)).text, fault);
	});
});

test('a time with an offset is the same instant', async () => {
	const drafts = [{ ...journal.drafts[0], updatedAt: '2027-04-03T00:12:00+01:00' }];
	const { text } = await createBackupFile({ ...journal, drafts }, null);
	expect((await read(text)).drafts[0].updatedAt).toBe('2027-04-02T23:12:00.000Z');
});

describe('a typed recovery key', () => {
	test.each([' ', '-', ' – ', '\n', '\u00a0'])(
		'may be in any case, with %j between groups',
		(gap) => {
			const typed = groupRecoveryKey(KEY)
				.toLowerCase()
				.replaceAll(' ', gap)
				.replaceAll('0', 'o');
			expect(parseRecoveryKey(` ${typed} `)).toBe(KEY);
		},
	);

	test('with any one character wrong, or missing, is a slip', () => {
		for (const [at, right] of [...KEY].entries()) {
			const retyped = (character) => () =>
				parseRecoveryKey(KEY.slice(0, at) + character + KEY.slice(at + 1));
			for (const wrong of 'ACDEFGHIJKLMNPQRSTUVWXYZ0123456789'.replace(right, ''))
				expect(retyped(wrong)).toThrow('key-slip');
			expect(retyped('')).toThrow('key-length');
		}
	});
});
