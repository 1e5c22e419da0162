import { AccessibilityInfo } from 'react-native';

import { addMatter, openStore } from '../support/journals';
import { launchWithFocus, phone } from '../support/phone';

const QUESTION = 'How did it turn out?';

async function saveWords(text) {
	await phone.type(QUESTION, text);
	await phone.press('Save closing words');
}

test.each([
	['Complete', 'This is resolved'],
	['End', 'You let this go'],
])('%s marks the ending on the page, with its dates and no toast', async (action, heading) => {
	await launchWithFocus({ title: 'Rent' }, '/matter');
	jest.setSystemTime(new Date('2027-05-14T08:00:00Z'));
	await phone.press(action);
	phone.sees(heading);
	phone.sees('Set down on 3 Apr, closed on 14 May.');
	phone.sees(/^(Moved to|Choose a matter)/, 0);
	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(heading);

	await phone.press('Archive');
	phone.sees(heading);
});

describe('closing words', () => {
	let id;
	beforeEach(async () => {
		({ id } = await launchWithFocus({ title: 'Rent' }, '/matter'));
		await phone.press('Complete');
		await saveWords('He agreed');
		await phone.press('Change closing words');
	});

	test('can be changed, and stay in History after Reopen', async () => {
		await saveWords('He agreed at once');
		phone.sees('He agreed at once');
		await phone.press('Reopen');
		phone.sees('He agreed at once', 0);
		phone.sees(/^Closing words changed from 'He agreed' to 'He agreed at once'/);
	});

	test('stay as they were on Cancel', async () => {
		await phone.type(QUESTION, 'Never mind');
		await phone.press('Cancel');
		await phone.launch(`/matter?id=${id}`);
		phone.sees('He agreed');
	});

	test('show an unsaved change again after a kill, and are not replaced by it', async () => {
		await phone.type(QUESTION, 'He agreed, and');
		await phone.leave();
		await phone.launch(`/matter?id=${id}`);
		phone.holds(QUESTION, 'He agreed, and');
		await phone.stores({ matters: [{ closingWords: 'He agreed' }] });
	});
});

describe('with another active matter', () => {
	let tooth;
	beforeEach(async () => {
		tooth = await addMatter(await openStore(), { title: 'Tooth' });
		await launchWithFocus({ title: 'Rent' }, '/matter');
	});

	test('ending the one in focus offers to choose the next, and then shows it', async () => {
		await phone.press('End', 'Choose a matter', /^Tooth/);
		phone.sees('I took a step');
		await phone.stores({ focusMatterId: tooth.id });
	});

	test("ending one that isn't in focus offers nothing", async () => {
		await phone.press('Remove from Focus', 'End');
		phone.sees('Choose a matter', 0);
	});
});

test.each([
	['First step', ['Add a step'], ['Close', 'Complete']],
	[QUESTION, ['Complete'], ['Reopen']],
])('words left in "%s" when its field goes are offered on Focus', async (label, before, after) => {
	await launchWithFocus({ title: 'Rent' }, '/matter');
	await phone.press(...before);
	await phone.type(label, 'Half a thought');
	await phone.press(...after, 'Back', 'Keep as draft');
	await phone.stores({ drafts: [{ note: 'Half a thought' }] });
});
