import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { BackupError } from '@/errors/backup-error';
import { createBackupFile } from '@/services/backup';
import { describeFailure } from '@/utils/describe-failure';

import {
	damagedJournal,
	editedFile,
	journal,
	KEY,
	messageFor,
	read,
	refused,
} from '../support/backup-files';

const OTHER_ID = '00000000-0000-4000-8000-000000000000';
const CLOSED_ID = journal.matters.find((matter) => matter.closedAt).id;

const harmed = (harm, whole = journal) => {
	const copy = JSON.parse(JSON.stringify(whole));
	harm(copy);
	return copy;
};
const fileOf = (harm) => editedFile((file) => harm(file.journal));
const failureToMake = (written, key = null) =>
	createBackupFile(written, key).catch((error) => error);
const madeAndRead = async (written) => read((await createBackupFile(written, KEY)).text);

test.each([
	['malformed', "first matter's title", ({ matters }) => delete matters[0].title],
	['malformed', "second draft's id", ({ drafts }) => (drafts[1].id += 'x')],
	['malformed', "first matter's id", ({ matters }) => (matters[0].id = 'g')],
	[
		'malformed',
		"third daily entry's day",
		({ entries }) => (entries[2].localDate = '2027-02-30'),
	],
	[
		'malformed',
		"first daily entry's date of last change",
		({ entries }) => (entries[0].updatedAt = '2027-02-30T09:00:00.000Z'),
	],
	['malformed', "21st History line's time", ({ events }) => (events[20].at = '03/04/2027')],
	['malformed', "first History line's time", ({ events }) => (events[0].at = events[0].id)],
	['invalid-text', "first matter's title", ({ matters }) => (matters[0].title = ' ')],
	['invalid-text', "first draft's note", ({ drafts }) => (drafts[0].note = 'a'.repeat(2001))],
	[
		'invalid-text',
		"first daily entry's note",
		({ entries }) => (entries[0].note = 'a'.repeat(281)),
	],
	['repeated-id', "second draft's id", ({ drafts }) => (drafts[1].id = drafts[0].id)],
	[
		'repeated-day',
		"second daily entry's day",
		({ entries }) => entries.unshift({ ...entries[0], id: OTHER_ID }),
	],
	[
		'wrong-status',
		"first matter's status",
		({ matters }) =>
			Object.assign(matters[0], { status: 'archived', statusBeforeArchive: null }),
	],
	[
		'wrong-event',
		"first History line's later wording",
		({ events }) => Object.assign(events[0], { kind: 'entry_recorded', after: '{}' }),
	],
])('what is %s in the %s is neither restored nor backed up', async (fault, place, harm) => {
	await refused(fileOf(harm), fault);
	expect(await messageFor(fileOf(harm))).toContain(`. The trouble is in the ${place}.`);

	const failure = await failureToMake(harmed(harm));
	expect(failure).toMatchObject({ fault, message: `No backup made: ${fault}` });
	expect(describeFailure(failure)).toMatch(/^No backup was made, because .* is in the .* '.+'\./);
});

test.each([
	['orphan', 'the first History line', (file) => (file.journal.events[0].matterId = OTHER_ID)],
	['wrong-focus', 'the matter in Focus', (file) => (file.journal.focusMatterId = CLOSED_ID)],
	['malformed', 'its version number', (file) => (file.version = 0)],
	['malformed', 'its version number', (file) => delete file.version],
	['malformed', 'the date that it was made', (file) => delete file.exportedAt],
	['malformed', 'holds the journal', (file) => (file.journal = null)],
	['malformed', 'its list of drafts', (file) => (file.journal.drafts = {})],
	['malformed', 'the first draft', (file) => (file.journal.drafts[0] = null)],
	['malformed', 'wait for their matter', (file) => delete file.waiting.events],
	[
		'malformed',
		"first waiting daily entry's answer",
		(file) => (file.waiting.entries[0].outcome = 1),
	],
	[
		'far-date',
		"first waiting daily entry's day",
		(file) => (file.waiting.entries[0].localDate = '0027-04-03'),
	],
	[
		'repeated-id',
		"first waiting History line's id",
		(file) => (file.waiting.events[0].id = CLOSED_ID),
	],
])('a file with waiting rows is refused as %s: %s', async (fault, place, edit) => {
	const text = editedFile(edit, damagedJournal);
	await refused(text, fault);
	expect((await messageFor(text)).slice(-place.length - 1)).toBe(`${place}.`);
});

test.each([
	[10, 'tenth'],
	[11, '11th'],
	[12, '12th'],
	[22, '22nd'],
	[103, '103rd'],
	[113, '113th'],
	[1001, '1,001st'],
])('row %i is the %s', (position, ordinal) => {
	const place = { section: 'journal', list: 'drafts', index: position - 1 };
	expect(describeFailure(new BackupError('malformed', place))).toContain(
		`. The trouble is in the ${ordinal} draft.`,
	);
});

describe('dates', () => {
	const INSTANTS = {
		drafts: ['createdAt', 'updatedAt'],
		matters: ['createdAt', 'updatedAt', 'closedAt'],
		entries: ['recordedAt', 'updatedAt'],
		events: ['at'],
	};
	const answer = (localDate) => JSON.stringify({ localDate, outcome: 'stepped', note: '' });
	const changed = {
		kind: 'entry_changed',
		before: answer('2027-04-03'),
		after: answer('2027-04-03'),
	};
	const everywhere = (day, at = `${day}T12:00:00.000Z`) => [
		...Object.entries(INSTANTS).flatMap(([list, fields]) =>
			fields.map((field) => (rows) => (rows[list].find((row) => row[field])[field] = at)),
		),
		({ entries }) => (entries[0].localDate = day),
		...['before', 'after'].map(
			(side) =>
				({ events }) =>
					Object.assign(events[0], changed, { [side]: answer(day) }),
		),
	];
	afterEach(() => jest.useRealTimers());

	test.each(['0001-01-01', '0027-04-03', '1599-12-31', '3000-01-01', '9999-12-31'])(
		'%s is refused anywhere',
		async (day) => {
			for (const harm of everywhere(day)) {
				await refused(fileOf(harm), 'far-date');
				expect(await failureToMake(harmed(harm))).toMatchObject({ fault: 'far-date' });
			}
			await refused(
				editedFile((file) => (file.exportedAt = `${day}T12:00:00Z`)),
				'far-date',
			);
		},
	);

	test.each([
		'0000-01-01T00:00:00+14:00',
		'1600-01-01T00:00:00+01:00',
		'2999-12-31T23:00:00-05:00',
		'9999-12-31T23:00:00-05:00',
	])('%s is refused for where its offset leads', async (at) => {
		expect(await messageFor(fileOf(({ events }) => (events[0].at = at)))).toBe(
			"This backup holds a date outside the years 1600 to 2999. The trouble is in the first History line's time.",
		);
	});

	test.each([
		'1600-01-01',
		'1900-01-01',
		'1969-12-31',
		'1970-01-01',
		'2106-02-07',
		'2570-04-03',
		'2999-12-31',
	])('a clock at %s makes backups that restore', async (day) => {
		jest.useFakeTimers({ now: new Date(`${day}T12:00:00Z`) });
		const written = harmed((rows) => everywhere(day).forEach((change) => change(rows)));
		expect(await madeAndRead(written)).toEqual(written);
	});

	test('a clock beyond the limits is named as the cause', async () => {
		jest.useFakeTimers({ now: new Date('9999-01-01') });
		expect(describeFailure(await failureToMake(journal))).toMatch(/this device's clock/);
	});
});

describe('making a backup', () => {
	const FAR = '0027-04-03T12:00:00.000Z';
	const titled = harmed((rows) => {
		rows.drafts[1].title = 'Passport';
		rows.matters.find(({ id }) => id === rows.focusMatterId).title = 'Rent';
	});
	const ofRent = (rows) => rows.find((row) => (row.matterId ?? row.id) === journal.focusMatterId);

	test.each([
		["the draft 'Passport'", ({ drafts }) => (drafts[1].createdAt = FAR), titled],
		["the matter 'Rent'", ({ matters }) => (ofRent(matters).createdAt = FAR), titled],
		[
			"the entry for 0027-04-03 of the matter 'Rent'",
			({ entries }) => (ofRent(entries).localDate = '0027-04-03'),
			titled,
		],
		["the History of the matter 'Rent'", ({ events }) => (ofRent(events).at = FAR), titled],
		[
			"the entries or History of a matter that can't be read",
			({ events }) => (ofRent(events).at = FAR),
			damagedJournal,
		],
	])('names %s, on screen alone', async (record, harm, whole) => {
		const failure = await failureToMake(harmed(harm, whole));
		expect(describeFailure(failure)).toContain(`The trouble is in ${record}.`);
		expect(failure.message).toBe('No backup made: far-date');
	});

	test('leaves out a focus on a closed matter, and nothing else', async () => {
		expect(await madeAndRead({ ...journal, focusMatterId: CLOSED_ID })).toEqual({
			...journal,
			focusMatterId: null,
		});
	});

	test.each(['drafts', 'matters', 'entries', 'events'])(
		'writes once a row held twice in %s',
		async (list) => {
			expect(await madeAndRead(harmed((rows) => rows[list].push(rows[list][0])))).toEqual(
				journal,
			);
		},
	);

	test('refuses a stored key with any character changed', async () => {
		const keys = ['', KEY.toLowerCase(), KEY.slice(1), `${KEY} `];
		for (const [at, right] of [...KEY].entries())
			for (const wrong of 'QPOB1q\u212a'.replace(right, ''))
				keys.push(KEY.slice(0, at) + wrong + KEY.slice(at + 1));
		for (const key of keys)
			expect(await failureToMake(EMPTY_JOURNAL, key)).toMatchObject({ fault: 'key-damaged' });
	});
});
