import { expect } from '@playwright/test';

import { sampleJournal } from '../../dev/journals/sample';
import { axeViolations } from '../support/audits';
import { test } from '../support/browser';

/** Enough active matters for the picker to offer its search. */
function longJournal() {
	const journal = sampleJournal();
	const model = journal.matters.find(({ id }) => id === journal.focusMatterId);
	const more = Array.from({ length: 8 }, (_, index) => ({
		...model,
		id: `00000000-0000-4000-8000-00000000000${index}`,
		title: `Errand ${index}`,
	}));
	return { ...journal, matters: [...journal.matters, ...more] };
}

/** Starts Japanese input in the focused field, and cancels it with Escape as an input method does. */
async function cancelComposition(page, field) {
	const cdp = await page.context().newCDPSession(page);
	const compose = (text) =>
		cdp.send('Input.imeSetComposition', {
			text,
			selectionStart: text.length,
			selectionEnd: text.length,
		});
	const escape = (type, windowsVirtualKeyCode) =>
		cdp.send('Input.dispatchKeyEvent', { type, key: 'Escape', windowsVirtualKeyCode });

	await field.focus();
	for (const keyCode of [229, 27]) {
		await compose('ごみ');
		await expect(field).toHaveValue('ごみ');
		await escape('rawKeyDown', keyCode);
		await compose('');
		await escape('keyUp', 27);
		await expect(field).toHaveValue('');
	}
}

for (const [name, path, openers, fieldName] of [
	['the picker', '/', ['Choose a different matter'], 'Search matters'],
	['a dialog', '/settings', ['Erase all data', 'Continue'], 'Type ERASE'],
	['Capture', '/', ['Set something down'], 'Title'],
]) {
	test(`Escape that cancels Japanese input leaves ${name} open, and the next one closes it`, async ({
		app,
		page,
	}) => {
		await app.load(longJournal());
		await page.goto(path);
		await app.press(...openers);
		const field = page.getByLabel(fieldName, { exact: true }).filter({ visible: true });
		await cancelComposition(page, field);
		await expect(field).toBeFocused();
		await page.keyboard.press('Escape');
		await expect(field).toHaveCount(0);
	});
}

test('in the picker, the row in focus is named by all that it shows', async ({ app, page }) => {
	await app.load(longJournal());
	await app.press('Choose a different matter');
	await page.getByRole('searchbox').fill('wardrobe');
	await expect(app.button(/^Talk to the landlord.*wardrobe.*In focus$/)).toBeVisible();
	expect(await axeViolations(page)).toEqual([]);
});

const POINTERS = {
	mouse: {
		tap: (page, x, y) => page.mouse.click(x, y),
		doubleTap: (page, x, y) => page.mouse.dblclick(x, y, { delay: 60 }),
	},
	finger: {
		tap: (page, x, y) => page.touchscreen.tap(x, y),
		// The touches carry their own times, so that a slow machine can't pull them apart.
		async doubleTap(page, x, y) {
			const cdp = await page.context().newCDPSession(page);
			const start = Date.now() / 1000;
			for (const [step, type] of [
				'touchStart',
				'touchEnd',
				'touchStart',
				'touchEnd',
			].entries()) {
				if (step === 2) await page.getByRole('dialog').waitFor();
				await cdp.send('Input.dispatchTouchEvent', {
					type,
					touchPoints: type === 'touchStart' ? [{ x, y }] : [],
					timestamp: start + step * 0.06,
				});
			}
		},
	},
};

const centre = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

for (const [pointer, { tap, doubleTap }] of Object.entries(POINTERS)) {
	test.describe(`with a ${pointer}`, () => {
		test.use({ hasTouch: pointer === 'finger' });

		for (const [path, opener, answer] of [
			['/', 'Choose a different matter', 'Close'],
			['/settings', 'Erase all data', 'Continue'],
		]) {
			test(`a double tap on "${opener}" neither closes nor answers what it opens`, async ({
				app,
				page,
			}) => {
				const dialog = page.getByRole('dialog');
				const outside = [195, 30];
				await app.load(sampleJournal());
				await page.goto(path);
				await app.button(opener).press('Enter');
				const onAnswer = centre(await app.button(answer).boundingBox());
				await page.keyboard.press('Escape');

				for (const point of [outside, onAnswer]) {
					// Where the opener lies depends on the phone and the scroll, so it is put everywhere.
					await app.button(opener).evaluate((button) => {
						button.popover = 'manual';
						button.style.cssText = 'position: fixed; width: 100vw; height: 100vh';
						button.togglePopover(true);
						button.addEventListener('click', () => button.togglePopover(false));
					});
					await doubleTap(page, ...point);
					await app.button(answer).click({ trial: true });
					await tap(page, 10, 10);
					await expect(dialog).toHaveCount(0);
				}
			});
		}
	});
}
