import { expect } from '@playwright/test';

import { createFocus } from '../support/acceptance-checks';
import { test } from '../support/browser';

test.beforeEach(async ({ app, page }) => {
	await app.launch();
	await createFocus(app, 'Rent');
	await app.press('Add a step');
	await expect(app.field('First step')).toBeFocused();
	await page.keyboard.type('Find the lease\n');
	await app.sees('Save step', 0);
});

test('double clicks finish one step', async ({ app }) => {
	await app.button('This step is done').dblclick({ delay: 60 });
	await app.type('Next step', 'Ring him');
	await app.button('Save step').dblclick({ delay: 60 });
	await app.press(/^Rent/);
	await app.sees(/^Finished the step/);
	await app.stores({ matters: [{ firstStep: 'Ring him' }] });
});

test("a half-typed step outlasts Escape, the browser's Back and a reload", async ({
	app,
	page,
}) => {
	await app.press('This step is done');
	await app.type('Next step', 'Ring');
	await page.keyboard.press('Escape');
	await app.press('This step is done');
	await expect(app.field('Next step')).toHaveValue('Ring');

	await app.type('Next step', 'Ring him');
	await page.goBack();
	await app.press('This step is done');
	await expect(app.field('Next step')).toHaveValue('Ring him');

	await page.reload();
	await app.press('Save step');
	await app.sees('Save step', 0);
	await app.stores({ matters: [{ firstStep: 'Ring him' }] });
});

test('the field and its button fit in what a keyboard leaves of a small phone', async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 320, height: 340 });
	await app.press('This step is done');
	for (const control of [app.field('Next step'), app.button('Save step')])
		await expect(control).toBeInViewport({ ratio: 0.95 });
});

test('a dot opens the log', async ({ app, page }) => {
	await page.getByRole('img', { name: '3 April, no entry', exact: true }).click();
	await app.sees('April 2027');
});

test('the second half of a double click leaves the caret in the field that the first opened', async ({
	app,
	page,
}) => {
	await app.press('This step is done');
	await expect(app.field('Next step')).toBeFocused();
	await page.mouse.down({ clickCount: 2 });
	await page.mouse.up({ clickCount: 2 });
	await page.keyboard.type('Ring him');
	await expect(app.field('Next step')).toHaveValue('Ring him');
});
