import { expect } from '@playwright/test';

import { generateJournal } from '../../dev/journals/generate';
import { test } from '../support/browser';

/** Runs in the page. The words in the window, each with its place. */
function watchFrames() {
	window.wordsInView = () =>
		[...[...document.querySelectorAll('main')].at(-1).querySelectorAll('[dir=auto]')]
			.map((text) => [text.textContent, text.getBoundingClientRect().top])
			.filter(([, top]) => top < innerHeight);
	window.firstFrame = new Promise(function look(resolve) {
		if (document.body.innerText.includes('Last changed')) resolve(window.wordsInView());
		else requestAnimationFrame(() => look(resolve));
	});
}

for (const height of [568, 844, 3000]) {
	test(`in a window ${height} high, a matter's first frame is already whole`, async ({
		app,
		page,
	}) => {
		const journal = generateJournal({ seed: 1, days: 400, lastDay: '2027-04-02' });
		const { title } = journal.matters.find(({ id }) => id === journal.focusMatterId);
		await page.setViewportSize({ width: 390, height });
		await app.load(journal);
		await page.waitForLoadState('networkidle');

		await page.evaluate(watchFrames);
		await app.press(title);
		await app.button('Delete').waitFor();
		expect(await page.evaluate('firstFrame')).toEqual(await page.evaluate('wordsInView()'));
	});
}
