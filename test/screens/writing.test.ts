import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions, Platform } from 'react-native';

import { storage, storedText } from '../support/device/storage';
import { launchIntoDraft, launchWithFocus, phone } from '../support/phone';

const FAMILY = '👨‍👩‍👧‍👦';

const sentences = (count) => 'It goes on. '.repeat(count).trim();

const DRAFT_FORMS = [
	['Capture', () => phone.launch('/capture'), 'Close'],
	['the Draft Editor', () => launchIntoDraft({ title: 'Rent' }), 'Back'],
];

describe.each(DRAFT_FORMS)('%s', (_name, open, closeButton) => {
	beforeEach(open);

	test('autosaves one second after the last keystroke, under one id', async () => {
		const { writes } = storage();
		await phone.type('Note', 'The boiler');
		await phone.wait(900);
		await phone.type('Note', 'The boiler knocks');
		await phone.wait(999);
		expect(storage().writes).toBe(writes);
		await phone.wait(1);
		await phone.stores({ drafts: [{ note: 'The boiler knocks' }] });

		await phone.type('Note', 'It stopped');
		await phone.wait(1000);
		await phone.stores({ drafts: [{ note: 'It stopped' }] });
	});

	test('writes pending text at once when a link leads away', async () => {
		await phone.type('Note', 'Half typed');
		await phone.do(() => router.dismissTo('/matters'));
		await phone.kill();
		await phone.stores({ drafts: [{ note: 'Half typed' }] });
	});

	test('gives a phone no stale text to go back to when the text size or alignment changes', async () => {
		const given = () => screen.getByLabelText('Note').props.defaultValue;
		const window = Dimensions.get('window');
		await phone.type('Note', 'Typed small');
		await phone.do(() =>
			Dimensions.set({ window: { ...window, fontScale: window.fontScale + 1 } }),
		);
		expect(given()).toBe('Typed small');
		await phone.type('Note', 'اجاره');
		expect(given()).toBe(Platform.OS === 'ios' ? 'اجاره' : 'Typed small');
	});

	test('counts near the limit, and has no native limit', async () => {
		expect(screen.getByLabelText('Note').props.maxLength).toBeUndefined();
		await phone.type('Note', FAMILY.repeat(1000));
		phone.sees(/ of 2000/, 0);
		await phone.type('Note', FAMILY.repeat(1990));
		phone.sees('1990 of 2000');
	});

	test.each([
		['a megabyte', 'worry '.repeat(175_000)],
		['a flood of combining marks', '\u0301'.repeat(24_000)],
	])('turns %s away, and keeps what was there', async (_what, pasted) => {
		await phone.type('Note', 'Kept');
		await phone.type('Note', `Kept${pasted}`);
		phone.sees(/far over the limit, so it wasn't added/);
		phone.holds('Note', 'Kept');
	});

	test('past the limit, saves what fits, says so, and asks before leaving', async () => {
		await phone.type('Note', FAMILY.repeat(2003));
		await phone.wait(1000);
		phone.sees(/^3 characters over the limit of 2000/);

		await phone.systemBack();
		await phone.answer('Cancel');
		phone.holds('Note', FAMILY.repeat(2003));
		await phone.press(closeButton);
		await phone.answer('Discard');
		phone.sees('Nothing set down yet');
		await phone.stores({ drafts: [{ note: FAMILY.repeat(2000) }] });
		expect(storedText()).not.toContain(FAMILY.repeat(2001));
	});

	test('can keep the rest as more drafts, cut between sentences', async () => {
		await phone.type('Note', sentences(400));
		await phone.press(closeButton);
		await phone.answer('Keep the rest as another draft');
		await phone.stores({ drafts: [68, 166, 166].map((count) => ({ note: sentences(count) })) });
	});

	test('a sentence added atop a nearly full note pushes no saved word out', async () => {
		const saved = `${sentences(163)} The ending.`;
		await phone.type('Note', saved);
		await phone.wait(1000);
		await phone.type('Note', `There is one more thing that I must say. ${saved}`);
		await phone.press(closeButton);
		await phone.answer('Discard');
		await phone.stores({ drafts: [{ note: saved }] });
	});

	test('moves the end of a long title to the note, and says so', async () => {
		await phone.type('Note', 'Already here');
		await phone.type('Title', `${'worry '.repeat(20)}and more`);
		phone.sees(/the rest goes to the start of the note/);
		await phone.press(closeButton);
		await phone.stores({
			drafts: [{ title: 'worry '.repeat(20).trim(), note: 'and more\nAlready here' }],
		});
	});
});

describe('Capture', () => {
	test('is one tap from launch, with the caret ready, and creates nothing while blank', async () => {
		await launchWithFocus();
		await phone.press('Set something down');
		expect(screen.getByLabelText('Title').props.autoFocus).toBe(true);
		await phone.type('Title', ' \n');
		await phone.press('Keep as draft');
		phone.sees('I took a step');
		await phone.stores({ drafts: [] });
	});

	test('leaves nothing if it is cleared after an autosave, and takes more text after that', async () => {
		await phone.launch('/capture');
		for (const title of ['Rent', '', 'Tax', '']) {
			await phone.type('Title', title);
			await phone.wait(1000);
			await phone.stores({ drafts: title ? [{ title }] : [] });
		}
		await phone.press('Close');
		await phone.tab('Drafts');
		phone.sees('No drafts.');
	});
});

describe('the Draft Editor', () => {
	test("offers the note's first line as the title, and waits for a second press", async () => {
		await launchIntoDraft({ note: '\n The boiler \nIt knocks' });
		await phone.press('Save as matter');
		phone.holds('Title', 'The boiler');
		await phone.wait(3000);
		await phone.stores({ matters: [], drafts: [{ title: '' }] });
		await phone.press('Save as matter');
		await phone.stores({ drafts: [], matters: [{ title: 'The boiler' }] });
	});

	test('a title offered from one long paragraph ends at a sentence, and the note stays whole', async () => {
		const note = `I keep thinking about the call with the bank. ${'It was about the unpaid bill '.repeat(5)}again.`;
		await launchIntoDraft({ note });
		await phone.press('Save as matter', 'Save as matter');
		await phone.stores({
			matters: [{ title: 'I keep thinking about the call with the bank.', note }],
		});
	});

	test('two quick presses make one matter of the text on screen, and no draft comes back', async () => {
		await launchIntoDraft({ title: 'Rent' });
		await phone.type('Title', 'a'.repeat(119) + FAMILY);
		const { onClick } = screen.getByRole('button', { name: 'Save as matter' }).props;
		await phone.do(() => [onClick({ nativeEvent: {} }), onClick({ nativeEvent: {} })]);
		await phone.wait(2000);
		await phone.stores({ drafts: [], matters: [{ title: 'a'.repeat(119) + FAMILY }] });
		phone.sees(/isn't here|Couldn't save/, 0);
	});

	test('deletes after asking, even with text pending', async () => {
		await launchIntoDraft({ title: 'Rent' });
		await phone.type('Note', 'Pending');
		await phone.press('Delete draft');
		await phone.answer('Delete');
		await phone.wait(2000);
		await phone.stores({ drafts: [] });
		phone.sees('Draft deleted');
	});
});

describe('the Matter Editor', () => {
	beforeEach(async () => {
		await launchWithFocus({ title: 'Rent' }, '/matter');
		await phone.press('Edit');
	});

	test.each([
		[' ', 'A matter needs a title.'],
		['a'.repeat(121), '1 character over the limit of 120.'],
	])('refuses the title %j beside its field', async (title, message) => {
		await phone.type('Title', title);
		await phone.press('Save');
		phone.sees(message);
		await phone.stores({ matters: [{ title: 'Rent' }] });
	});

	test('Cancel discards at once, and back asks only if something changed', async () => {
		await phone.type('Title', 'Changed');
		await phone.wait(1000);
		await phone.press('Cancel', 'Edit');
		phone.holds('Title', 'Rent');
		await phone.type('Title', ' Rent ');
		await phone.press('Back', 'Edit');
		await phone.type('Title', 'Changed');
		await phone.systemBack();
		await phone.answer('Discard');
		phone.sees('Remove from Focus');
		await phone.wait(3000);
		expect(storedText()).not.toContain('Changed');
		await phone.stores({ matters: [{ title: 'Rent' }] });
	});
});

test('the second half of a double tap does not press the control that took its place', async () => {
	await launchWithFocus({ title: 'Rent' }, '/matter');
	const tapAt = async (name, timestamp) => {
		await fireEvent.press(screen.getByRole('button', { name }), {
			nativeEvent: { timestamp, pageX: 90, pageY: 400 },
		});
		await phone.wait();
	};
	await tapAt('Complete', Date.now());
	await tapAt('Archive', Date.now() + 100);
	await phone.stores({ matters: [{ status: 'completed' }] });
	await tapAt('Archive', Date.now() + 1000);
	await phone.stores({ matters: [{ status: 'archived' }] });
});
