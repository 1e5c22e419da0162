import { expect } from '@playwright/test';

import { generateJournal } from '../../dev/journals/generate';
import { version } from '../../package.json';
import { capture } from '../support/acceptance-checks';
import { axeViolations } from '../support/audits';
import { test } from '../support/browser';

test('a second tab waits, and takes over with all that the first wrote', async ({
	app,
	page,
	context,
}) => {
	await app.launch();
	const second = await context.newPage();
	await second.goto('/drafts');
	await expect(second.getByText('Setdown is open elsewhere')).toBeVisible();
	expect(await axeViolations(second)).toEqual([]);

	await capture(app, 'Written in the first tab');
	await app.sees('Draft kept');
	await page.close();
	await expect(second.getByText('Written in the first tab')).toBeVisible();
});

test('a chosen appearance is there before the app has loaded', async ({ page }) => {
	await page.goto('/settings');
	await page.getByRole('radio', { name: 'Dark' }).click();
	await expect(page.getByRole('main').last()).toHaveCSS('background-color', 'rgb(6, 6, 7)');
	await page.route('**/*.js', (route) => route.fulfill({ body: '' }));
	await page.reload();
	await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(6, 6, 7)');
});

test('the system appearance is followed again once chosen', async ({ page }) => {
	await page.emulateMedia({ colorScheme: 'dark' });
	await page.goto('/settings');
	for (const [name, colour] of [
		['Light', 'rgb(245, 245, 245)'],
		['System', 'rgb(6, 6, 7)'],
	]) {
		await page.getByRole('radio', { name }).click();
		await expect(page.getByRole('main').last()).toHaveCSS('background-color', colour);
	}
});

test('a long list stays virtual under another screen, and keeps its place', async ({
	app,
	page,
}) => {
	await app.load(generateJournal({ seed: 1, days: 1500 }));
	await app.tab('Matters', 'Done');
	await page.mouse.wheel(0, 5000);
	await expect(page.getByRole('searchbox')).not.toBeInViewport();
	const rowInView = async () => {
		await page.waitForTimeout(1000);
		return page.evaluate(
			() =>
				[400, 420]
					.map((y) => document.elementFromPoint(200, y).closest('button'))
					.find(Boolean).textContent,
		);
	};
	const row = await rowInView();
	await page.getByRole('button').filter({ hasText: row }).click();
	await app.sees('Reopen');
	expect(await page.getByText(/^(Completed|Ended)$/).count()).toBeLessThan(60);
	await app.press('Back');
	expect(await rowInView()).toBe(row);
	await page.mouse.move(200, 400);
	await page.mouse.wheel(0, 5000);
	expect(await rowInView()).not.toBe(row);
});

test("Settings shows the package's version", async ({ app, page }) => {
	await page.goto('/settings');
	await app.sees(`Version ${version}`);
});
