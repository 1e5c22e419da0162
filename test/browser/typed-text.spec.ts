import { expect } from '@playwright/test';

import { createFocus } from '../support/acceptance-checks';
import { test } from '../support/browser';
import { KEPT_FIELDS, writeJournal } from '../support/text-fields';

const TEXT = 'Долг, 忧 and 👨‍👩‍👧‍👦';

test.beforeEach(async ({ app, page }) => {
	page.on('dialog', (dialog) => dialog.accept());
	await app.launch();
});

/** Nothing that the page does from here on reaches storage. */
const kill = (page) => page.evaluate(() => void (Storage.prototype.setItem = () => {}));

for (const { name, label, open, reopen } of KEPT_FIELDS) {
	test(`${name} outlasts a reload, and a kill in mid-sentence`, async ({ app, page }) => {
		await writeJournal(app);
		await open(app);
		await app.type(label, TEXT);
		await app.launch();
		await reopen(app);
		await expect(app.field(label)).toHaveValue(TEXT);

		// The keys never pause, so only a write in the midst of typing can end this.
		await app.type(label, 'Still ');
		const isStored = async () => {
			await page.keyboard.type('x');
			return page.evaluate(() => JSON.stringify(localStorage).includes('Still x'));
		};
		await expect.poll(isStored, { intervals: [150] }).toBe(true);
		await kill(page);
		await app.launch();
		await reopen(app);
		await expect(app.field(label)).toHaveValue(/^Still x+$/);
	});
}

test('3,000 characters in Capture on a small screen get a warning in view, and all stay', async ({
	app,
	page,
}) => {
	const long = 'It goes on. '.repeat(250).trim();
	await page.setViewportSize({ width: 320, height: 568 });
	await app.press('Set something down');
	await app.type('Title', long);
	await expect(app.text('characters over the limit')).toBeInViewport({ ratio: 1 });

	await page.goto('/drafts');
	await app.press(/^It goes on/);
	await expect(app.text('characters over the limit')).toBeInViewport({ ratio: 1 });
	const typed = await Promise.all(['Title', 'Note'].map((name) => app.field(name).inputValue()));
	expect(typed.join(' ')).toBe(long);

	await app.press('Back');
	await app.answer('Keep the rest as another draft');
	await expect(app.button(/^It goes on/)).toHaveCount(2);
	await app.stores({ unsaved: [] });
});

test('Escape closes Capture and keeps the draft', async ({ app, page }) => {
	await app.press('Set something down');
	await app.type('Title', 'Rent');
	await page.keyboard.press('Escape');
	await app.sees('See your draft');
	await app.stores({ drafts: [{ title: 'Rent' }] });
});

test("nothing covers six lines of today's note in a low window", async ({ app, page }) => {
	await createFocus(app, 'Rent');
	await page.setViewportSize({ width: 360, height: 340 });
	const note = app.field('Note for today');
	await note.pressSequentially('A line that runs right to the edge. '.repeat(6));
	await note.scrollIntoViewIfNeeded();
	const coveredPoints = await note.evaluate((box) => {
		const { left, right, top, bottom } = box.getBoundingClientRect();
		let covered = 0;
		for (let y = top + 16; y < bottom - 16; y += 8)
			for (let x = left + 12; x < right - 12; x += 8)
				covered += Number(document.elementFromPoint(x, y) !== box);
		return covered;
	});
	expect(coveredPoints).toBe(0);
});
