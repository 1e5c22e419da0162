import { screen } from '@testing-library/react-native';

import { sampleJournal } from '../../dev/journals/sample';
import { backupText } from '../../dev/web-app';
import { addMatter, openStore, storeJournal } from '../support/journals';
import { phone } from '../support/phone';

const titles = () => screen.getAllByText(/^(Step|école)/).map(({ props }) => props.children);

test('Sort orders by age, last change or title, and only the default lifts the focus', async () => {
	const store = await openStore();
	const ids = [];
	for (const title of ['Step 10', 'Step 9', 'école']) {
		ids.push((await addMatter(store, { title })).id);
		jest.advanceTimersByTime(86_400_000);
	}
	await store.setFocus(ids[1]);
	await store.saveMatter({ id: ids[0], title: 'Step 10', note: 'Edited', firstStep: '' });
	await phone.launch('/matters');
	phone.sees('3 Apr');

	for (const [name, expected] of [
		['Oldest', ['Step 10', 'Step 9', 'école']],
		['Last changed', ['Step 10', 'école', 'Step 9']],
		['Title', ['école', 'Step 9', 'Step 10']],
		['Newest', ['Step 9', 'école', 'Step 10']],
	]) {
		await phone.press('Sort');
		await phone.tap(screen.getByRole('radio', { name }));
		expect(titles()).toEqual(expected);
	}
});

test("a Done row shows its day and closing words, and the picker each matter's step", async () => {
	await storeJournal(sampleJournal());
	await phone.launch();
	await phone.press('Choose a different matter');
	phone.sees('Suggest a walk');

	await phone.press('Close');
	await phone.tab('Matters', 'Done');
	expect(screen.getByRole('button', { name: /^The tax return/ })).toHaveTextContent(
		/It took one evening.*30 Jan/,
	);
});

test('a new install speaks of privacy, and restores a backup from its first screen', async () => {
	await phone.launch();
	phone.sees('Your words stay on this device.');
	await phone.pickBackup(backupText(sampleJournal()));
	await phone.run('Restore');
	await phone.press('Done');
	phone.sees('Talk to the landlord about the damp');
});
