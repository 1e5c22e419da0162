import { expect } from '@playwright/test';

import { buildCommit, FIRST_RELEASE } from '../../dev/build-commit';
import { format1Backup } from '../../dev/journals/format-1';
import { generateJournal } from '../../dev/journals/generate';
import { serveWebBuild } from '../../dev/web-app';
import { test } from '../support/browser';

const journalIn = (backup) => JSON.parse(backup).journal;

test("a journal and an encrypted backup from 1.0.0's own build open whole", async ({
	app,
	otherApp,
	page,
}) => {
	const earlier = await serveWebBuild(buildCommit(FIRST_RELEASE));
	await page.goto(`${earlier}/settings`);
	await app.sees('Version 1.0.0');
	await app.pickBackup(
		format1Backup(generateJournal({ seed: 1, days: 700, language: 'chinese' })),
	);
	await app.press('Restore');
	await app.text('Your backup is restored').waitFor();
	await page.goto(earlier);
	await app.type('Note for today', 'Rang them 📞');
	await app.press('I took a step', 'Set something down');
	await app.type('Title', 'اجاره');
	await app.press('Keep as draft', 'Settings', 'Back up', 'Save backup');
	const key = await app.shownKey();
	await app.confirmNewKey();
	const sealed = await app.download(app.button('Save backup'));
	await page.reload();
	await app.press('Back up');
	await page.getByRole('switch').click();
	const written = journalIn((await app.download(app.button(/^Save .*backup$/))).text);
	expect(written.entries.at(-1).note).toBe('Rang them 📞');
	const stored = await page.evaluate(() => ({ ...localStorage }));

	await page.route('/blank', (route) => route.fulfill({ body: '' }));
	await page.goto('/blank');
	await page.evaluate((values) => Object.assign(localStorage, values), stored);
	await app.launch();
	await expect(app.field('Note for today')).toHaveValue('Rang them 📞');
	expect(journalIn(await app.plainBackup())).toEqual(written);
	await page.goto('/settings/recovery-key');
	expect((await app.shownKey()).split(/\s/)).toEqual(key.split(/\s/));

	await otherApp.page.goto('/settings');
	await otherApp.pickBackup(sealed.text);
	await otherApp.type('Recovery key', key);
	await otherApp.press('Continue', 'Restore');
	await otherApp.sees('Your backup is restored');
	expect(journalIn(await otherApp.plainBackup())).toEqual(written);
});
