import { expect } from '@playwright/test';
import keyBy from 'lodash/keyBy';

import { generateJournal } from '../../dev/journals/generate';
import { sampleJournal } from '../../dev/journals/sample';
import { backupText } from '../../dev/web-app';
import { capture } from '../support/acceptance-checks';
import { test } from '../support/browser';

const NOTICE = /^Part of your journal can't be read/;

const DAMAGE = {
	'one character of an old page changes': [
		'rows',
		(text) => text.replace(/(?<="title":")./, '#'),
	],
	'a History page is removed': ['history', () => null],
};

/** All that a backup holds. Only History has an order. */
async function wholeJournal(app) {
	const { journal } = JSON.parse(await app.plainBackup());
	for (const table of ['drafts', 'matters', 'entries'])
		journal[table] = keyBy(journal[table], 'id');
	return journal;
}

for (const [what, [kind, spoil]] of Object.entries(DAMAGE)) {
	test(`after ${what}, the rest opens, and a restore mends it and removes nothing`, async ({
		app,
		page,
	}) => {
		await app.load(generateJournal({ seed: 3, days: 400 }));
		const backup = await app.plainBackup();
		await app.launch();
		await capture(app, 'Written since');
		await app.tab('Drafts');
		await app.press(/^Written since/, 'Save as matter');
		await app.sees('Set as Focus');
		const journal = await wholeJournal(app);

		const key = await app.oldestPageKey(kind);
		await app.store(key, spoil(await app.stored(key)));
		await page.goto('/matters');
		await app.sees('Written since');
		await app.press(NOTICE);
		await app.pickBackup(backup);
		await app.sees("It mends what can't be read");
		await app.press('Restore');
		await app.sees('Your backup is restored');
		await app.press('Done');
		await app.sees('Nothing is damaged');
		await expect(page).toHaveURL('/damage');

		await page.goto('/matters');
		await app.sees('Written since');
		await expect(app.button(NOTICE)).toHaveCount(0);
		expect(await wholeJournal(app)).toEqual(journal);
	});
}

test('a draft reworded on two devices is kept in both wordings, on both', async ({
	app,
	otherApp,
}) => {
	await app.launch();
	await capture(app, 'Ring the bank');
	await app.sees('Draft kept');
	await otherApp.load(JSON.parse(await app.plainBackup()).journal);

	async function reword(device, field, text) {
		await device.page.goto('/drafts');
		await device.press(/^Ring the bank/);
		await device.type(field, text);
		await device.press('Back');
		await device.button('Settings').waitFor();
		return device.plainBackup();
	}
	const withParagraph = await reword(otherApp, 'Note', 'Ask about the overdraft.');
	await app.setTime(new Date('2027-04-03T12:00:00Z'));
	const withMark = await reword(app, 'Title', 'Ring the bank!');

	for (const [device, backup] of [
		[otherApp, withMark],
		[app, withParagraph],
	]) {
		await device.page.goto('/settings');
		await device.pickBackup(backup);
		await device.sees('Kept in two wordings');
		await device.sees(/^Ring the bank/);
		await device.press('Restore');
		await device.sees('Your backup is restored');

		await device.page.goto('/drafts');
		await device.sees('Ring the bank!');
		await device.press(/^Ring the bank(?!!)/);
		await expect(device.field('Note')).toHaveValue('Ask about the overdraft.');
	}
});

test("the browser's Back and a reload both drop the picked file, and offer to choose one", async ({
	app,
	page,
}) => {
	await app.launch();
	await app.press('Settings');
	for (const leave of [
		() =>
			page
				.goBack()
				.then(() => app.sees('Back up'))
				.then(() => page.goForward()),
		() => page.reload(),
	]) {
		await app.pickBackup(backupText(sampleJournal()));
		await app.sees('7 matters');
		await leave();
		await app.sees('Choose a file');
		await app.sees('7 matters', 0);
		await app.press('Back');
	}
	await app.sees('Nothing set down yet');
});
