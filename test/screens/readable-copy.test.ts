import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { generateJournal } from '../../dev/journals/generate';
import { sampleJournal } from '../../dev/journals/sample';
import { files } from '../support/device/files';
import { storage } from '../support/device/storage';
import { storeJournal } from '../support/journals';
import { phone } from '../support/phone';

const choose = (role, name) => phone.tap(screen.getByRole(role, { name }));

async function savedMarkdown() {
	await phone.run('Save as Markdown');
	return files.shared.at(-1).text;
}

beforeEach(async () => {
	await storeJournal(sampleJournal());
	await phone.launch('/copy');
});

test('drafts and History go only when asked for, and the name holds no title', async () => {
	const usual = await savedMarkdown();
	expect(usual).toContain('## The tax return');
	expect(usual).not.toMatch(/Passport runs out|History/);
	expect(files.shared[0].name).toBe('setdown-copy-2027-04-03.md');

	await phone.flip('Include drafts');
	await phone.flip('Include History');
	expect(await savedMarkdown()).toMatch(/Title changed from 'The damp'[^]*## Passport runs out/);
});

test("a matter's copy starts with that matter alone", async () => {
	await phone.launch(`/copy?id=${sampleJournal().focusMatterId}`);
	expect((await savedMarkdown()).match(/^## .*/gm)).toEqual([
		expect.stringMatching(/^## Talk to/),
	]);
});

test.each(['gone', ''])('a link to a copy of the matter %j offers no other copy', async (id) => {
	phone.sees('Save as PDF');
	await phone.launch(`/copy?id=${id}`);
	phone.sees('Save as PDF', 0);
});

test('an unticked matter stays out, though the sheet was only closed', async () => {
	await phone.press('Which matters');
	await choose('checkbox', /^The tax return/);
	await phone.press('Close');
	const text = await savedMarkdown();
	expect(text).toContain('## Talk to');
	expect(text).not.toContain('The tax return');
});

test('a copy of nothing says so, and is not saved', async () => {
	await phone.press('Which matters', 'Select none', 'Done', 'Save as PDF');
	phone.sees(/^Nothing would go/);
	expect(files.shared).toEqual([]);
});

test('a copy can start from a chosen day', async () => {
	await phone.press('Which period');
	await choose('radio', 'Since a day');
	await phone.press('Previous month', '6 March');
	expect(await savedMarkdown()).toContain(
		'### Daily log\n\n- 6 Mar 2027 · Skipped · Long shift.',
	);
});

test('while History fails to be read, no part of a copy is saved as the whole', async () => {
	await storeJournal(generateJournal({ seed: 1, days: 200 }));
	await phone.launch('/settings');
	const read = jest.spyOn(storage(), 'read').mockImplementation(() => {
		throw new Error('I/O error');
	});
	await phone.press('Make a readable copy');
	await phone.flip('Include History');
	await phone.press('Save as Markdown');
	phone.sees(/^Couldn't prepare the preview/);
	expect(files.shared).toEqual([]);

	read.mockRestore();
	await phone.press('Try again');
	await screen.findByText('Setdown journal');
	expect(await savedMarkdown()).toContain('### History');
});

test('a PDF has its fonts within it, and one set of margins', async () => {
	await phone.offline(() => phone.run('Save as PDF'));
	const [{ html, margins }] = files.printed;
	expect(html.match(/url\("\w+:/g)).toEqual(Array(3).fill('url("data:'));
	expect(html.includes('@page')).toBe(Platform.OS === 'android');
	expect(margins.left).toBeGreaterThan(0);
	expect(files.shared).toMatchObject([
		{ name: 'setdown-copy-2027-04-03.pdf', text: `%PDF${html}` },
	]);
});

test('only the PDF that was shared stays in the cache, and only until the next launch', async () => {
	await phone.run('Save as PDF');
	expect([...files.cache.keys()]).toEqual([expect.stringContaining('/outgoing/')]);
	files.cache.set('file:///cache/Print/interrupted.pdf', Buffer.from('Rent'));
	await phone.launch();
	expect(files.cache.size).toBe(0);
});

test.each(['print', 'read', 'write', 'share'])(
	'a failure to %s is shown, and leaves no PDF',
	async (call) => {
		files.failing = call;
		await phone.run('Save as PDF');
		phone.sees(/^Couldn't make the file/);
		expect(files.cache.size).toBe(0);
	},
);
