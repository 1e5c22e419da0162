/** Packages that ship modern syntax, by the start of their name. */
const TRANSFORMED = [
	'(jest-)?react-native',
	'@react-native',
	'@?expo',
	'@reduxjs/toolkit',
	'@scure/base',
	'heroui-native',
	'immer',
	'lucide-react-native',
	'react-redux',
	'standard-navigation',
	'uniwind',
	'uuid',
];

/** What `npm run check` leaves to `npm test`: the long sweeps, and tests that run other tools. */
const SLOW = [
	'test/store/(faults|damage-sweep|size|invariants)\\.test',
	'test/backup/merge-random\\.test',
	'test/screens/typed-text\\.test',
	'test/project/(build|native-config|lint-rules)\\.test',
];
const leftOut = process.env.QUICK ? SLOW : [];

const phone = (platform) => {
	const preset = require(`jest-expo/${platform}/jest-preset`);
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
		testPathIgnorePatterns: ['<rootDir>/test/project/', ...leftOut],
		resolver: 'react-native-reanimated/jest/resolver',
		transform: {
			'\\.po$': '<rootDir>/test/support/catalogue-transform.js',
			'\\.mjs$': preset.transform['\\.[jt]sx?$'],
		},
		transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
		moduleNameMapper: {
			'\\.css$': '<rootDir>/test/support/empty-module.ts',
			'^@/(.*)$': '<rootDir>/src/$1',
		},
		setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
	};
};

/** Checks of the project itself, such as its native config, which no preset changes. */
const project = {
	displayName: 'project',
	testMatch: ['<rootDir>/test/project/**/*.test.ts'],
	testPathIgnorePatterns: leftOut,
};

module.exports = { projects: [phone('ios'), phone('android'), project], testTimeout: 120_000 };
