import { execSync } from 'node:child_process';

// Hermes ships no compiler for Linux on Arm, so the bundles stay JavaScript there.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

// Metro's cache would otherwise keep the version number from an earlier build.
execSync(
	`npm run -s expo -- export --clear --platform android --platform ios --output-dir dist/phones ${bytecode}`,
	{ stdio: 'inherit' },
);
