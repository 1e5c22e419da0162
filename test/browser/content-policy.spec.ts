import { expect } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { test as base } from '../support/browser';

const test = base.extend({
	/** A second origin on this machine, which notes each path that is asked of it. */
	async other({ browserName: _ }, provide) {
		const asked = new Set();
		const server = createServer((request, response) => {
			asked.add(request.url.slice(1));
			response.writeHead(204).end();
		});
		await once(server.listen(0, '127.0.0.1'), 'listening');
		await provide({ asked, address: `http://127.0.0.1:${server.address().port}` });
		server.close().closeAllConnections();
	},
});

/** Runs in the page. Tries each way of reaching the address, and returns their names. */
function reach(address) {
	const add = (tag, values) =>
		document.body.appendChild(Object.assign(document.createElement(tag), values));
	const ways = {
		fetch: (url) => fetch(url).catch(() => {}),
		beacon: (url) => navigator.sendBeacon(url),
		socket: (url) => new WebSocket(url),
		font: (url) => new FontFace('other', `url(${url})`).load().catch(() => {}),
		image: (src) => add('img', { src }),
		sound: (src) => add('audio', { src }),
		script: (src) => add('script', { src }),
		frame: (src) => add('iframe', { src }),
		style: (href) => add('link', { rel: 'stylesheet', href }),
		form(action) {
			add('iframe', { name: 'answer' });
			add('form', { action, method: 'post', target: 'answer' }).submit();
		},
	};
	window.refusals = [];
	addEventListener('securitypolicyviolation', (event) =>
		window.refusals.push(event.effectiveDirective),
	);
	for (const [name, way] of Object.entries(ways)) way(`${address}/${name}`);
	return Object.keys(ways);
}

test.beforeEach(async ({ page }) => {
	await page.goto('/');
	await page.getByRole('heading', { name: 'Focus', exact: true }).waitFor();
});

test('the page can reach no other origin', async ({ page, other }) => {
	await page.evaluate(reach, other.address);
	const readRefusals = async () => new Set(await page.evaluate(() => window.refusals));
	await expect
		.poll(readRefusals)
		.toEqual(
			new Set([
				'connect-src',
				'font-src',
				'img-src',
				'media-src',
				'script-src-elem',
				'frame-src',
				'style-src-elem',
				'form-action',
			]),
		);
	expect([...other.asked]).toEqual([]);
});

test.describe('with the policy set aside', () => {
	test.use({ bypassCSP: true });

	test('each of those ways gets through', async ({ page, other }) => {
		const ways = await page.evaluate(reach, other.address);
		await expect.poll(() => other.asked).toEqual(new Set(ways));
	});
});

test('a script that is not part of the build does not run, on any route', async ({ page }) => {
	for (const route of ['/', '/settings/backup', '/404.html']) {
		await page.goto(route);
		const hasRun = await page.evaluate(() => {
			const text = 'window.hasRun = true';
			document.head.append(Object.assign(document.createElement('script'), { text }));
			return window.hasRun === true;
		});
		expect(hasRun, route).toBe(false);
	}
});

test('a frame that the page writes itself may have a style and our fonts', async ({ page }) => {
	await page.evaluate(() => {
		const fonts = [...document.styleSheets]
			.flatMap((sheet) => [...sheet.cssRules])
			.filter((rule) => rule instanceof CSSFontFaceRule)
			.map((rule) => rule.cssText);
		const srcdoc = `<style>${fonts.join('')} p { font: 20px LibreBaskerville_400Regular }</style><p>Rent</p>`;
		document.body.append(Object.assign(document.createElement('iframe'), { srcdoc }));
	});
	const words = page.frameLocator('iframe').getByText('Rent');
	await expect(words).toHaveCSS('font-size', '20px');
	const loaded = await words.evaluate(async (element) =>
		(await document.fonts.load(getComputedStyle(element).font)).map((font) => font.status),
	);
	expect(loaded).toEqual(['loaded']);
});
