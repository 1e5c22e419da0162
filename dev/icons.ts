import { readFileSync, writeFileSync } from 'node:fs';

import { launchChromium } from './chromium';

const WEB_PAGE = 'public/index.html';
const INK = '#18181b';
const PAPER = '#f5f5f5';

interface Picture {
	readonly size?: number;
	readonly ink?: string;
	readonly ground?: string;
	readonly radius?: string;
	readonly scale?: number;
}

const TILE: Picture = { ground: PAPER, radius: '22%' };

/** Android crops an adaptive icon to its middle two thirds, and a maskable one to four fifths. */
const PICTURES: Readonly<Record<string, Picture>> = {
	'assets/icon': { ground: PAPER },
	'assets/favicon': { ...TILE, size: 48, scale: 1.3 },
	'assets/android-foreground': { scale: 2 / 3 },
	'assets/android-monochrome': { scale: 2 / 3, ink: '#ffffff' },
	'assets/splash-light': {},
	'assets/splash-dark': { ink: '#fcfcfc' },
	'public/app-icons/any-192': { ...TILE, size: 192 },
	'public/app-icons/any-512': { ...TILE, size: 512 },
	'public/app-icons/maskable-512': { size: 512, ground: PAPER, scale: 4 / 5 },
	'public/app-icons/apple-180': { size: 180, ground: PAPER },
};

async function drawIcons(): Promise<void> {
	const mark = readFileSync('assets/mark.svg', 'utf8');
	const browser = await launchChromium();
	for (const [name, picture] of Object.entries(PICTURES)) {
		const { size = 1024, ink = INK, ground = 'none', radius = '0', scale = 1 } = picture;
		const page = await browser.newPage({ viewport: { width: size, height: size } });
		await page.setContent(`<style>
			body { margin: 0 }
			div { color: ${ink}; background: ${ground}; border-radius: ${radius}; overflow: hidden }
			svg { display: block; scale: ${scale} }
		</style><div>${mark}</div>`);
		await page.screenshot({ path: `${name}.png`, omitBackground: true });
	}
	await browser.close();

	const favicon = readFileSync('assets/favicon.png', 'base64');
	writeFileSync(
		WEB_PAGE,
		readFileSync(WEB_PAGE, 'utf8').replace(/(?<=png;base64,)[^"]*/, favicon),
	);
}

void drawIcons();
