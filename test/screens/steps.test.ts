import { screen } from '@testing-library/react-native';

import { storage, storedText } from '../support/device/storage';
import { addMatter, idle, openStore } from '../support/journals';
import { launchWithFocus, phone } from '../support/phone';

const RENT = { title: 'Rent', firstStep: 'Find the lease' };

async function typeNextStep(text) {
	await phone.press('This step is done');
	await phone.type('Next step', text);
}

test('on Focus the next step takes two taps and the typing, and records no day', async () => {
	await launchWithFocus(RENT);
	phone.sees('First step');
	await typeNextStep('Ring him');
	await phone.press('Save step');
	['Next step', 'Ring him', 'I took a step'].forEach((text) => phone.sees(text));
	phone.sees('Find the lease', 0);
	await phone.stores({ matters: [{ firstStep: 'Ring him' }], entries: [] });
});

test("on the matter's page the next step may stay blank, and be added later", async () => {
	await launchWithFocus(RENT, '/matter');
	await phone.press('This step is done', 'Save step');
	['Find the lease', 'Done 3 Apr'].forEach((text) => phone.sees(text));
	await phone.press('Add a step');
	await phone.type('Next step', 'Ring him');
	await phone.press('Save step');
	['Find the lease', 'Done 3 Apr', 'Ring him'].forEach((text) => phone.sees(text));
});

test('closing the sheet finishes nothing, and Focus says that the words wait', async () => {
	await launchWithFocus(RENT);
	await typeNextStep('Ring');
	await phone.press('Close');
	phone.sees("You began writing a step. It isn't saved yet.");
	await phone.stores({ matters: [RENT] });
});

test('a step past its limit is refused, and stays in its field', async () => {
	await launchWithFocus(RENT);
	await typeNextStep('x'.repeat(201));
	await phone.press('Save step');
	phone.holds('Next step', 'x'.repeat(201));
	await phone.stores({ matters: [RENT] });
});

describe('when storage fails', () => {
	beforeEach(async () => {
		await launchWithFocus(RENT);
		await typeNextStep('Ring him');
		storage().injectFault('fail-on');
	});

	test('saving can be tried again', async () => {
		await phone.press('Save step');
		phone.sees("Couldn't save — your text is still here");
		storage().fault = null;
		await phone.press('Try again');
		await phone.stores({ matters: [{ firstStep: 'Ring him' }] });
	});

	test('the sheet stays open until its words are given up', async () => {
		await phone.press('Close');
		await phone.systemBack();
		phone.holds('Next step', 'Ring him');
		await phone.press('Discard');
		await phone.answer('Discard');
		await phone.press('Close');
		phone.sees('Save step', 0);
		expect(storedText()).not.toContain('Ring him');
	});
});

test('a closed matter takes no step, also by a link', async () => {
	const { id } = await launchWithFocus(RENT, '/matter');
	await phone.press('End');
	await phone.launch(`/step?id=${id}`);
	phone.sees('Find the lease');
	phone.sees(/^(Save step|This step is done)$/, 0);
});

test('hundreds of steps show as a short path, and a list that draws only a few', async () => {
	const store = await openStore();
	const { id } = await addMatter(store, { title: 'Rent', firstStep: 'Page 1' });
	for (let page = 1; page <= 200; page++)
		await store.saveStep({
			matterId: id,
			finishedStep: `Page ${page}`,
			nextStep: `Page ${page + 1}`,
		});
	await idle(store);
	const pages = () =>
		screen.getAllByText(/^Page \d+$/).map(({ props }) => Number(props.children.slice(5)));

	await phone.launch(`/matter?id=${id}`);
	expect(pages()).toEqual([196, 197, 198, 199, 200, 201]);
	await phone.press('See earlier steps');
	expect(pages().slice(0, 2)).toEqual([200, 199]);
	expect(pages().length).toBeLessThan(60);
});

test('Focus shows the last note before today with its day, and opens the log', async () => {
	await launchWithFocus(RENT);
	await phone.type('Note for today', 'Left a message');
	await phone.press('I skipped today');
	phone.sees('You let it rest today');
	phone.sees(/^Your last note/, 0);

	jest.setSystemTime(new Date('2027-04-20T08:00:00Z'));
	await phone.leave().then(phone.comeBack);
	['Your last note, on Saturday 3 April', 'Left a message'].forEach((text) => phone.sees(text));
	await phone.press('Last 14 days');
	['Daily log', 'April 2027', 'Left a message'].forEach((text) => phone.sees(text));
});
