import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/chromium';

export default defineConfig({
	testDir: 'test/browser',
	tsconfig: 'tsconfig.json',
	fullyParallel: true,
	forbidOnly: true,
	timeout: 300_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: { actionTimeout: 20_000, launchOptions: { executablePath: findChromium() } },
});
