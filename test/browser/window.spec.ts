import { expect } from '@playwright/test';

import { test } from '../support/browser';

const COLOURS = {
	light: { bars: '#f5f5f5', page: 'rgb(245, 245, 245)' },
	dark: { bars: '#060607', page: 'rgb(6, 6, 7)' },
};

async function expectAppearance(page, appearance) {
	const colours = COLOURS[appearance];
	await expect(page.locator('html')).toHaveCSS('background-color', colours.page);
	await expect(page.locator('meta[name=theme-color]')).toHaveAttribute('content', colours.bars);
}

async function reloadWithoutApp(page) {
	await page.route('**/*.js', (route) => route.fulfill({ body: '' }));
	await page.reload();
}

for (const [system, other, otherName] of [
	['light', 'dark', 'Dark'],
	['dark', 'light', 'Light'],
]) {
	test.describe(`on a ${system} system, the page and the window's bars`, () => {
		test.use({ colorScheme: system });

		test('follow the system, also before the app has loaded', async ({ app, page }) => {
			await app.launch();
			await expectAppearance(page, system);
			await page.emulateMedia({ colorScheme: other });
			await expectAppearance(page, other);
			await reloadWithoutApp(page);
			await expectAppearance(page, other);
		});

		test('follow the choice in Settings, also before the app has loaded', async ({ page }) => {
			await page.goto('/settings');
			await page.getByRole('radio', { name: otherName }).click();
			await expectAppearance(page, other);
			await reloadWithoutApp(page);
			await expectAppearance(page, other);
		});
	});
}

for (const [held, viewport, insets] of [
	['upright', { width: 390, height: 844 }, { top: 59, right: 0, bottom: 34, left: 0 }],
	['on its side', { width: 844, height: 390 }, { top: 0, right: 59, bottom: 21, left: 59 }],
]) {
	test(`controls keep within the safe area of a screen held ${held}`, async ({ page }) => {
		await page.setViewportSize(viewport);
		const browser = await page.context().newCDPSession(page);
		await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });

		for (const route of ['/drafts', '/capture']) {
			await page.goto(route);
			const controls = page.getByRole('button').or(page.getByRole('tab'));
			await expect(controls).not.toHaveCount(0);
			await expect(async () => {
				for (const control of await controls.all()) {
					await control.evaluate((element) =>
						element.scrollIntoView({ block: 'nearest' }),
					);
					const { x, y, width, height } = await control.boundingBox();
					expect(x).toBeGreaterThanOrEqual(insets.left);
					expect(y).toBeGreaterThanOrEqual(insets.top);
					expect(x + width).toBeLessThanOrEqual(viewport.width - insets.right);
					expect(y + height).toBeLessThanOrEqual(viewport.height - insets.bottom);
				}
			}).toPass({ timeout: 15_000 });
		}
		await expect(page.locator('meta[name=viewport]')).toHaveAttribute('content', /fit=cover/);
	});
}
