import { expect } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';

import { createFocus } from '../support/acceptance-checks';
import { test } from '../support/installed-app';

/** Does now what a browser does by itself after a launch, and resolves to how it ended. */
function lookForUpdate({ page }) {
	return page.evaluate(async () => {
		const registration = await navigator.serviceWorker.ready;
		await registration.update();
		const worker = registration.installing ?? registration.waiting;
		while (worker.state === 'installing')
			await new Promise((resolve) => (worker.onstatechange = resolve));
		return worker.state;
	});
}

function buildInUse({ page }) {
	return page.evaluate(() => (window.isSecondBuild ? 'second' : 'first'));
}

test('a new version waits for a later launch, and every word outlives it', async ({
	site,
	device,
}) => {
	let app = await device.firstVisit();
	await createFocus(app, 'Rent');
	await app.press('Set something down');
	await app.type('Title', 'Half a');

	await site.publishSecondBuild();
	expect(await lookForUpdate(app)).toBe('installed');
	site.stop();
	await app.page.keyboard.type(' thought');
	await expect(app.field('Title')).toHaveValue('Half a thought');

	// The server is gone, and the first build's script with it, so a mixture could not open.
	await app.page.reload();
	await expect(app.button('Keep as draft')).toBeVisible();
	expect(await buildInUse(app)).toBe('first');
	await app.type('Title', 'And anoth');
	await app.stores({ drafts: [{}, {}] });

	app = await device.start();
	await app.launch();
	expect(await buildInUse(app)).toBe('second');
	await app.sees('Rent');
	await app.tab('Drafts');
	await app.sees('Half a thought');
	await app.sees('And anoth');
});

test('a version that is half copied to the server is taken only once it is whole', async ({
	site,
	device,
}) => {
	let app = await device.firstVisit();
	const script = await site.publishSecondBuild();
	const whole = await readFile(script);
	await writeFile(script, whole.subarray(0, 1000));
	expect(await lookForUpdate(app)).toBe('redundant');
	await app.launch();
	expect(await buildInUse(app)).toBe('first');

	await device.quit();
	await writeFile(script, whole);
	app = await device.start();
	await app.launch();
	expect(await lookForUpdate(app)).toBe('installed');

	app = await device.start();
	await app.launch();
	expect(await buildInUse(app)).toBe('second');
});
