import { expect } from '@playwright/test';

import { capture } from '../support/acceptance-checks';
import { test } from '../support/browser';

const FIRST_DAY = Date.parse('2027-03-01T20:00:00Z');
const DAY = 86_400_000;

/** Each is in focus for two weeks, with a step finished after each. */
const MATTERS = [
	{
		title: 'The damp',
		steps: ['Find the lease', 'Ring him'],
		verb: 'Complete',
		words: 'He mended it.',
	},
	{
		title: 'The reunion',
		steps: ['Ask Sam', 'Look up trains'],
		verb: 'End',
		words: 'I stayed home.',
	},
	{ title: 'The tooth', steps: ['Find a dentist', 'Book it', 'Go along'] },
];

async function setDown(app, { title }) {
	await app.tab('Drafts');
	await capture(app, title);
	await app.press(new RegExp(`^${title}`), 'Save as matter');
	await app.sees('Set as Focus');
	await app.press('Back');
}

async function liveFortnight(app, fortnight, { title, steps }) {
	await app.answer(new RegExp(`^${title}`));
	await expect(app.page.getByRole('dialog')).toHaveCount(0);

	for (let day = 0; day < 14; day++) {
		await app.setTime(new Date(FIRST_DAY + (fortnight * 14 + day) * DAY));
		if (day % 3 === 0) await app.launch();
		else await app.tab('Matters', 'Focus');

		if (day === 0) {
			await app.press('Add a step');
			await app.page.getByRole('dialog').getByRole('textbox').fill(steps[0]);
			await app.answer('Save step');
		} else if (day % 7 === 6) {
			await app.press('This step is done');
			await app.type('Next step', steps[(day + 1) / 7] ?? '');
			await app.answer('Save step');
		}
		await expect(app.page.getByRole('dialog')).toHaveCount(0);
		if (day === 4) continue;
		await app.type('Note for today', `Day ${fortnight * 14 + day + 1} went by`);
		await app.press(day % 4 === 3 ? 'I skipped today' : 'I took a step');
		await app.sees('Undo');
	}
}

test('six weeks of steps and endings can be looked back on, and restore equal elsewhere', async ({
	app,
	page,
	otherApp,
}) => {
	test.slow();
	await app.setTime(new Date(FIRST_DAY - 3_600_000));
	await app.launch();
	for (const matter of MATTERS) await setDown(app, matter);
	await capture(app, 'A raw thought about the dentist');
	await app.tab('Focus');

	for (const [fortnight, matter] of MATTERS.entries()) {
		await app.press('Choose a matter');
		await liveFortnight(app, fortnight, matter);
		if (!matter.verb) continue;
		await app.press(new RegExp(`^${matter.title}`), matter.verb);
		await app.type('How did it turn out?', matter.words);
		await app.press('Save closing words');
		await expect(app.button('Save closing words')).toHaveCount(0);
	}

	await app.launch();
	await app.sees('Go along');
	await app.press('Look back');
	await app.sees('Day 42 went by');
	for (const [query, line] of [
		['mended', 'He mended it.'],
		['"day 17"', 'Day 17 went by'],
		['dentist', 'Find a dentist'],
	]) {
		await page.getByRole('searchbox', { name: 'Search your journal' }).fill(query);
		await app.sees(line);
	}
	await app.sees(/raw thought/, 0);

	await page.goto('/copy');
	const { text } = await app.download(app.button('Save as Markdown'));
	for (const words of ['Look up trains', 'I stayed home.', 'Day 1 went by'])
		expect(text).toContain(words);
	expect(text).not.toContain('raw thought');

	const { journal } = JSON.parse(await app.plainBackup());
	expect(journal.entries).toHaveLength(39);
	expect(journal.events.filter(({ kind }) => kind === 'step_finished')).toHaveLength(6);
	await otherApp.load(journal);
	expect(JSON.parse(await otherApp.plainBackup()).journal).toEqual(journal);
});
