import { describeEvent } from '@/rules/views/history';
import { createDateFormats } from '@/utils/date-format';
import { diffWording } from '@/utils/word-diff';

const dates = createDateFormats({ locale: 'en-GB', timeZone: 'Europe/London' }, '2027-04-03');
const answer = (outcome, note = '') => JSON.stringify({ localDate: '2027-04-03', outcome, note });

test.each([
	['created', null, null, null, 'Created'],
	['completed', null, null, null, 'Marked as completed'],
	['ended', null, null, null, 'Ended and let go'],
	['reopened', null, null, null, 'Reopened'],
	['archived', null, null, null, 'Archived'],
	['restored', null, null, null, 'Restored from the archive'],
	['focused', null, null, null, 'Chosen for Focus'],
	['unfocused', null, null, null, 'Removed from Focus'],
	[
		'field_edited',
		'title',
		'Rent',
		'Rent for March',
		"Title changed from 'Rent' to 'Rent for March'",
	],
	[
		'field_edited',
		'title',
		'اجاره',
		'وام ۲',
		"Title changed from '\u2068اجاره\u2069' to '\u2068وام ۲\u2069'",
	],
	['field_edited', 'firstStep', null, 'Call $& ask', "First step added: 'Call $& ask'"],
	['field_edited', 'note', 'Late\nagain', '', "Note removed. It read 'Late again'"],
	[
		'entry_recorded',
		null,
		null,
		answer('stepped', 'Rang'),
		"Took a step on 3 Apr, with the note 'Rang'",
	],
	[
		'entry_changed',
		null,
		answer('skipped'),
		answer('stepped'),
		'Answer for 3 Apr changed from skipped to stepped',
	],
	[
		'entry_changed',
		null,
		answer('skipped'),
		answer('skipped', 'Tired'),
		"Note for 3 Apr added: 'Tired'",
	],
	[
		'entry_changed',
		null,
		answer('stepped', 'A'),
		answer('skipped', 'B'),
		"Answer for 3 Apr changed from stepped to skipped. Note changed from 'A' to 'B'",
	],
	['entry_removed', null, answer('skipped'), null, 'Undid the skip recorded for 3 Apr'],
])('%s (%s, %j, %j) reads: %s', (kind, field, before, after, sentence) => {
	expect(describeEvent({ kind, field, before, after }, dates)).toBe(sentence);
});

describe('the words that an edit changed', () => {
	const marked = (before, after) =>
		diffWording(before, after).map(
			({ kind, text }) => ({ kept: '', added: '+', removed: '-' })[kind] + text.trim(),
		);

	test('come with five words on either side', () => {
		const words = 'a b c d e f g h';
		expect(marked(`${words} late ${words}`, `${words} paid ${words}`)).toEqual([
			'… d e f g h',
			'-late',
			'+paid',
			'a b c d e …',
		]);
	});

	test.each([
		['Долг за март', 'Долг за май', ['Долг за', '-март', '+май']],
		['我担心房租', '我担心账单', ['我担心', '-房租', '+账单']],
		['Ask 👨‍👩‍👧', 'Ask 👨‍👩‍👦', ['Ask', '-👨‍👩‍👧', '+👨‍👩‍👦']],
	])('are whole in %s', (before, after, parts) => {
		expect(marked(before, after)).toEqual(parts);
	});
});
