import { fireEvent, screen } from '@testing-library/react-native';

import { generateJournal } from '../../dev/journals/generate';
import { sampleJournal } from '../../dev/journals/sample';
import { setRegion } from '../support/device/region';
import { storeJournal } from '../support/journals';
import { phone } from '../support/phone';

const ACTIONS = /^(Set as Focus|Remove from Focus|Complete|End|Reopen|Archive|Restore|Delete)$/;
const button = (name) => screen.getByRole('button', { name });

describe('in the sample journal', () => {
	beforeEach(async () => {
		await storeJournal(sampleJournal());
		await phone.launch('/matters');
	});

	test.each([
		['Active', /^Talk to/, ['Remove from Focus', 'Complete', 'End', 'Archive', 'Delete']],
		['Active', /^I owe/, ['Set as Focus', 'Complete', 'End', 'Archive', 'Delete']],
		['Done', /^The tax/, ['Reopen', 'Archive', 'Delete']],
		['Done', /^Whether/, ['Reopen', 'Archive', 'Delete']],
		['Archived', /^Selling/, ['Restore', 'Delete']],
	])('under %s, %s offers %j', async (segment, title, actions) => {
		await phone.tab(segment);
		await phone.press(title);
		expect(screen.getAllByRole('button', { name: ACTIONS })).toEqual(actions.map(button));
	});

	test("search shows a note's excerpt, and points to matches in other segments", async () => {
		await phone.type('Search matters', 'CAFE');
		phone.sees(/the café, and it was not/);
		await phone.type('Search matters', "piano dad's");
		phone.sees('Found in Archived');
		await phone.press('1 match in Archived');
		phone.sees('Selling Dad’s piano');
	});

	test('Drafts can be searched, and a screen reader can delete one', async () => {
		await phone.tab('Drafts');
		await phone.type('Search drafts', 'quiet');
		phone.sees(/^Edited/);
		await fireEvent(button(/^I said yes/), 'accessibilityAction', {
			nativeEvent: { actionName: 'delete' },
		});
		await phone.answer('Delete');
		await phone.stores({ drafts: [{ title: '' }, { title: 'Passport runs out in June?' }] });
	});

	test('a short picker lists active matters only, with no search', async () => {
		await phone.follow('/picker');
		expect(button(/^Talk to the landlord.*In focus$/)).toBeOnTheScreen();
		phone.sees(/tax return|piano|Passport/, 0);
		expect(screen.queryByLabelText('Search matters')).toBeNull();
	});

	test("the calendar pages back to the first entry, and shows a day's note", async () => {
		await phone.press(/^Talk to/, 'See the whole log');
		expect(button('Next month')).toBeDisabled();
		await phone.press('Previous month', '26 February, stepped');
		expect(button('26 February, stepped')).toBeExpanded();
		expect(screen.getAllByText(/^Found the lease/)[0]).toBeOnTheScreen();
		expect(button('Previous month')).toBeDisabled();
	});

	test.each([
		[1, 'SMTWTFS'],
		[2, 'MTWTFSS'],
		[7, 'SSMTWTF'],
	])('weekday %i starts the week as %s', async (firstWeekday, initials) => {
		setRegion({ firstWeekday });
		await phone.comeBack();
		await phone.press(/^Talk to/, 'See the whole log');
		const shown = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true }).slice(-7);
		expect(shown.map((initial) => initial.props.children).join('')).toBe(initials);
	});

	test('a long note edit tells what was added and removed, and opens in full', async () => {
		await phone.press(/^Talk to/);
		expect(
			screen.getByLabelText(/^Removed: keep · Added: kept · Removed: he will/),
		).toBeOnTheScreen();
		await phone.press('Show before and after');
		phone.sees(/^The patch .* put the rent up\.$/);
	});

	test('a link to a deleted matter reaches the not-found screen', async () => {
		await phone.press(/^Talk to/, 'Delete');
		await phone.answer('Delete');
		await phone.follow(`/matter?id=${sampleJournal().focusMatterId}`);
		phone.sees("There's nothing here");
		await phone.press('Back to Focus');
		phone.sees('Choose one matter to focus on');
	});
});

test('ten years on one matter show a short page, and lists that draw only a few rows', async () => {
	const journal = generateJournal({ seed: 1, days: 3650, habit: 'one matter' });
	await storeJournal(journal);
	await phone.launch(`/matter?id=${journal.focusMatterId}`);
	phone.sees(/^(Took a step|Skipped)$/, 3);
	phone.sees(/^· \d+ Dec 2026, /, 5);

	await phone.press('See the whole log');
	expect(screen.getAllByText(/^(Took a step|Skipped)$/).length).toBeLessThan(60);
	await phone.press('Back', 'See all History');
	expect(screen.getAllByText(/^· /).length).toBeLessThan(60);
});

test('a long picker can be searched', async () => {
	const journal = generateJournal({ seed: 1, days: 60 });
	const wanted = journal.matters.find(
		({ id, status }) => status === 'active' && id !== journal.focusMatterId,
	);
	await storeJournal(journal);
	await phone.launch('/picker');
	await phone.type('Search matters', 'zzz');
	phone.sees('Nothing matches');
	await phone.type('Search matters', wanted.title);
	await phone.press(new RegExp(`^${wanted.title}`));
	await phone.stores({ focusMatterId: wanted.id });
});
