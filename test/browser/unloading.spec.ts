import { expect } from '@playwright/test';

import { test } from '../support/browser';
import { journalOf, numbered } from '../support/lists';

/** Starts counting what the page itself receives, and returns the way to read the count. */
async function count(page, type) {
	const seen = await page.evaluateHandle((name) => {
		const events = [];
		document.addEventListener(name, (event) => events.push(event), true);
		return events;
	}, type);
	return () => seen.evaluate(({ length }) => length);
}

async function matterTitles(app) {
	const { matters, drafts } = JSON.parse(await app.plainBackup()).journal;
	expect(drafts).toEqual([]);
	return matters.sort((a, b) => b.createdAt.localeCompare(a.createdAt)).map(({ title }) => title);
}

test('nine typed worries become nine matters, one in focus, in 16 taps', async ({ app, page }) => {
	await app.launch();
	const taps = await count(page, 'pointerdown');
	await app.press('Set something down');
	await expect(app.field('Title')).toBeFocused();
	for (const [index, worry] of numbered(9).entries()) {
		await page.keyboard.type(worry);
		await app.press(index < 8 ? 'Keep and add another' : 'Keep as draft');
	}
	await app.tab('Drafts');
	await app.press('Select', 'Select all', 'Save as matters', 'Choose a matter');
	await app.answer('Worry 7.');
	await app.sees('I took a step');
	expect(await taps()).toBe(16);
	expect(await matterTitles(app)).toEqual(numbered(9).reverse());
});

test('forty pasted lines become forty matters in five taps and the paste', async ({
	app,
	page,
	context,
}) => {
	await context.grantPermissions(['clipboard-read', 'clipboard-write']);
	await app.launch();
	await page.evaluate((text) => navigator.clipboard.writeText(text), numbered(40).join('\n'));
	const taps = await count(page, 'pointerdown');
	await app.press('Set something down');
	await expect(app.field('Title')).toBeFocused();
	await page.keyboard.press('ControlOrMeta+V');
	await app.press('Keep as 40 drafts', 'Select', 'Select all', 'Save as matters');
	await app.sees('40 drafts are now matters');
	expect(await taps()).toBe(5);
	expect(await matterTitles(app)).toEqual(numbered(40));
});

test('"Keep and add another" never takes the focus from the title, and brings it from the note', async ({
	app,
	page,
}) => {
	await page.goto('/capture');
	await app.type('Title', 'Rent');
	const blurs = await count(page, 'focusout');
	await app.press('Keep and add another');
	await page.keyboard.type(' Tax');
	await expect(app.field('Title')).toHaveValue(' Tax');
	expect(await blurs()).toBe(0);

	await app.type('Note', 'By Friday');
	await app.press('Keep and add another');
	await page.keyboard.type('Tooth');
	await expect(app.field('Title')).toHaveValue('Tooth');
	await expect(app.field('Note')).toHaveValue('');
	await app.sees('2 drafts kept');
});

test.describe('with a finger', () => {
	test.use({ hasTouch: true });

	test('a long press ticks a draft, a tap the next, and Escape leaves', async ({
		app,
		page,
		context,
	}) => {
		await app.load(journalOf({ drafts: numbered(3) }));
		await app.tab('Drafts');
		const { x, y } = await app.button(/^Worry 2/).boundingBox();
		const screen = await context.newCDPSession(page);
		const touch = (type, touchPoints) =>
			screen.send('Input.dispatchTouchEvent', { type, touchPoints });
		await touch('touchStart', [{ x: x + 40, y: y + 25 }]);
		await app.sees('1 selected');
		await touch('touchEnd', []);
		await page.getByRole('checkbox', { name: /^Worry 3/ }).tap();
		await app.sees('2 selected');

		await page.keyboard.press('Escape');
		await expect(page.getByRole('checkbox')).toHaveCount(0);
	});
});

test('by keyboard, the actions are reached without passing the rows', async ({ app, page }) => {
	await app.load(journalOf({ drafts: numbered(1000) }));
	await app.tab('Drafts');
	await app.button('Select').press('Enter');
	for (const key of ['Shift+Tab', 'Shift+Tab', 'Enter']) await page.keyboard.press(key);
	await app.sees('1,000 selected');
	expect(await page.getByRole('checkbox').count()).toBeLessThan(80);
	for (const key of ['Tab', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
	await app.sees('1,000 drafts are now matters');
});
