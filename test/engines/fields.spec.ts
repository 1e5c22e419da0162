import { expect } from '@playwright/test';
import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { NARROW, test } from './app';

const FONT = '@expo-google-fonts/libre-baskerville/400Regular/LibreBaskerville_400Regular.ttf';
const TITLE =
	'Call the landlord about the damp wall in the hall before the winter makes it any worse';
/** The height of Capture's title, with its padding. */
const heightOf = (lines) => lines * 32 + 16;
const backspaces = (count) => Array(count).fill('Backspace');

test('a field grows and shrinks with its text, between its least and greatest heights', async ({
	app,
}) => {
	await app.open('/capture');
	await app.type('Title', 'a\nb\nc');
	await app.expectField('Title', { height: heightOf(3), showsAll: true });
	await app.type('Title', '\nd'.repeat(7));
	await app.expectField('Title', { height: 224, isScrolled: true });
	await app.type('Title', backspaces(18));
	await app.expectField('Title', { text: 'a', height: heightOf(1), showsAll: true });

	await app.type('Note', 'a\n'.repeat(9));
	await app.expectField('Note', { height: 296, showsAll: true });
	await app.type('Note', backspaces(18));
	await app.expectField('Note', { text: '', height: 128 });
});

test('a field opens as tall as its text', async ({ app }) => {
	await app.open('/drafts');
	await app.press('Set something down');
	await app.type('Title', TITLE);
	await app.press('Keep as draft', /^Call the landlord/);
	await app.field('First step');
	await app.expectField('Title', { text: TITLE, showsAll: true });
});

test('a field fits its text again when the window changes width', async ({ app }) => {
	await app.open('/capture');
	await app.type('Title', 'Call the landlord about the damp wall in the hall');
	await app.expectField('Title', { height: heightOf(2) });
	await app.browser.resize({ ...NARROW, width: 1000 });
	await app.expectField('Title', { height: heightOf(1), showsAll: true });
	await app.browser.resize(NARROW);
	await app.expectField('Title', { height: heightOf(2), showsAll: true });
});

test('a field fits its text again when its font comes late', async ({ app }) => {
	const font = readFileSync(require.resolve(FONT));
	const gate = new EventEmitter();
	const opened = once(gate, 'open');
	const serve = sirv('dist/web');
	const server = createServer((request, response) =>
		request.url === '/late.ttf'
			? opened.then(() => response.end(font))
			: serve(request, response),
	);
	await once(server.listen(0, '127.0.0.1').unref(), 'listening');
	await app.open(`http://127.0.0.1:${server.address().port}/capture`);
	await app.field('Title');

	// Twice the size, so that it wraps where no computer's stand-in font would.
	await app.run(() => {
		const family = 'LibreBaskerville_400Regular';
		document.fonts.add(new FontFace(family, 'url(/late.ttf)', { sizeAdjust: '200%' }));
	});
	await app.type('Title', 'Call the landlord about it');
	await app.expectField('Title', { text: 'Call the landlord about it', height: heightOf(1) });
	gate.emit('open');
	await expect
		.poll(async () => (await app.field('Title')).height)
		.toBeGreaterThanOrEqual(heightOf(2));
});

test('the page follows a long note down, and keeps its place while a line is edited', async ({
	app,
}) => {
	const note = `${'\n'.repeat(40)}It goes`;
	await app.open('/capture');
	await app.type('Note', note);
	await app.expectField('Note', { text: note, showsAll: true, isLastLineInView: true });
	const { pageScroll } = await app.field('Note');
	expect(pageScroll).toBeGreaterThan(0);

	// A caret away from the edge, or the browser would hide a jump by scrolling back to it.
	await app.type('Note', [...Array(8).fill('ArrowUp'), ...'on', 'Backspace']);
	await app.expectField('Note', { text: expect.stringContaining('\no\n'), pageScroll });
});
