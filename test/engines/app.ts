import { test as base, expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { noteErrors, pointToPress, readField } from './in-page';
import { openChromium, openFirefox } from './puppeteer';
import { openWebKit } from './webkit';
import { serveWebBuild } from '../../dev/web-app';

const BROWSERS = { chromium: openChromium, firefox: openFirefox, webkit: openWebKit };
const TESTING_LIBRARY = readFileSync(
	require.resolve('@testing-library/dom/dist/@testing-library/dom.umd.min.js'),
	'utf8',
);

/** WebKit's window can't be as narrow as a phone. */
export const NARROW = { width: 500, height: 844 };

const toSource = (value) => (value instanceof RegExp ? String(value) : JSON.stringify(value));

/** Works the app with real clicks and keys, finding controls by role and name. */
class App {
	aim = 6;

	constructor(browser, address) {
		this.browser = browser;
		this.address = address;
	}

	async open(path) {
		await this.browser.goto(new URL(path, this.address).href);
		await this.preparePage();
	}

	async reload() {
		await this.browser.reload();
		await this.preparePage();
	}

	async preparePage() {
		await this.run(noteErrors);
		await this.run(`() => {${TESTING_LIBRARY}\n}`);
	}

	run(script) {
		return this.browser.evaluate(`(${script})()`);
	}

	/** Waits until there is just one such control and the script has an answer for it. */
	async ask(role, name, script) {
		const found = `TestingLibraryDom.screen.queryAllByRole('${role}', { name: ${toSource(name)} })`;
		let answers;
		const findAnswers = async () =>
			(answers = await this.browser.evaluate(`Promise.all(${found}.map(${script}))`));
		await expect.poll(findAnswers, `the ${role} ${name}`).toEqual([expect.anything()]);
		return answers[0];
	}

	async click(role, name) {
		const { x, y } = await this.ask(role, name, pointToPress);
		// Two quick clicks on one spot would make a double click, which the app takes as one.
		this.aim = -this.aim;
		await this.browser.click({ x: x + this.aim, y });
	}

	async press(...names) {
		for (const name of names) await this.click('button', name);
	}

	async tab(name) {
		await this.click('tab', name);
		await this.ask('tab', name, (tab) => tab.getAttribute('aria-selected') === 'true' || null);
	}

	field(name) {
		return this.ask('textbox', name, readField);
	}

	expectField(name, expected) {
		return expect.poll(() => this.field(name)).toMatchObject(expected);
	}

	/** Takes a text, or a list of keys. */
	async type(name, keys) {
		if (!(await this.field(name)).hasFocus) await this.click('textbox', name);
		await this.expectField(name, { hasFocus: true });
		await this.browser.pressKeys([...keys]);
	}

	text() {
		return this.run(() => document.body.innerText);
	}

	sees(text) {
		return expect.poll(() => this.text()).toMatch(text);
	}
}

/** Every test gets a new browser, and fails on any error in the page once it has loaded. */
export const test = base.extend({
	server: [
		async ({ browserName: _ }, provide) => provide(await serveWebBuild()),
		{ scope: 'worker' },
	],
	async app({ server }, provide, testInfo) {
		const browser = await BROWSERS[testInfo.project.name]();
		try {
			const app = new App(browser, server);
			await browser.resize(NARROW);
			await provide(app);
			expect(await app.run(() => sessionStorage.errors ?? '')).toBe('');
		} finally {
			await browser.close();
		}
	},
});
