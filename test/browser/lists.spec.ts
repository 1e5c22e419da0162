import { expect } from '@playwright/test';

import { test } from '../support/browser';
import { journalOf, numbered } from '../support/lists';

const rows = (page) => page.getByRole('button', { name: /^Worry \d/, includeHidden: true });

async function capture(app, title) {
	await app.press('Set something down');
	await app.type('Title', title);
	await app.press('Keep as draft');
	await app.page.getByRole('button', { name: title }).waitFor();
}

/** Presses the key once for each title, as fast as a held key repeats. */
async function walk(page, key, titles) {
	for (const title of titles) {
		await page.keyboard.press(key, { delay: 30 });
		expect(await page.evaluate(() => document.activeElement.textContent)).toContain(title);
	}
}

test('typing fast in a search that was just cleared', async ({ app, page }) => {
	const drafts = ['Descale the kettle', 'School shoes', 'Scan', 'Passport', 'School trip'];
	await app.load(journalOf({ drafts }));
	await app.tab('Drafts');
	for (let round = 0; round < 5; round++) {
		await page.getByRole('searchbox').pressSequentially('kettle');
		await app.sees(/^Edited/);
		await app.press('Clear search');
		await page.keyboard.type('schoox');
		await app.sees('Nothing matches');
		await expect(page.getByRole('searchbox')).toHaveValue('schoox');
		await app.press('Clear search');
	}
});

test('Tab follows the order shown after drafts are added', async ({ app, page }) => {
	await page.goto('/drafts');
	for (const title of numbered(3).reverse()) await capture(app, title);
	await page.getByRole('searchbox').focus();
	await walk(page, 'Tab', numbered(3));
});

for (const [path, kind] of [
	['/drafts', 'drafts'],
	['/matters', 'matters'],
	['/picker', 'matters'],
]) {
	test(`Tab reaches each of 100 rows in ${path}, in both directions`, async ({ app, page }) => {
		await app.load(journalOf({ [kind]: numbered(100) }));
		await page.goto(path);
		await rows(page).first().focus();
		await walk(page, 'Tab', numbered(100).slice(1));
		await walk(page, 'Shift+Tab', numbered(99).reverse());
	});
}

test('a new draft comes into view above forty, and Tab starts from it', async ({ app, page }) => {
	const [newest, ...drafts] = numbered(41);
	await app.load(journalOf({ drafts }));
	await app.tab('Drafts');
	await page.getByRole('searchbox').fill('worry');
	await page.mouse.move(200, 400);
	await page.mouse.wheel(0, 1500);
	await expect(page.getByRole('searchbox')).not.toBeInViewport();
	await capture(app, newest);
	await expect(rows(page).first()).toBeInViewport({ ratio: 1 });
	await expect(page.getByRole('searchbox')).toHaveValue('');
	await page.getByRole('searchbox').focus();
	await walk(page, 'Tab', numbered(41));
});

test('a search of 1,000 drafts scrolls with no gap, and stays virtual', async ({ app, page }) => {
	const drafts = numbered(1000).map((title, index) => ({
		title,
		note: index % 3 ? `The kettle ${'still leaks '.repeat(index % 11)}` : '',
	}));
	await app.load(journalOf({ drafts }));
	await app.tab('Drafts');
	await page.getByRole('searchbox').fill('kettle');
	await app.sees('Worry 1.', 0);
	await page.mouse.move(200, 400);
	const isFilled = () =>
		rows(page).evaluateAll((buttons) => {
			const boxes = buttons.map((button) => button.getBoundingClientRect());
			return [300, 700].every((y) => boxes.some((box) => box.top - 16 < y && y < box.bottom));
		});
	for (const distance of [...Array(12).fill(700), ...Array(12).fill(-700)]) {
		await page.mouse.wheel(0, distance);
		await expect.poll(isFilled).toBe(true);
	}
	await app.press('Set something down');
	await app.type('Title', 'Under this page');
	expect(await rows(page).count()).toBeLessThan(80);
});

test('a flood of marks pasted into a search is too long, and is not laid out', async ({
	app,
	page,
}) => {
	await page.goto('/matters');
	await page.getByRole('searchbox').click();
	await page.keyboard.insertText(`a${'\u0301\u0316'.repeat(24_000)}`);
	await app.sees('A search can be up to 200 characters.');
	await expect(page.getByRole('searchbox')).toHaveValue('');
});
