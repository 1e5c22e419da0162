import { expect } from '@playwright/test';

import { capture } from '../support/acceptance-checks';
import { test } from '../support/browser';

const HOW_TO_INSTALL = /Add to Home Screen/;
const NEARLY_FULL = /three quarters full/;

test('the browser is asked to keep its storage once, with the first write', async ({
	app,
	page,
}) => {
	await page.addInitScript(() => {
		window.timesAsked = 0;
		navigator.storage.persist = async () => ++window.timesAsked > 0;
	});
	await app.launch();
	expect(await page.evaluate('timesAsked')).toBe(0);
	await app.tab('Drafts');
	await capture(app, 'Rent');
	await capture(app, 'Tax');
	await app.stores({ drafts: [{}, {}] });
	expect(await page.evaluate('timesAsked')).toBe(1);
});

test('the first screen and Settings say how to install, in a tab only', async ({ app, page }) => {
	for (const count of [1, 0]) {
		await app.launch();
		await app.sees(HOW_TO_INSTALL, count);
		await app.press('Settings');
		await app.sees('Back up');
		await app.sees(HOW_TO_INSTALL, count);

		await page.addInitScript(() => {
			const inTab = matchMedia;
			window.matchMedia = (query) => inTab(query.replace(': standalone', ': browser'));
		});
	}
});

test("Settings says when the browser's storage is three quarters full", async ({ app, page }) => {
	await page.goto('/settings');
	for (const [length, count] of [
		[3_900_000, 0],
		[3_950_000, 1],
	]) {
		await page.evaluate((size) => localStorage.setItem('filler', 'x'.repeat(size)), length);
		await page.reload();
		await app.sees('Back up');
		await app.sees(NEARLY_FULL, count);
	}
});
