import { defineConfig } from '@playwright/test';

import usual from '../../playwright.config';

// The first run installs and builds the earlier release.
export default defineConfig({
	...usual,
	testDir: '.',
	tsconfig: '../../tsconfig.json',
	timeout: 900_000,
});
