import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { programOf } from '../../dev/other-browsers';

const KEY_CODES = { ArrowUp: '\uE013', Backspace: '\uE003', '\n': '\uE006' };

async function freePort() {
	const server = createServer().listen(0, '127.0.0.1');
	await once(server, 'listening');
	const { port } = server.address();
	await once(server.close(), 'close');
	return port;
}

/** WebKitGTK has no headless mode, so it gets a display of its own. */
async function startDriver() {
	const program = programOf('webkit2gtk-driver');
	const display = spawn(programOf('xvfb'), ['-displayfd', '1', '-screen', '0', '1280x1024x24'], {
		stdio: ['ignore', 'pipe', 'ignore'],
	});
	const [displayNumber] = await once(createInterface(display.stdout), 'line');
	const port = await freePort();
	const driver = spawn(program, [`--port=${port}`], {
		env: {
			...process.env,
			DISPLAY: `:${displayNumber}`,
			GDK_BACKEND: 'x11',
			// That display has no graphics card.
			WEBKIT_DISABLE_COMPOSITING_MODE: '1',
			// WebKit reports this locale to the page as it is, though `Intl` refuses it.
			LC_ALL: 'C.UTF-8',
		},
		stdio: 'ignore',
	});
	const stop = () => [driver, display].forEach((child) => child.kill());
	process.once('exit', stop);
	driver.once('exit', () => process.off('exit', stop));

	async function send(method, path, body) {
		const address = `http://127.0.0.1:${port}${path}`;
		const response = await fetch(address, { method, body: JSON.stringify(body) });
		const { value } = await response.json();
		if (!response.ok) throw new Error(`${path}: ${value.error}. ${value.message}`);
		return value;
	}

	await expect(() => send('GET', '/status')).toPass({ timeout: 120_000 });
	return { send, stop };
}

/** Speaks W3C WebDriver. */
export async function openWebKit() {
	const { send, stop } = await startDriver();
	const capabilities = { alwaysMatch: { timeouts: { script: 120_000 } } };
	const session = `/session/${(await send('POST', '/session', { capabilities })).sessionId}`;
	const post = (path, body = {}) => send('POST', session + path, body);
	const act = (type, actions) => post('/actions', { actions: [{ id: type, type, actions }] });
	const stroke = (key) =>
		['keyDown', 'keyUp'].map((type) => ({ type, value: KEY_CODES[key] ?? key }));

	return {
		goto: (url) => post('/url', { url }),
		reload: () => post('/refresh'),
		evaluate: (expression) =>
			post('/execute/sync', { script: `return ${expression}`, args: [] }),
		click: (point) =>
			act('pointer', [
				{ type: 'pointerMove', ...point },
				{ type: 'pointerDown', button: 0 },
				{ type: 'pointerUp', button: 0 },
			]),
		pressKeys: (keys) => act('key', keys.flatMap(stroke)),
		resize: (size) => post('/window/rect', size),
		close: () => send('DELETE', session).finally(stop),
	};
}
