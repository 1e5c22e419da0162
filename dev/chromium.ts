import { type Browser, chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** From the CHROMIUM_PATH setting, then from PATH, then Playwright's own download. */
export function findChromium(): string | undefined {
	const onPath = NAMES.map((name) => which.sync(name, { nothrow: true }) ?? '');
	return process.env.CHROMIUM_PATH || [...onPath, chromium.executablePath()].find(existsSync);
}

export function launchChromium(): Promise<Browser> {
	return chromium.launch({ executablePath: findChromium() });
}
