import { expect } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { sampleJournal } from '../../dev/journals/sample';
import { createFocus } from '../support/acceptance-checks';
import { translator } from '../support/catalogues';
import { test } from '../support/installed-app';

test('after one visit, the main job is done with the server gone', async ({ site, device }) => {
	await device.firstVisit();
	site.stop();
	await expect(fetch(site.address)).rejects.toThrow();

	let app = await device.start();
	await app.launch();
	await createFocus(app, 'Rent');
	await app.press('I took a step');
	await app.sees('You took a step today');

	app = await device.start();
	await app.launch();
	await app.sees('Rent');
	await app.stores({ entries: [{ outcome: 'stepped' }] });
});

test('with the server gone, every route opens with its query and its fonts', async ({
	site,
	device,
}) => {
	const journal = sampleJournal();
	const routes = readdirSync(site.folder, { recursive: true })
		.filter((file) => path.basename(file) === 'index.html')
		.map((file) => path.dirname(file));
	expect(routes).toEqual(expect.arrayContaining(['.', 'capture', 'draft', 'matter']));

	async function readHeadings({ page }) {
		const headings = {};
		for (const route of routes) {
			const id = route === 'draft' ? journal.drafts[0].id : journal.focusMatterId;
			await page.goto(`/${route}?id=${id}`);
			headings[route] = await page.getByRole('heading').first().textContent();
			const readFonts = () => [...document.fonts].map((font) => font.status);
			expect(new Set(await page.evaluate(readFonts)), route).toEqual(new Set(['loaded']));
		}
		return headings;
	}

	await (await device.firstVisit()).load(journal);
	site.stop();

	const app = await device.start();
	const headings = await readHeadings(app);
	expect(headings.matter).toBe(
		journal.matters.find(({ id }) => id === journal.focusMatterId).title,
	);
	expect(Object.values(headings)).not.toContain("There's nothing here");
	await app.page.goto('/nowhere');
	await app.sees("There's nothing here");
});

test('what loads only when it is needed also loads with the server gone', async ({
	site,
	device,
}) => {
	await device.firstVisit();
	site.stop();

	const app = await device.start();
	await app.page.goto('/settings/licences');
	await expect(app.button(/dm-serif/)).toBeVisible();
	await app.page.goto('/settings');
	await app.pickList('Title,Note\nRent,Due on Friday\n');
	await app.press('Add to Drafts');
	await app.stores({ drafts: [{ title: 'Rent', note: 'Due on Friday' }] });
});

test('the language can be changed with the server gone', async ({ site, device }) => {
	await device.firstVisit();
	site.stop();
	let app = await device.start();
	await app.page.goto('/settings');
	await app.press('Language');
	await app.page.getByRole('radio', { name: '日本語' }).click();
	await app.sees(translator('ja')('Same as this device'));

	app = await device.start();
	await app.page.goto('/');
	await app.sees(translator('ja')('Nothing set down yet'));
});
