import { defineConfig } from '@playwright/test';

/** Playwright only runs these tests. It can't drive a stock Firefox or WebKit. */
export default defineConfig({
	tsconfig: '../../tsconfig.json',
	outputDir: '../../test-results/engines',
	forbidOnly: true,
	// A test that passes only the second time is reported as flaky.
	retries: 1,
	timeout: 300_000,
	expect: { timeout: 60_000 },
	reporter: 'list',
	projects: [{ name: 'chromium' }, { name: 'firefox' }, { name: 'webkit' }],
});
