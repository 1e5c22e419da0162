import { test as base, expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { ROOT_KEY } from '@/db/keys';

import { PHONE, serveWebBuild, WebApp } from '../../dev/web-app';

export class TestedApp extends WebApp {
	async launch() {
		await this.page.goto('/');
		await this.page.getByRole('heading', { name: 'Focus', exact: true }).waitFor();
	}

	pressFirst(name) {
		return this.button(name).first().click();
	}

	type(name, text) {
		return this.field(name).fill(text);
	}

	sees(text, count = 1) {
		return expect(
			this.page.getByText(text, { exact: true }).filter({ visible: true }),
		).toHaveCount(count);
	}

	stores(rows) {
		const read = () =>
			this.page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.recent, ROOT_KEY);
		return expect.poll(read).toMatchObject(rows);
	}

	async offline(work) {
		await this.page.waitForLoadState('networkidle');
		const requests = [];
		this.page.on('request', (request) => requests.push(request.url()));
		await this.page.context().setOffline(true);
		await work();
		expect(requests).toEqual([]);
		await this.page.context().setOffline(false);
	}

	async download(button) {
		const downloading = this.page.waitForEvent('download');
		await button.click();
		const download = await downloading;
		return {
			name: download.suggestedFilename(),
			text: await readFile(await download.path(), 'utf8'),
		};
	}

	async plainBackup() {
		await this.page.goto('/settings/backup');
		await this.page.getByRole('switch', { name: 'Encrypt the file' }).click();
		return (await this.download(this.button('Save unencrypted backup'))).text;
	}
}

async function runApp(page, provide) {
	const errors = [];
	page.on('pageerror', (error) => errors.push(error.message));
	page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
	const app = new TestedApp(page);
	await app.setTime(new Date('2027-04-03T08:12:00Z'));
	await provide(app);
	expect(errors).toEqual([]);
}

/** Every test runs on the exported build, at a phone's size, and fails on any console error. */
export const test = base.extend({
	...PHONE,
	server: [
		async ({ browserName: _ }, provide) => provide(await serveWebBuild()),
		{ scope: 'worker' },
	],
	baseURL: ({ server }, provide) => provide(server),
	app: ({ page }, provide) => runApp(page, provide),
	/** The app on a second device, with storage of its own. */
	async otherApp({ browser }, provide) {
		const context = await browser.newContext();
		await runApp(await context.newPage(), provide);
		await context.close();
	},
});
