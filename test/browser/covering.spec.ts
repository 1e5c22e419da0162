import { expect } from '@playwright/test';

import { capture, createFocus } from '../support/acceptance-checks';
import { test } from '../support/browser';

/** The words and controls that lie beneath any point of this element. */
const beneath = (locator) =>
	locator.evaluate((element) => {
		const { left, right, top, bottom } = element.getBoundingClientRect();
		const found = new Set();
		for (let y = top + 2; y < bottom; y += 4)
			for (let x = left + 2; x < right; x += 4)
				for (const other of document.elementsFromPoint(x, y))
					if (
						!element.contains(other) &&
						other.matches('[dir=auto], button, textarea, [role=img]')
					)
						found.add(other.ariaLabel ?? other.textContent);
		return [...found];
	});

for (const [width, height] of [
	[320, 568],
	[360, 640],
	[375, 647],
]) {
	test(`at ${width}×${height}, neither "+" nor a toast covers anything`, async ({
		app,
		page,
	}) => {
		await page.setViewportSize({ width, height });
		await app.launch();
		await createFocus(app, 'Rent');
		expect(await beneath(app.button('Set something down'))).toEqual([]);

		for (const tab of ['Focus', 'Drafts']) {
			await app.tab(tab);
			await capture(app, 'Tooth');
			expect(await beneath(page.getByRole('alert'))).toEqual([]);
		}
	});

	test(`at ${width}×${height}, "+" leaves an empty list's words clear`, async ({ app, page }) => {
		await page.setViewportSize({ width, height });
		await app.launch();
		await createFocus(app, 'Rent');
		for (const tab of ['Drafts', 'Matters', 'Done', 'Archived']) {
			await app.tab(tab);
			expect(await beneath(app.button('Set something down'))).toEqual([]);
		}
		for (const [query, notice] of [
			['rent', 'Found in Active'],
			['tooth', 'Nothing matches'],
		]) {
			await page.getByRole('searchbox').fill(query);
			await app.sees(notice);
			expect(await beneath(app.button('Set something down'))).toEqual([]);
		}
	});
}

test('a licence opened below a long open one stays in sight', async ({ app, page }) => {
	await page.goto('/settings/licences');
	await app.press(/dm-serif/, /google-sans/);
	await expect(app.button(/google-sans/)).toHaveAttribute('aria-expanded', 'true');
	await expect(app.button(/google-sans/)).toBeInViewport();
});

test("a limit's message stays in view as its field grows", async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await app.launch();
	await capture(app, 'Rent');
	await app.tab('Drafts');
	await app.press(/^Rent/);
	await app.type('Note', 'word '.repeat(40));
	await expect(page.getByRole('alert')).toHaveCount(0);
	await app.type('First step', 'word '.repeat(41));
	await app
		.field('First step')
		.pressSequentially('and so on for two more lines, or a little further');
	await expect(app.text(/over the limit/)).toBeInViewport({ ratio: 1 });
});
