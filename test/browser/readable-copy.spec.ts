import { expect } from '@playwright/test';

import { SAMPLE_NOW, sampleJournal } from '../../dev/journals/sample';
import { test } from '../support/browser';

const NOTE = '$300 & sam_jones@example.org <img src="/x">';

test.beforeEach(async ({ app, page }) => {
	const journal = sampleJournal();
	await app.setTime(SAMPLE_NOW);
	await app.load({
		...journal,
		matters: journal.matters.map((matter) => ({ ...matter, note: NOTE })),
	});
	await page.goto(`/copy?id=${journal.focusMatterId}`);
	await app.sees(NOTE);
});

/** Stands in for the print dialog, which stays open, and gives what it would show. */
async function print({ app, page }) {
	const dialog = await page.evaluateHandle(() => ({
		shown: new Promise((resolve) => {
			const replacePrint = ({ target: { contentWindow, contentDocument } }) => {
				contentWindow.print = () =>
					resolve({
						title: contentDocument.title,
						text: contentDocument.body.textContent,
						fonts: Array.from(contentDocument.fonts, ({ status }) => status),
					});
			};
			document.addEventListener('load', replacePrint, { capture: true, once: true });
		}),
	}));
	await app.press('Save as PDF');
	return dialog.evaluate(({ shown }) => shown);
}

test('the print dialog gets the words as text, in our faces, and they go when it closes', async ({
	app,
	page,
}) => {
	expect(await print({ app, page })).toEqual({
		title: expect.stringMatching(/^setdown-copy-[\d-]+$/),
		text: expect.stringContaining(NOTE),
		fonts: ['loaded', 'loaded', 'loaded'],
	});
	await page.evaluate(() => frames[0].dispatchEvent(new Event('afterprint')));
	await expect(page.locator('iframe')).toHaveCount(0);
});

test("where a browser doesn't report the dialog's closing, the words go at the next touch", async ({
	app,
	page,
}) => {
	await print({ app, page });
	await expect(page.locator('iframe')).toHaveCount(1);
	await app.press('Which period');
	await expect(page.locator('iframe')).toHaveCount(0);
});

test('the Markdown reads as typed', async ({ app }) => {
	const { text } = await app.download(app.button('Save as Markdown'));
	expect(text).toContain('$300 & sam_jones@example.org \\<img src="/x">');
});
