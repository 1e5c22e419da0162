import { parseArgs } from 'node:util';

import { launchChromium } from './chromium';
import { SAMPLE_NOW, sampleJournal } from './journals/sample';
import { SCENE_GROUPS } from './scenes/groups';
import { tour } from './scenes/tour';
import { PHONE, serveWebBuild, WebApp } from './web-app';

const IN_THE_README = {
	light: ['focus', 'capture', 'matters', 'matter'],
	dark: ['recorded', 'look-back', 'ending', 'history'],
};

/** With `--all <folder>`, writes every scene there instead, in English or in a `--language`. */
async function takeScreenshots(): Promise<void> {
	const { all, language } = parseArgs({
		options: { all: { type: 'string' }, language: { type: 'string' } },
	}).values;
	const baseURL = await serveWebBuild();
	const browser = await launchChromium();

	for (const colorScheme of ['light', 'dark'] as const) {
		for (const { scenes, needsJournal } of SCENE_GROUPS) {
			const isWanted = (name: string): boolean =>
				Boolean(all) || IN_THE_README[colorScheme].includes(name);
			const needed = scenes.slice(0, scenes.findLastIndex(([name]) => isWanted(name)) + 1);
			if (needed.length === 0) continue;

			const app = new WebApp(
				await browser.newPage({ ...PHONE, baseURL, colorScheme, deviceScaleFactor: 2 }),
			);
			await app.setTime(SAMPLE_NOW);
			if (needsJournal) await app.load(sampleJournal());
			await tour(app, needed, async (name) => {
				if (!isWanted(name)) return;
				if (language) await app.setDeviceLanguage(language);
				await app.page.screenshot({
					path: `${all ?? 'docs/screenshots'}/${name}-${colorScheme}.png`,
				});
				if (language) await app.setDeviceLanguage(PHONE.locale, 'en');
			});
		}
	}
	await browser.close();
}

void takeScreenshots();
