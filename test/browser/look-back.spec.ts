import { expect } from '@playwright/test';

import { SAMPLE_NOW, sampleJournal } from '../../dev/journals/sample';
import { test } from '../support/browser';

test('a day of the calendar leads the eye and the keyboard to that day, and Back returns to it', async ({
	app,
	page,
}) => {
	const day = page.getByRole('heading', { name: 'Monday 8 March' });
	await app.setTime(SAMPLE_NOW);
	await app.load(sampleJournal());
	await app.press('Look back');
	await app.text('Read what it says about repairs').waitFor();
	await expect(day).not.toBeInViewport();

	await app.button('8 March, stepped').press('Enter');
	await expect(day).toBeFocused();
	await expect.poll(async () => (await day.boundingBox()).y).toBeLessThan(100);

	await page.keyboard.press('Tab');
	await page.keyboard.press('Enter');
	await expect(app.button('Edit')).toBeVisible();
	await app.press('Back');
	await expect(day).toBeInViewport();
});
