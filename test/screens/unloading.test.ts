import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { storage } from '../support/device/storage';
import { openStore } from '../support/journals';
import { phone } from '../support/phone';

const titled = (...titles) => titles.map((title) => ({ title }));
const tick = (name) => phone.tap(screen.getByRole('checkbox', { name }));

/** Keeps the next write under way, until the function that this returns is called. */
function holdNextWrite() {
	let finish;
	const held = new Promise((resolve) => (finish = resolve));
	jest.spyOn(storage(), 'write').mockImplementationOnce((pairs) =>
		held.then(() => storage().write(pairs)),
	);
	return finish;
}

describe('"Keep and add another"', () => {
	beforeEach(() => phone.launch('/capture'));

	test('keeps each page as its own draft, and a blank one as nothing', async () => {
		await phone.type('Title', 'Rent');
		await phone.press('Keep and add another');
		await phone.wait(3000);
		await phone.press('Keep and add another');
		await phone.type('Title', 'Tax');
		await phone.wait(1000);
		await phone.press('Keep and add another');
		phone.sees('2 drafts kept');
		await phone.press('Close');
		await phone.stores({ drafts: titled('Rent', 'Tax') });
	});

	test('gives the words back when the write fails, and then keeps them once', async () => {
		await phone.type('Title', 'Re');
		await phone.wait(1000);
		await phone.type('Title', 'Rent');
		storage().injectFault('fail-on');
		await phone.press('Keep and add another');
		phone.sees('Not saved');
		phone.holds('Title', 'Rent');
		storage().relaunch();
		await phone.press('Try again');
		await phone.stores({ drafts: titled('Rent') });
	});

	test.each([
		['succeeds', () => {}, titled('Rent', 'Tax')],
		['fails', () => storage().injectFault('fail-on'), titled('Rent\nTax')],
	])('loses no key typed during a write that %s', async (_outcome, prepare, drafts) => {
		await phone.type('Title', 'Rent');
		const finishWrite = holdNextWrite();
		await phone.press('Keep and add another');
		await phone.type('Title', 'Tax');
		prepare();
		await phone.do(finishWrite);
		storage().relaunch();
		await phone.press('Keep as draft');
		await phone.stores({ drafts });
	});

	test('asks about text past a limit', async () => {
		await phone.type('Note', 'It goes on. '.repeat(200));
		await phone.press('Keep and add another');
		await phone.answer('Keep the rest as another draft');
		await phone.type('Title', 'Tax');
		await phone.press('Keep as draft');
		await phone.stores({ drafts: [{}, {}, { title: 'Tax', note: '' }] });
	});
});

describe('several lines in Capture', () => {
	beforeEach(async () => {
		await phone.launch('/capture');
		await phone.type('Title', '# Home\n- Rent\n- [x] Tax');
		await phone.type('Note', 'By Friday');
	});

	test.each([0, 1000])(
		'become drafts in place of the one, %i ms after the last key',
		async (pause) => {
			await phone.wait(pause);
			await phone.press('Keep as 3 drafts');
			phone.sees(/^Edited/, 3);
			await phone.wait(3000);
			await phone.stores({
				drafts: [...titled('Tax', 'Rent'), { title: 'Home', note: 'By Friday' }],
			});
		},
	);

	test.each(['Keep as draft', 'Close'])('stay one draft on "%s"', async (button) => {
		await phone.press(button);
		await phone.stores({ drafts: titled('# Home\n- Rent\n- [x] Tax') });
	});

	test('are not offered where they hold one item', async () => {
		await phone.type('Title', 'Rent\n\n');
		phone.sees(/^Keep as \d/, 0);
	});
});

describe('selecting drafts', () => {
	beforeEach(async () => {
		const drafts = ['Rent', 'Tax', 'Tax code'].map((title) => ({ title, note: '' }));
		await (await openStore()).addDrafts([...drafts, { title: '', note: 'No name' }]);
		await phone.launch('/drafts');
	});

	test('says which stayed and why, and offers to choose a matter', async () => {
		await phone.press('Select', 'Select all', 'Save as matters');
		phone.sees('3 drafts are now matters');
		phone.sees('1 draft stayed here, because a matter needs a title.');
		phone.sees('No name', 2);
		await phone.press('Choose a matter', 'Rent');
		phone.sees('I took a step');
	});

	test('acts only on those that a search shows, and asks once before deleting', async () => {
		await phone.press('Select');
		await tick(/^Rent/);
		await phone.type('Search drafts', 'tax');
		await phone.press('Select all', 'Delete selected drafts');
		phone.sees('Delete 2 drafts?');
		await phone.answer('Delete');
		await phone.stores({ drafts: titled('', 'Rent') });
	});

	test('keeps the ticks when the write fails', async () => {
		await phone.press('Select', 'Select all');
		storage().injectFault('fail-on');
		await phone.press('Save as matters');
		phone.sees('Your drafts are as they were.');
		phone.sees('4 selected');
	});

	test('starts with a long press, and ends with the back button', async () => {
		const listen = jest.spyOn(BackHandler, 'addEventListener');
		await fireEvent(screen.getByRole('button', { name: /^Rent/ }), 'longPress', {});
		expect(screen.getByRole('checkbox', { name: /^Rent/ })).toBeChecked();
		await phone.do(listen.mock.lastCall[1]);
		expect(screen.queryAllByRole('checkbox')).toEqual([]);
	});
});
