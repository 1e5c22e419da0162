import { launch } from 'puppeteer-core';

import { findChromium } from '../../dev/chromium';
import { programOf } from '../../dev/other-browsers';

async function openBrowser(options) {
	const browser = await launch({ ...options, timeout: 120_000 });
	const page = await browser.newPage();
	page.setDefaultTimeout(120_000);
	page.on('dialog', (dialog) => dialog.accept());
	return {
		goto: (url) => page.goto(url),
		reload: () => page.reload(),
		evaluate: (expression) => page.evaluate(expression),
		click: ({ x, y }) => page.mouse.click(x, y),
		async pressKeys(keys) {
			for (const key of keys) await page.keyboard.press(key);
		},
		resize: (size) => page.setViewport(size),
		close: () => browser.close(),
	};
}

export const openChromium = () =>
	openBrowser({
		executablePath: findChromium(),
		args: process.getuid?.() === 0 ? ['--no-sandbox'] : [],
	});

export const openFirefox = () =>
	openBrowser({ browser: 'firefox', executablePath: programOf('firefox-esr') });
