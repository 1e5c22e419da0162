import { screen } from '@testing-library/react-native';

import { generateJournal } from '../../dev/journals/generate';
import { sampleJournal } from '../../dev/journals/sample';
import { storage } from '../support/device/storage';
import { addMatter, draftOf, openStore, storeJournal } from '../support/journals';
import { phone } from '../support/phone';

const button = (name) => screen.getByRole('button', { name });

async function search(text) {
	await phone.type('Search your journal', text);
	await phone.wait();
}

describe('in the sample journal', () => {
	beforeEach(async () => {
		jest.setSystemTime(new Date('2027-03-18T12:00:00Z'));
		await storeJournal(sampleJournal());
		await phone.launch('/look-back');
	});

	test('a day tells its answer, note and finished step, and opens its matter', async () => {
		await phone.press(
			/^Talk to the landlord.*Took a step Sent it\. Finished a step Write to him$/,
		);
		expect(button('Edit')).toBeOnTheScreen();
		phone.sees('Talk to the landlord about the damp');
	});

	test("days to come, and days before the first matter, aren't days with no entry", async () => {
		expect(screen.getByLabelText('18 March, no entry')).toBeOnTheScreen();
		expect(screen.getByLabelText('19 March')).toBeOnTheScreen();
		await phone.press('Previous month', 'Previous month');
		expect(screen.getByLabelText('18 January')).toBeOnTheScreen();
		expect(button('19 January, set down')).toBeOnTheScreen();
		expect(button('Previous month')).toBeDisabled();
	});

	test('a search marks its matches, finds no draft, and gives the month back', async () => {
		await phone.press('Previous month');
		await search('LEASE');
		phone.sees('lease', 3);
		await search('passport');
		phone.sees('Nothing matches');
		await search('"');
		phone.sees('February 2027');
	});

	test('an ending shows its closing words, until its matter is reopened', async () => {
		await phone.press('March 2027, choose a month', 'Jan');
		await phone.press(/^The tax return Completed It took one evening/, 'Reopen', 'Back');
		phone.sees('January 2027');
		phone.sees(/^Completed|forty pounds/, 0);
	});
});

test('a journal of drafts has nothing to look back on', async () => {
	await (await openStore()).saveDraft(draftOf({ title: 'Tooth' }));
	await phone.launch('/look-back');
	phone.sees('Nothing to look back on yet');
	phone.sees('Tooth', 0);
});

test('it opens on the last month lived, and a wrong clock adds one year to choose', async () => {
	const store = await openStore();
	for (const day of ['2570-06-15', '2027-01-15', '2027-03-15']) {
		jest.setSystemTime(new Date(day));
		await addMatter(store, { title: 'Rent' });
	}
	await phone.launch('/look-back');
	await phone.press('March 2027, choose a month');
	expect(screen.getAllByRole('radio')).toHaveLength(2);
	await phone.press('Feb');
	phone.sees('A quiet month');
});

test('in ten years, a month is three taps away, and matches come a few at a time', async () => {
	await storeJournal(generateJournal({ seed: 1, days: 3650, habit: 'one matter' }));
	await phone.launch('/look-back');
	await phone.press('December 2026, choose a month');
	await phone.tap(screen.getByRole('radio', { name: '2017' }));
	await phone.press('May');
	phone.sees(/^Wednesday,? 31 May 2017$/);

	await search('e');
	phone.sees(/^\d+ \w+ 2026$/, 20);
	await phone.press('Show earlier matches');
	phone.sees(/^\d+ \w+ 2026$/, 40);
});

test("when History can't be read, the rest shows, and trying again mends it", async () => {
	await storeJournal(generateJournal({ seed: 1, days: 400 }));
	await phone.launch('/drafts');
	const failing = jest.spyOn(storage(), 'read').mockImplementation(() => {
		throw new Error('I/O error');
	});
	await phone.follow('/look-back');
	phone.sees(/^Your finished steps couldn't be read/);
	phone.sees(/^Thursday,? 31 December 2026$/);
	phone.sees('Finished a step', 0);

	failing.mockRestore();
	await phone.press('Try again');
	phone.sees(/^Your finished steps couldn't be read/, 0);
	expect(screen.getAllByText('Finished a step')).not.toHaveLength(0);
});
