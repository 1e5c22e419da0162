import fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { MIGRATIONS } from '@/db/migrations';
import { plainBackupText } from '@/rules/files/backup-file';
import { createBackupFile } from '@/services/backup';
import { createRecoveryKey, groupRecoveryKey, parseRecoveryKey } from '@/services/recovery-key';
import { splitWaiting } from '@/utils/waiting';

import { generateJournal } from '../../dev/journals/generate';
import { damagedJournal, editedFile, journal, KEY, read, refused } from '../support/backup-files';
import { decryptAsManualSays } from '../support/manual';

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
		await refused((await write()).replace('"version":2', '"version":3'), 'newer');
	});

	test('carries the entries and History that wait for their matter', async () => {
		expect(splitWaiting(await read(await write(damagedJournal)))).toEqual(
			splitWaiting(damagedJournal),
		);
	});
});

test('waiting rows stand beside a sound journal, and only where there are some', async () => {
	const { text } = await createBackupFile(damagedJournal, null);
	const file = JSON.parse(text);
	const isWaiting = (row) => row.matterId === journal.focusMatterId;
	expect(file.waiting.entries).not.toEqual([]);
	expect(file.waiting).toEqual({
		entries: journal.entries.filter(isWaiting),
		events: journal.events.filter(isWaiting),
	});
	expect(file.journal.focusMatterId).toBeNull();
	expect(plainBackupText({ exportedAt: file.exportedAt, journal: damagedJournal })).toBe(text);
	expect(JSON.parse((await createBackupFile(journal, null)).text)).not.toHaveProperty('waiting');
});

test('the lines in docs/formats.md decrypt a backup made now', async () => {
	const { text } = await createBackupFile(journal, KEY);
	expect(decryptAsManualSays(text, groupRecoveryKey(KEY))).toMatchObject({ version: 2, journal });
});

describe.each(['backup.json', 'backup-unencrypted.json'])('a format 1 %s', (name) => {
	const fixture = (file) => readFileSync(`test/fixtures/version-1/${file}`);
	const key = JSON.parse(fixture('storage.json'))['setdown/recovery-key'];
	const held = JSON.parse(fixture('backup-unencrypted.json')).journal;
	afterEach(() => jest.restoreAllMocks());

	test('opens with its key, which goes on making backups', async () => {
		expect(await read(fixture(name), parseRecoveryKey(key))).toEqual(held);
		expect(await read((await createBackupFile(held, key)).text, key)).toEqual(held);
	});

	test('goes through the migration that a file made now skips', async () => {
		jest.spyOn(MIGRATIONS, 0).mockImplementation((older) => ({
			...older,
			focusMatterId: null,
		}));
		expect(await read(fixture(name), key)).toEqual({ ...held, focusMatterId: null });
		expect(await read(editedFile())).toEqual(journal);
	});

	test('is malformed where the migration fails on it', async () => {
		jest.spyOn(MIGRATIONS, 0).mockImplementation((older) => older.missing.length);
		await expect(read(fixture(name), key)).rejects.toMatchObject({ fault: 'malformed' });
	});
});

test("an encrypted backup whose key's id was changed opens with its key, and no other", async () => {
	const file = JSON.parse((await createBackupFile(journal, KEY)).text);
	const text = JSON.stringify({ ...file, keyId: '00000000' });
	expect(await read(text)).toEqual(journal);
	await expect(read(text, createRecoveryKey())).rejects.toMatchObject({ fault: 'other-key' });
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

test('a time with an offset is the same instant', async () => {
	const text = editedFile(
		(file) => (file.journal.drafts[0].updatedAt = '2027-04-03T00:12:00+01:00'),
	);
	expect((await read(text)).drafts[0].updatedAt).toBe('2027-04-02T23:12:00.000Z');
});

test('unknown fields are left behind', async () => {
	const text = editedFile((file) => {
		for (const part of [file, file.journal, file.journal.events[3]]) part.extra = [{ a: 1 }];
	});
	expect(await read(text)).toEqual(journal);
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
