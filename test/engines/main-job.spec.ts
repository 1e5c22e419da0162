import { expect } from '@playwright/test';

import { test } from './app';
import { pickWhatIsSaved } from './in-page';

const RECOVERY_KEY = /^(\w{4}\s){7}\w{4}$/m;

test.beforeEach(async ({ app }) => {
	await app.open('/');
	await app.press('Set something down');
});

test('a worry becomes the focus, gets a step and a note, and outlasts a reload', async ({
	app,
}) => {
	await app.type('Title', 'Call the landlord');
	await app.press('Keep as draft');
	await app.tab('Drafts');
	await app.press(/^Call the landlord/);
	await app.type('First step', 'Find the lease');
	await app.press('Save as matter', 'Set as Focus', 'Back');
	await app.tab('Focus');
	await app.type('Note for today', 'Left a message');
	await app.press('I took a step');
	await app.sees('You took a step today');

	await app.reload();
	await app.sees('You took a step today');
	await app.sees('Find the lease');
	await app.expectField('Note for today', { text: 'Left a message' });
	await app.press(/^Call the landlord/);
	await app.sees('Left a message');
});

test('text typed straight before a reload is kept', async ({ app }) => {
	await app.type('Title', 'Half a thou');
	await app.reload();
	await app.field('Title');
	await app.open('/drafts');
	await app.press(/^Half/);
	await app.expectField('Title', { text: 'Half a thou' });
});

test('an encrypted backup brings an erased journal back', async ({ app }) => {
	await app.run(pickWhatIsSaved);
	await app.type('Title', 'Call the landlord');
	await app.press('Keep as draft', 'Settings', 'Back up', 'Save backup');
	await app.sees(RECOVERY_KEY);
	const key = (await app.text()).match(RECOVERY_KEY)[0].replaceAll(/\s/g, ' ');
	await app.press("I've kept it");
	await app.type('Recovery key', key);
	await app.press('Save backup', 'Done');
	expect(await app.run(() => window.savedFile.text())).not.toContain('landlord');

	await app.press('Erase all data', 'Continue');
	await app.type('Type ERASE', 'ERASE');
	await app.press('Erase');
	await app.sees('Nothing set down yet');

	await app.press('Restore from backup');
	await app.type('Recovery key', key);
	await app.press('Continue', 'Restore');
	await app.sees('Your backup is restored');
	await app.open('/drafts');
	await app.sees('Call the landlord');
});
