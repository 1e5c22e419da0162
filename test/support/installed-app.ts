import { test as base, chromium, expect } from '@playwright/test';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { appendFile, cp, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

import { TestedApp } from './browser';
import { PHONE } from '../../dev/web-app';

/** A plain static server with its own copy of the build, which a test may stop or update. */
class Site {
	constructor(folder) {
		this.folder = folder;
		// `dev` reads the disk at each request and forbids caching, so only the worker can keep a file.
		this.server = createServer(sirv(folder, { dev: true }));
	}

	async start() {
		await cp('dist/web', this.folder, { recursive: true });
		await once(this.server.listen(0, '127.0.0.1'), 'listening');
		this.address = `http://127.0.0.1:${this.server.address().port}`;
	}

	stop() {
		this.server.close();
		this.server.closeAllConnections();
	}

	/** Replaces the script with one that sets `isSecondBuild`, and resolves to that script's file. */
	async publishSecondBuild() {
		const file = (name) => path.join(this.folder, name);
		const page = await readFile(file('index.html'), 'utf8');
		const [, first] = /<script src="(.+?)"/.exec(page);
		const second = first.replace(/\w+\.js$/, 'second.js');
		await rename(file(first), file(second));
		await appendFile(file(second), '\nwindow.isSecondBuild = true;');
		await writeFile(file('index.html'), page.replace(first, second));
		const finish = ['--import', 'tsx', 'scripts/finish-web.ts', this.folder];
		await promisify(execFile)(process.execPath, finish);
		return file(second);
	}
}

/** A browser with a profile on disk, as a person has. A private window can install nothing. */
class Device {
	errors = [];

	constructor(profile, options) {
		this.profile = profile;
		this.options = { ...PHONE, ...options, serviceWorkers: 'allow' };
	}

	/** Quits the browser if it is open, and starts it on a blank page. */
	async start() {
		await this.quit();
		this.context = await chromium.launchPersistentContext(this.profile, this.options);
		this.context.on('weberror', (failure) => this.errors.push(failure.error().message));
		this.context.on(
			'console',
			(line) => line.type() === 'error' && this.errors.push(line.text()),
		);
		return new TestedApp(await this.context.newPage());
	}

	/** Opens the app, and stays until the browser has kept it. */
	async firstVisit() {
		const app = await this.start();
		await app.launch();
		const readState = () => navigator.serviceWorker.controller?.state;
		await expect.poll(() => app.page.evaluate(readState)).toBe('activated');
		return app;
	}

	quit() {
		return this.context?.close();
	}
}

export const test = base.extend({
	async folder({ browserName: _ }, provide) {
		const folder = await mkdtemp(path.join(tmpdir(), 'setdown-'));
		await provide(folder);
		await rm(folder, { recursive: true, maxRetries: 3 });
	},
	async site({ folder }, provide) {
		const site = new Site(path.join(folder, 'site'));
		await site.start();
		await provide(site);
		site.stop();
	},
	async device({ folder, site, launchOptions }, provide) {
		const options = { ...launchOptions, baseURL: site.address };
		const device = new Device(path.join(folder, 'profile'), options);
		await provide(device);
		await device.quit();
		expect(device.errors).toEqual([]);
	},
});
