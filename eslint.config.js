const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');

/** Imports run down this list, never up. Folders in one row may import each other. */
const LAYERS = [
	['app'],
	['components'],
	['hooks'],
	['providers'],
	['state'],
	['services'],
	['rules'],
	['db'],
	['constants', 'types', 'utils', 'errors'],
].map((row) => row.map((folder) => `./src/${folder}`));

const ZONES = [
	...LAYERS.slice(1).map((target, index) => ({
		target,
		from: LAYERS.slice(0, index + 1).flat(),
		message: 'Imports run down the layers in docs/architecture.md.',
	})),
	{
		target: ['./src/components/ui', './src/components/layout'],
		from: ['./src/state', './src/rules', './src/db'],
		message: 'Shared parts know nothing of the journal.',
	},
	{
		target: ['./src/components/ui', './src/components/layout'],
		from: './src/components',
		except: ['./ui', './layout'],
		message: 'Shared parts know nothing of the features built from them.',
	},
	{ target: './src/rules', from: './src/db', message: 'Rules know nothing of storage.' },
	{ target: './src', from: ['./dev', './test'], message: 'The app ships without these.' },
];

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection'];
const TRANSFERS = [
	'sendBeacon',
	'downloadFileAsync',
	'createDownloadTask',
	'createUploadTask',
	'upload',
];
const OFFLINE = 'Setdown makes no network calls.';
const NOT_IN_HERMES = [
	'Intl.Segmenter',
	'Intl.RelativeTimeFormat',
	'Intl.PluralRules',
	'Intl.ListFormat',
	'Array.fromAsync',
].map((name) => name.split('.'));

const BANNED_IMPORTS = [
	{ name: 'expo/fetch', message: OFFLINE },
	...['lodash', 'date-fns', 'heroui-native', 'lucide-react-native'].map((name) => ({
		name,
		allowTypeImports: true,
		message: 'Import one thing at a time, or the whole package is bundled.',
	})),
];
const ASYNC_STORAGE = {
	name: '@react-native-async-storage/async-storage',
	message: 'Only src/db touches storage.',
};

module.exports = defineConfig([
	globalIgnores(['dist', '.expo', 'android', 'ios', 'test-results', 'src/uniwind-types.d.ts']),
	expo,
	{
		settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
		rules: {
			// The type check covers these, and they parse every imported package.
			'import/namespace': 'off',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
			'import/order': [
				'error',
				{
					groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
					pathGroups: [{ pattern: '@/**', group: 'internal' }],
					alphabetize: { order: 'asc' },
					'newlines-between': 'always',
				},
			],
		},
	},
	{ files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
	{
		files: ['{src,dev,plugins,scripts}/**/*.{ts,tsx}'],
		rules: {
			'@typescript-eslint/consistent-type-imports': 'error',
			'@typescript-eslint/explicit-function-return-type': [
				'error',
				{ allowExpressions: true },
			],
			'@typescript-eslint/no-explicit-any': 'error',
		},
	},
	{
		files: ['src/**/*.{ts,tsx}'],
		rules: {
			'import/no-restricted-paths': ['error', { zones: ZONES }],
			'no-console': 'error',
			'no-restricted-globals': [
				'error',
				...NETWORK.map((name) => ({ name, message: OFFLINE })),
			],
			'no-restricted-imports': ['error', { paths: [...BANNED_IMPORTS, ASYNC_STORAGE] }],
			'no-restricted-properties': [
				'error',
				...[...NETWORK, ...TRANSFERS].map((property) => ({ property, message: OFFLINE })),
				...NOT_IN_HERMES.map(([object, property]) => ({
					object,
					property,
					message: 'Hermes lacks this, so a phone would crash.',
				})),
			],
		},
	},
	{
		files: ['src/{app,components,hooks,providers,constants/words}/**'],
		plugins: { lingui },
		rules: {
			'lingui/no-unlocalized-strings': [
				'error',
				{
					// Names in code, routes and lists of classes have no capital to start a word.
					ignore: [
						'^[^a-zA-Z]*$',
						'^[^A-Z\\s]\\S*$',
						'^[^A-Z]*[a-z]-[^A-Z]*$',
						'^(Setdown|ERASE|Escape|NFKC)$',
					],
					ignoreNames: ['d'],
					ignoreFunctions: ['Error'],
				},
			],
			'no-restricted-syntax': [
				'error',
				{
					selector:
						'JSXText[value=/^\\s*[a-z]+\\s*$/], JSXAttribute[name.name=/^(title|line|label|text|placeholder|aria-label)$/] > Literal[value=/^[a-z]/]',
					message: 'Wording belongs in constants/words.',
				},
			],
		},
	},
	{
		files: ['src/db/**'],
		rules: { 'no-restricted-imports': ['error', { paths: BANNED_IMPORTS }] },
	},
]);
