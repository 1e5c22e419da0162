import { expect } from '@playwright/test';

import { SAMPLE_NOW, sampleJournal } from '../../dev/journals/sample';
import { SCENE_GROUPS } from '../../dev/scenes/groups';
import { tour } from '../../dev/scenes/tour';
import {
	axeViolations,
	keyboardGaps,
	outOfReach,
	overflows,
	smallTargets,
} from '../support/audits';
import { test } from '../support/browser';

const PERSIAN = 'صحبت با صاحب‌خانه دربارهٔ نم دیوار اتاق خواب پیش از زمستان';

/** The sample, with titles that have no spaces or run right to left. */
function awkwardJournal() {
	const journal = sampleJournal();
	const reword = (row, index) =>
		row.id === journal.focusMatterId || index === 1
			? { ...row, title: 'W'.repeat(120), firstStep: PERSIAN }
			: { ...row, title: PERSIAN };
	return { ...journal, matters: journal.matters.map(reword), drafts: journal.drafts.map(reword) };
}

const USUAL = { audits: [axeViolations, smallTargets, overflows], journal: sampleJournal };

const CONDITIONS = {
	light: { ...USUAL, options: { colorScheme: 'light' } },
	dark: { ...USUAL, options: { colorScheme: 'dark' } },
	'by keyboard': { ...USUAL, audits: [keyboardGaps], options: { reducedMotion: 'reduce' } },
	'320 wide, with awkward titles and text at 200%': {
		audits: [overflows, outOfReach],
		journal: awkwardJournal,
		options: { viewport: { width: 320, height: 568 } },
		fontSize: 32,
	},
};

for (const [condition, { audits, journal, options, fontSize }] of Object.entries(CONDITIONS)) {
	test.describe(condition, () => {
		test.use(options);

		for (const { name, scenes, needsJournal } of SCENE_GROUPS) {
			test(name, async ({ app, page, context }) => {
				if (fontSize)
					await (
						await context.newCDPSession(page)
					).send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
				await app.setTime(SAMPLE_NOW);
				if (needsJournal) await app.load(journal());

				await tour(app, scenes, async (scene) => {
					if (fontSize)
						await page.screenshot({ path: test.info().outputPath(`${scene}.png`) });
					for (const audit of audits)
						expect.soft(await audit(page), `${audit.name} in ${scene}`).toEqual([]);
				});
			});
		}
	});
}
