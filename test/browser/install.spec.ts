import { expect } from '@playwright/test';

import { expo } from '../../app.json';
import manifest from '../../public/manifest.json';
import { createMatter } from '../support/acceptance-checks';
import { test } from '../support/installed-app';

const [SHORTCUT] = manifest.shortcuts;

test('Chromium finds nothing in the way of installing', async ({ device }) => {
	const { page } = await device.firstVisit();
	const browser = await page.context().newCDPSession(page);
	expect(await browser.send('Page.getInstallabilityErrors')).toEqual({
		installabilityErrors: [],
	});
	expect(await browser.send('Page.getAppManifest')).toMatchObject({
		errors: [],
		manifest: { name: expo.name, description: expo.description },
	});
});

test('each icon is there, at the size that it claims', async ({ device }) => {
	const { page } = await device.firstVisit();
	const apple = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
	for (const { src, sizes } of [
		...manifest.icons,
		...SHORTCUT.icons,
		{ src: apple, sizes: '180x180' },
	]) {
		const measured = await page.evaluate(async (address) => {
			const image = Object.assign(new Image(), { src: address });
			await image.decode();
			return `${image.naturalWidth}x${image.naturalHeight}`;
		}, src);
		expect(measured, src).toBe(sizes);
	}
});

test('the shortcut opens Capture ready to type, with Focus beneath it', async ({ device }) => {
	const app = await device.start();
	await app.page.goto(SHORTCUT.url);
	await expect(app.field('Title')).toBeFocused();
	await app.page.keyboard.type('Rent');
	await app.press('Keep as draft');
	await expect(app.page.getByRole('heading', { name: 'Focus', exact: true })).toBeVisible();
	await app.stores({ drafts: [{ title: 'Rent' }] });
});

test('in a window that is open, the shortcut opens Capture over unsaved words', async ({
	device,
}) => {
	const app = await device.start();
	// Stands in for the browser handing a launch to the open window.
	await app.page.addInitScript(() => {
		window.launchQueue.setConsumer = (onLaunch) => (window.launch = onLaunch);
	});
	const launch = (url) =>
		app.page.evaluate((to) => window.launch({ targetURL: location.origin + to }), url);
	await app.launch();
	await createMatter(app, 'Rent');
	await app.press('Edit');
	await app.type('Note', 'Half a thought');

	await launch(manifest.start_url);
	await expect(app.field('Note')).toBeFocused();
	await launch(SHORTCUT.url);
	await expect(app.button('Keep as draft')).toBeVisible();
	await app.type('Title', 'Tooth');
	await launch(SHORTCUT.url);
	await app.press('Keep as draft');
	await expect(app.field('Note')).toHaveValue('Half a thought');
	await app.stores({ drafts: [{ title: 'Tooth' }] });
});
