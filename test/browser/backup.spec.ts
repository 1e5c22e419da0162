import { expect } from '@playwright/test';

import { generateJournal } from '../../dev/journals/generate';
import { test } from '../support/browser';

test('back up, erase and restore with the key: every record and the focus are as they were', async ({
	app,
	page,
	context,
}) => {
	const journal = generateJournal({ seed: 7, days: 400, language: 'chinese' });
	await context.grantPermissions(['clipboard-read', 'clipboard-write']);
	await app.load(journal);

	await app.press('Settings', 'Back up', 'Save backup', 'Copy key', "I've kept it");
	await app.field('Recovery key').press('ControlOrMeta+V');
	const key = await app.field('Recovery key').inputValue();
	const backup = await app.download(app.button('Save backup'));
	expect(backup.name).toBe('setdown-backup-2027-04-03.json');
	expect(backup.text).not.toContain('房');
	await app.sees('Your backup is made');
	await app.press('Done');
	await expect(app.button('Back up')).toHaveAccessibleDescription('Last made on 3 Apr.');

	await app.erase();
	await app.sees('Nothing set down yet');
	expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/房|recovery-key/);

	await app.press('Settings');
	const resaved = `\ufeff${JSON.stringify(JSON.parse(backup.text), null, 4).replaceAll('\n', '\r\n')}`;
	await app.pickBackup(resaved, 'Copy of backup (1).txt');
	await app.type('Recovery key', key.toLowerCase());
	await app.press('Continue');
	await app.sees('400 daily entries');
	await app.press('Restore');
	await app.sees('Your backup is restored');

	expect(JSON.parse(await app.plainBackup()).journal).toEqual(journal);
});

test('a new key outlasts a reload, and a double click makes one file', async ({ app, page }) => {
	await page.goto('/settings');
	await app.button('Back up').dblclick();
	await app.button('Save backup').dblclick();
	const key = await app.shownKey();
	await page.reload();
	await app.press('Save backup');
	expect(await app.shownKey()).toBe(key);

	const downloads = [];
	page.on('download', (download) => downloads.push(download));
	await app.confirmNewKey();
	await app.button('Save backup').dblclick({ delay: 60 });
	await app.sees('Your backup is made');
	await app.button('Done').dblclick({ delay: 60 });
	await app.sees('Nothing set down yet');
	expect(downloads).toHaveLength(1);
});
