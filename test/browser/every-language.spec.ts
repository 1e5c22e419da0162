import { expect } from '@playwright/test';

import { SAMPLE_NOW, sampleJournal } from '../../dev/journals/sample';
import { SCENE_GROUPS } from '../../dev/scenes/groups';
import { tour } from '../../dev/scenes/tour';
import { axeViolations, outOfReach, overflows, smallTargets } from '../support/audits';
import { test } from '../support/browser';
import { SHIPPED_LANGUAGES } from '../support/catalogues';
import { brokenWords, leftInEnglish } from '../support/language-audits';

const LAYOUT = [overflows, brokenWords];
const ACCESS = [axeViolations, smallTargets, outOfReach];

test.use({ viewport: { width: 320, height: 568 } });

async function auditIn(languages, audits, app, scene) {
	for (const language of languages) {
		await app.setDeviceLanguage(language);
		// A hidden tab follows a moment later.
		await expect
			.poll(() => leftInEnglish(app.page), `English in ${scene} (${language})`)
			.toEqual([]);
		for (const audit of audits)
			expect
				.soft(await audit(app.page), `${audit.name} in ${scene} (${language})`)
				.toEqual([]);
	}
	await app.setDeviceLanguage('en-GB', 'en');
}

for (const { name, scenes, needsJournal } of SCENE_GROUPS) {
	test(`${name}, in German, Arabic and Japanese at 320 wide`, async ({ app }) => {
		test.slow();
		await app.setTime(SAMPLE_NOW);
		if (needsJournal) await app.load(sampleJournal());
		await tour(app, scenes, (scene) =>
			auditIn(['de', 'ar', 'ja'], [...LAYOUT, ...ACCESS], app, scene),
		);
	});
}

test('the tabs, a matter and Settings fit 320 wide in all twenty languages', async ({ app }) => {
	const journal = sampleJournal();
	await app.setTime(SAMPLE_NOW);
	await app.load(journal);
	expect(SHIPPED_LANGUAGES).toHaveLength(20);

	for (const path of [
		'/',
		'/matters',
		'/drafts',
		`/matter?id=${journal.focusMatterId}`,
		'/settings',
	]) {
		await app.page.goto(path);
		await app.page.getByRole('heading', { level: 1 }).waitFor();
		await auditIn(SHIPPED_LANGUAGES, LAYOUT, app, path);
	}
});
