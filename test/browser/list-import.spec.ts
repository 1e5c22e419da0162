import { expect } from '@playwright/test';

import { test } from '../support/browser';

const lines = (length, note = '') =>
	Array.from({ length }, (_, index) => `- Worry ${index + 1}\n  ${note}\n`).join('');

test('5,000 items show a few rows at a time, and a double tap adds them once', async ({
	app,
	page,
}) => {
	await page.goto('/settings');
	await app.pickList(lines(5000));
	await page.getByRole('checkbox', { name: 'Worry 1', exact: true }).press('Space');
	await app.sees('4,999 items are ticked.');
	expect(await page.getByRole('checkbox').count()).toBeLessThan(200);

	await app.button('Add to Drafts').dblclick();
	await expect(page).toHaveURL('/drafts');
	await expect(app.button(/^Worry/).first()).toHaveAccessibleName(/^Worry 2 /);
	expect((await app.plainBackup()).match(/Worry \d+/g)).toHaveLength(4999);
});

test('a list that the browser has no room for adds nothing, and fewer items then fit', async ({
	app,
	page,
}) => {
	await page.goto('/settings');
	await app.pickList(lines(4000, 'Far too much to keep. '.repeat(80)));
	await app.press('Add to Drafts');
	await app.sees(/^Nothing was added/);

	await app.press('Select none');
	await page.getByRole('checkbox').first().click();
	await app.sees('1 item is ticked.');
	await app.press('Add to Drafts');
	await expect(page).toHaveURL('/drafts');
	await page.reload();
	await expect(app.button(/^Worry/)).toHaveCount(1);
});
