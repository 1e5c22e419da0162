import { defineConfig } from '@playwright/test';

/** Playwright only runs these tests. It can't drive a stock Firefox or WebKit. */
export default defineConfig({
	tsconfig: '../../tsconfig.json',
	outputDir: '../../test-results/engines',
	forbidOnly: true,
	timeout: 300_000,
	expect: { timeout: 60_000 },
	reporter: 'list',
	projects: [{ name: 'chromium' }, { name: 'firefox' }, { name: 'webkit' }],
});
