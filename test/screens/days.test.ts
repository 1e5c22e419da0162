import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setRegion } from '../support/device/region';
import { storedText } from '../support/device/storage';
import { launchWithFocus, phone } from '../support/phone';

const at = (instant) => jest.setSystemTime(new Date(instant));
const seesEarlierNote = (...texts) =>
	[...texts, 'Keep as draft'].forEach((text) => phone.sees(text));
const dots = () => screen.getAllByRole('img').map((dot) => dot.props['aria-label']);

test('recording is one tap from launch, and is announced', async () => {
	await launchWithFocus();
	await phone.press('I took a step');
	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
		'You took a step today',
	);
	expect(dots().slice(-2)).toEqual(['2 April, no entry', '3 April, stepped']);
});

test('a note can come before or after the answer, and outlasts a change and an Undo', async () => {
	await launchWithFocus();
	await phone.type('Note for today', 'Before');
	await phone.press('I skipped today', "Change today's answer", 'I took a step');
	await phone.stores({ entries: [{ outcome: 'stepped', note: 'Before' }] });

	await phone.type('Note for today', 'After');
	await phone.press('Save note');
	await phone.stores({ entries: [{ note: 'After' }] });
	await phone.press('Undo');
	await phone.stores({ entries: [] });
	phone.holds('Note for today', 'After');
});

test.each([
	['the app', () => phone.leave()],
	['the tab', () => phone.tab('Matters')],
])('a note on a recorded day is saved on leaving %s', async (_what, leave) => {
	await launchWithFocus();
	await phone.press('I took a step');
	await phone.type('Note for today', 'Half typed');
	await leave();
	await phone.stores({ entries: [{ note: 'Half typed' }] });
});

test('a note that would replace saved words waits for "Save note"', async () => {
	await launchWithFocus();
	await phone.type('Note for today', 'Rang them');
	await phone.press('I took a step');
	await phone.type('Note for today', 'R');
	await phone.leave();
	await phone.launch();
	phone.holds('Note for today', 'R');
	await phone.stores({ entries: [{ note: 'Rang them' }] });
});

test('a note for a matter that has left Focus shows with its matter, and can be discarded', async () => {
	await launchWithFocus();
	await phone.type('Note for today', 'Half typed');
	await phone.press(/^Rent/, 'Complete', 'Back');
	seesEarlierNote('Rent', 'Half typed');
	await phone.press('Discard');
	await phone.answer('Discard');
	expect(storedText()).not.toContain('Half typed');
});

test("after travelling west, a later day's note is not written over the saved one", async () => {
	setRegion({ timeZone: 'Asia/Tokyo' });
	await launchWithFocus();
	await phone.type('Note for today', 'Of the 3rd');
	await phone.press('I took a step');
	at('2027-04-03T16:00:00Z');
	await phone.leave().then(phone.comeBack);
	await phone.type('Note for today', 'Of the 4th');

	setRegion({ timeZone: 'America/Lima' });
	await phone.press('I skipped today');
	await phone.leave().then(phone.comeBack);
	phone.holds('Note for today', 'Of the 3rd');
	seesEarlierNote('Sunday 4 April', 'Of the 4th');
	await phone.stores({ entries: [{ localDate: '2027-04-03', note: 'Of the 3rd' }] });
});

test('a note past its limit is refused, and stays', async () => {
	await launchWithFocus();
	await phone.type('Note for today', 'a'.repeat(282));
	await phone.press('I took a step');
	phone.sees('2 characters over the limit of 280.');
	await phone.stores({ entries: [] });
});

describe('at midnight', () => {
	beforeEach(async () => {
		at('2027-04-03T22:59:00Z');
		await launchWithFocus();
	});

	test.each([[['Undo']], [["Change today's answer", 'I skipped today']], [['Save note']]])(
		'%j on the day that ended writes nothing, says so, and keeps the text',
		async (presses) => {
			await phone.press('I took a step');
			await phone.type('Note for today', 'Typed late');
			at('2027-04-03T23:01:00Z');
			await phone.press(...presses);

			phone.sees(/^A new day has begun/);
			phone.sees('Sunday 4 April');
			phone.holds('Note for today', '');
			seesEarlierNote('Saturday 3 April', 'Typed late');
			await phone.stores({
				entries: [{ localDate: '2027-04-03', outcome: 'stepped', note: '' }],
			});
		},
	);

	test("a saved note that was touched but not changed doesn't start the next day", async () => {
		await phone.type('Note for today', 'Rang');
		await phone.press('I took a step');
		await phone.type('Note for today', 'Rang ');
		await phone.leave();
		at('2027-04-04T08:00:00Z');
		await phone.comeBack();
		phone.holds('Note for today', '');
	});

	test('a first answer goes to the day of the tap, and its note stays with the day before', async () => {
		await phone.type('Note for today', 'Typed before');
		at('2027-04-03T23:01:00Z');
		await phone.wait(1000);
		await phone.type('Note for today', 'Typed before, and after');
		await phone.press('I took a step');
		await phone.stores({ entries: [{ localDate: '2027-04-04', note: '' }] });
		phone.sees('A new day has begun, so this is recorded for 4 April.');
		seesEarlierNote('Saturday 3 April', 'Typed before, and after');
	});

	test('the note of an undone day is there tomorrow, and can be kept as a draft', async () => {
		await phone.type('Note for today', 'Rang them');
		await phone.press('I took a step', 'Undo');
		at('2027-04-04T08:00:00Z');
		await phone.launch();
		seesEarlierNote('Saturday 3 April', 'Rang them');
		await phone.press('Keep as draft');
		phone.sees('Rang them', 0);
		await phone.stores({ entries: [], drafts: [{ note: 'Rang them' }] });
	});

	test.each([
		['coming back to the app', () => phone.leave().then(phone.comeBack)],
		['showing Focus', () => phone.tab('Drafts', 'Focus')],
	])('no timer turns the day, but %s does', async (_when, act) => {
		await phone.wait(120_000);
		phone.sees('Saturday 3 April');
		await act();
		phone.sees('Sunday 4 April');
	});
});

test('an entry from Tokyo keeps its date in Lima, where it is still to come', async () => {
	setRegion({ timeZone: 'Asia/Tokyo' });
	at('2027-04-03T16:00:00Z');
	await launchWithFocus();
	await phone.press('I took a step');
	setRegion({ timeZone: 'America/Lima' });
	await phone.leave().then(phone.comeBack);

	expect(dots().at(-1)).toBe('3 April, no entry');
	await phone.press('I skipped today', /^Rent/);
	phone.sees('Sunday 4 April');
	await phone.stores({ entries: [{ localDate: '2027-04-04' }, { localDate: '2027-04-03' }] });
});

test.each([
	['Europe/London', '2027-03-28T23:30:00Z', 29, 'March'],
	['America/Santiago', '2027-09-14T03:30:00Z', 14, 'September'],
	['Australia/Lord_Howe', '2027-04-13T14:00:00Z', 14, 'April'],
])(
	'at 00:30 after clocks change in %s there are 14 days in a row',
	async (timeZone, now, last, month) => {
		setRegion({ timeZone });
		at(now);
		await launchWithFocus();
		expect(dots()).toEqual(
			Array.from({ length: 14 }, (_, index) => `${last - 13 + index} ${month}, no entry`),
		);
	},
);

test("dates follow the region, with the year once it isn't this one", async () => {
	setRegion({ languageTag: 'en-US', timeZone: 'America/New_York', uses24hourClock: false });
	await launchWithFocus({ title: 'Rent' }, '/matter');
	phone.sees('Created · Apr 3, 4:12 AM');
	at('2028-01-02T12:00:00Z');
	await phone.leave().then(phone.comeBack);
	phone.sees('Created · Apr 3, 2027, 4:12 AM');
});
