import fc from 'fast-check';

import { describeChanges, describeEvent, needsMarks } from '@/rules/views/history';
import { createDateFormats } from '@/utils/date-format';
import { diffWording, partsByLine } from '@/utils/word-diff';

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
	['field_edited', 'note', '', 'Hello!\nسلام!', "Note added: 'Hello! \u2068سلام!\u2069'"],
	['field_edited', 'title', 'The  rent', 'The rent', "Title changed. Space removed after 'The'"],
	['field_edited', 'title', 'Anyway', 'Any way', "Title changed from 'Anyway' to 'Any way'"],
	[
		'entry_changed',
		null,
		answer('skipped', 'Too tired'),
		answer('skipped', 'Too  tired'),
		"Note for 3 Apr changed. Space added after 'Too'",
	],
	['field_edited', 'firstStep', null, 'Call $& ask', "Step added: 'Call $& ask'"],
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
	const at = '2027-04-02T22:30:00Z';
	expect(describeEvent({ kind, field, before, after, at }, dates)).toBe(sentence);
});

test.each([
	['entry_recorded', null, answer('skipped'), 'Skipped'],
	['entry_recorded', null, answer('stepped', 'Rang'), "Took a step, with the note 'Rang'"],
	[
		'entry_changed',
		answer('skipped'),
		answer('stepped'),
		'Answer changed from skipped to stepped',
	],
	[
		'entry_changed',
		answer('skipped'),
		answer('skipped', 'Tired'),
		"Note for the day added: 'Tired'",
	],
	['entry_removed', answer('stepped'), null, "Undid the day's step"],
])("%s (%j, %j) leaves the day to the line's own date: %s", (kind, before, after, sentence) => {
	const at = '2027-04-02T23:30:00Z';
	expect(describeEvent({ kind, field: null, before, after, at }, dates)).toBe(sentence);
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

describe('a change of spacing', () => {
	const SIGNS = { kept: '', added: '+', removed: '-' };
	const shown = (before, after) =>
		partsByLine(diffWording(before, after)).map((line) =>
			line
				.map(({ kind, text }) => SIGNS[kind] + text)
				.join('')
				.trim(),
		);

	test.each([
		['Late again', 'Late\nagain', ['Late +¶', 'again'], "Line break added after 'Late'"],
		['Late again', 'Late \nagain', ['Late +¶', 'again'], "Line break added after 'Late'"],
		['Late\nagain', 'Late\n\nagain', ['Late +¶', 'again'], "Line break added after 'Late'"],
		['Late\nagain', 'Late again', ['Late -¶ again'], "Line break removed after 'Late'"],
		['Late again', 'Late  again', ['Late +• again'], "Space added after 'Late'"],
		['Late \nagain', 'Late\nagain', ['Late -•', 'again'], "Space removed after 'Late'"],
		['Late again', 'Late\tagain', ['Late +• again'], "Spacing changed after 'Late'"],
		['房租账单', '房租\n账单', ['房租 +¶', '账单'], "Line break added after '租'"],
	])('from %j to %j is marked in its place, and said', (before, after, lines, sentence) => {
		expect(shown(before, after)).toEqual(lines);
		for (const [field, name] of [
			['note', 'Note'],
			['firstStep', 'Step'],
		]) {
			const event = { kind: 'field_edited', field, before, after };
			expect(needsMarks(event)).toBe(true);
			expect(describeEvent(event, dates)).toBe(`${name} changed. ${sentence}`);
		}
	});

	test('in a long note comes with five words on either side', () => {
		const words = 'a b c d e f g h';
		expect(shown(`${words} ${words}`, `${words}\n${words}`)).toEqual([
			'… d e f g h +¶',
			'a b c d e …',
		]);
	});

	test('shows beside a change of words elsewhere', () => {
		expect(shown('Late again on Monday', 'Late\nagain on Friday')).toEqual([
			'Late +¶',
			'again on -Monday +Friday',
		]);
	});

	test('is not made up where a word joins or leaves the end of a line', () => {
		expect(shown('Late\nagain', 'Late rent\nagain')).toEqual(['Late +rent', 'again']);
		expect(shown('Late rent\nagain', 'Late\nagain')).toEqual(['Late -rent', 'again']);
	});

	test('any two wordings that differ show a mark, and say a change', () => {
		const piece = fc.constantFrom('a', 'b', '租', 'س', ' ', ' ', '\n', '\r\n', '\t', '\u3000');
		const pieces = fc.array(piece, { maxLength: 4 }).map((list) => list.join(''));
		fc.assert(
			fc.property(pieces, pieces, pieces, pieces, (start, old, fresh, end) => {
				const [before, after] = [old, fresh].map((middle) => (start + middle + end).trim());
				const parts = diffWording(before, after);
				const isMarked = partsByLine(parts)
					.flat()
					.some(({ kind }) => kind !== 'kept');
				expect(isMarked).toBe(before !== after);
				expect(describeChanges(parts).length > 0).toBe(before !== after);
			}),
			{ seed: 1, numRuns: 2000 },
		);
	});
});
