import { randomUUID } from 'node:crypto';

import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { sealedBackupText } from '@/rules/files/backup-file';
import { createBackupFile, readBackupFile } from '@/services/backup';
import { sealBackup } from '@/services/backup-cipher';

import { editedFile, journal, KEY, read, refused } from '../support/backup-files';

const limits = jest.requireActual('@/constants/limits');

const HEADER = '{"format":"setdown-backup","version":2,';
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const withField = (value) => `${editedFile().slice(0, -1)},"extra":${value}}`;

afterEach(() => jest.restoreAllMocks());

describe.each([
	['nested brackets alone', 'foreign', () => nested(1_000_000)],
	['nested brackets for a journal', 'too-deep', () => `${HEADER}"journal":${nested(1_000_000)}}`],
	['nested brackets in an unknown field', 'too-deep', () => withField(nested(1_000_000))],
	['nested objects that never close', 'too-deep', () => HEADER + '"a":{'.repeat(400_000)],
	['a million numbers', 'too-many-values', () => withField(`[${'0,'.repeat(1_000_000)}0]`)],
	[
		'a million empty rows',
		'too-many-values',
		() => `${HEADER}"journal":{"drafts":[${'{},'.repeat(1_000_000)}{}]}}`,
	],
])('a file of %s is refused as %s without being parsed', (_what, fault, write) => {
	const seal = async (text) =>
		sealedBackupText(await sealBackup(new TextEncoder().encode(text), KEY));

	test.each([
		['when plain', (text) => text],
		['when encrypted', seal],
	])('%s', async (_how, wrap) => {
		const text = write();
		const file = await wrap(text);
		const parse = jest.spyOn(JSON, 'parse');
		await refused(file, fault);
		expect(parse.mock.calls.some(([parsed]) => parsed === text)).toBe(false);
	});
});

test('brackets may nest 16 deep', async () => {
	expect(await read(withField(nested(15)))).toEqual(journal);
	await refused(withField(nested(16)), 'too-deep');
});

test('brackets and commas in notes count for nothing, even after a lost quotation mark', async () => {
	const matters = journal.matters.map((matter) => ({
		...matter,
		note: `${'[{,'.repeat(600)}"\\`,
	}));
	const text = editedFile(undefined, { ...journal, matters });
	expect((await read(text)).matters).toEqual(matters);
	await refused(text.replace('"exportedAt"', '"exportedAt'), 'not-json');
});

test('any number of the emptiest records is within the limit on values', async () => {
	const many = (row) => Array.from({ length: 100 }, () => ({ ...row, id: randomUUID() }));
	const open = {
		status: 'active',
		statusBeforeArchive: null,
		closedAt: null,
		sourceDraftId: null,
	};
	const matter = { ...journal.matters[0], ...open, title: 'a', note: '', firstStep: null };
	const event = { ...journal.events[0], matterId: matter.id, kind: 'ended' };
	jest.replaceProperty(limits.VALUE_DENSITY, 'freeValues', 10);

	for (const rows of [
		{ drafts: many({ ...journal.drafts[0], title: '', note: '', firstStep: '' }) },
		{ matters: many(matter) },
		{ matters: [matter], events: many(event) },
	]) {
		const written = { ...EMPTY_JOURNAL, ...rows };
		expect(await read((await createBackupFile(written, null)).text)).toEqual(written);
	}
});

test('a file over 200 MB is refused without being read', async () => {
	const readBytes = jest.fn();
	await expect(readBackupFile({ size: 200_000_001, readBytes }, null)).rejects.toMatchObject({
		fault: 'too-large',
	});
	expect(readBytes).not.toHaveBeenCalled();
});

describe.each([
	['an encrypted', KEY],
	['a plain', null],
])('%s backup', (_name, key) => {
	const limitTo = (bytes) =>
		jest.replaceProperty(limits, 'LARGEST_BACKUP_MB', (bytes + 0.5) / 1_000_000);

	test.each(['', 'a', 'ab'])(
		'with the note %j is made up to the very byte that restores',
		async (note) => {
			const written = { ...journal, drafts: [{ ...journal.drafts[0], note }] };
			const { text } = await createBackupFile(written, key);

			limitTo(Buffer.byteLength(text));
			expect(await read((await createBackupFile(written, key)).text)).toEqual(written);

			limitTo(Buffer.byteLength(text) - 1);
			await refused(text, 'too-large');
			await expect(createBackupFile(written, key)).rejects.toMatchObject({
				fault: 'too-large',
			});
		},
	);
});
