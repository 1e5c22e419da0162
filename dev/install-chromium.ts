import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { findChromium } from './chromium';

const OS_RELEASE = '/etc/os-release';

if (!findChromium()) {
	const isDebian =
		existsSync(OS_RELEASE) && /^ID=debian$/m.test(readFileSync(OS_RELEASE, 'utf8'));
	execSync(
		isDebian && process.getuid?.() === 0
			? 'apt-get update -qq && DEBIAN_FRONTEND=noninteractive apt-get install -y -qq chromium'
			: 'playwright install --with-deps chromium',
		{ stdio: 'inherit' },
	);
}
