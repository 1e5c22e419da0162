import { pickFile } from '@/services/files';

import { files } from '../support/device/files';
import { phone } from '../support/phone';

const copies = () => [...files.cache.keys()];

beforeEach(async () => {
	await phone.launch('/settings');
	files.toPick = 'Rent';
});

test('no copy of a picked file is left once it is read', async () => {
	await phone.run('Restore from backup');
	phone.sees(/is not a Setdown backup/);
	expect(copies()).toEqual([]);
});

test('nor after a pick that fails part of the way', async () => {
	files.failing = 'pick';
	await phone.run('Restore from backup');
	phone.sees("Couldn't read that file.");
	expect(copies()).toEqual([]);
});

test('nor if the page that asked for it has gone', async () => {
	const choose = phone.holdSystemScreen();
	await phone.press('Restore from backup');
	await phone.launch();
	await choose();
	expect(copies()).toEqual([]);
});

test.each(['launch', 'erase'])('one that was never read goes at the next %s', async (step) => {
	await phone.do(pickFile);
	expect(copies()).toHaveLength(1);
	await phone[step]();
	expect(copies()).toEqual([]);
});
