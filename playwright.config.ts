import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { findChromium } from './dev/chromium';

export default defineConfig({
	testDir: 'test/browser',
	tsconfig: 'tsconfig.json',
	fullyParallel: true,
	workers: Math.max(2, availableParallelism() - 1),
	forbidOnly: true,
	// A test that passes only the second time is reported as flaky.
	retries: 1,
	timeout: 300_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: { actionTimeout: 20_000, launchOptions: { executablePath: findChromium() } },
});
