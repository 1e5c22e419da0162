import { expect } from '@playwright/test';

import { test } from '../support/browser';
import { translator } from '../support/catalogues';

const [arabic, german] = ['ar', 'de'].map(translator);
const leftOf = async (locator) => Math.round((await locator.boundingBox()).x);

test.describe('in Arabic', () => {
	test.use({ locale: 'ar-EG' });

	async function capture(app, title) {
		await app.pressFirst(arabic('Set something down'));
		await app.page.getByRole('textbox').first().fill(title);
		await app.press(arabic('Keep as draft'));
	}

	test('the main job, mirrored', async ({ app, page }) => {
		await page.goto('/');
		await app.sees(arabic('Nothing set down yet'));
		await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
		await capture(app, 'الإيجار');
		await app.tab(arabic('Drafts'));
		await app.press(/^الإيجار/);
		await app.type(arabic('First step'), 'البحث عن العقد');
		await app.press(arabic('Save as matter'), arabic('Set as Focus'));
		const back = app.button(arabic('Back'));
		expect(await leftOf(back)).toBeGreaterThan(300);
		await expect(back.locator('> div')).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
		await back.click();
		await app.tab(arabic('Focus'));
		await app.press(arabic('I took a step'));
		await app.sees(arabic('You took a step today'));

		await page.reload();
		await app.sees(arabic('You took a step today'));
		await app.stores({
			matters: [{ title: 'الإيجار', firstStep: 'البحث عن العقد' }],
			entries: [{ localDate: '2027-04-03', outcome: 'stepped' }],
		});
		const today = page
			.getByLabel(arabic('{day}, stepped', { day: '٣ أبريل' }), { exact: true })
			.filter({ visible: true });
		expect(await leftOf(today)).toBeLessThan(40);

		await app.press(arabic('Last 14 days'));
		const tomorrow = page.getByLabel('٤ أبريل', { exact: true });
		expect(await leftOf(tomorrow)).toBeLessThan(await leftOf(today));
	});

	test('a draft is deleted by a swipe to the right', async ({ app, page }) => {
		await page.goto('/drafts');
		await capture(app, 'الإيجار');
		await app.button(/^الإيجار/).hover({ position: { x: 80, y: 30 } });
		await page.mouse.down();
		const { y } = await app.button(/^الإيجار/).boundingBox();
		await page.mouse.move(250, y + 30, { steps: 10 });
		await page.mouse.up();
		await app.answer(arabic('Delete'));
		await app.stores({ drafts: [] });
	});

	test("a backup's name and contents are as in English", async ({ app, page }) => {
		await page.goto('/');
		await capture(app, 'الإيجار');
		await app.stores({ drafts: [{ title: 'الإيجار' }] });
		await page.goto('/settings/backup');
		await page.getByRole('switch').click();
		const { name, text } = await app.download(app.button(arabic('Save unencrypted backup')));
		expect(name).toMatch(/^setdown-[a-z-]*2027-04-03[\w-]*\.json$/);
		expect(text.replace('الإيجار', '')).toMatch(/^[ -~]+$/);
	});
});

test.describe('on a Hong Kong device', () => {
	test.use({ locale: 'zh-HK' });

	test('a launch loads the language in use and no other', async ({ app, page }) => {
		const loaded = [];
		page.on('request', (request) =>
			loaded.push(/\/([\w-]+)-\w{32}\.js$/.exec(request.url())?.[1]),
		);
		await page.goto('/settings/language');
		await page.getByRole('radio', { name: 'Deutsch' }).click();
		await app.sees(german('Same as this device'));
		expect(loaded.splice(0).filter(Boolean)).toEqual(['entry', 'zh-Hant', 'de']);

		await page.goto('/');
		await app.sees(german('Nothing set down yet'));
		expect(loaded.filter(Boolean)).toEqual(['entry', 'de']);
	});

	test("a language that can't be loaded leaves the app in English, and says so", async ({
		page,
	}) => {
		await page.route(/zh-Hant/, (route) => route.abort());
		await page.goto('/');
		await expect(page.getByText('Nothing set down yet')).toBeVisible();
		await expect(page.getByText("Couldn't open that language")).toBeVisible();
	});
});
