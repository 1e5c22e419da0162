import { execSync } from 'node:child_process';
import {
	cpSync,
	mkdtempSync,
	readdirSync,
	readFileSync,
	existsSync,
	rmSync,
	symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SHIPPED_LANGUAGES, translator } from '../support/catalogues';

const scratch = mkdtempSync(path.join(tmpdir(), 'setdown-prebuild-'));
const read = (file) => readFileSync(path.join(scratch, file), 'utf8').replace(/>\s+</g, '><');

function permissions(manifest, { areRemoved }) {
	return [...manifest.matchAll(/<uses-permission[^>]*android\.permission\.(\w+)[^>]*>/g)]
		.filter(([tag]) => tag.includes('tools:node="remove"') === areRemoved)
		.map(([, name]) => name);
}

beforeAll(() => {
	for (const name of [
		'app.json',
		'package.json',
		'lingui.config.js',
		'assets',
		'plugins',
		'src/constants',
	])
		cpSync(name, path.join(scratch, name), { recursive: true });
	symlinkSync(path.resolve('node_modules'), path.join(scratch, 'node_modules'), 'junction');
	execSync('npm run -s expo -- prebuild --no-install', { cwd: scratch, stdio: 'pipe' });
});

afterAll(() => rmSync(scratch, { recursive: true }));

describe('Android', () => {
	test("a release asks for no network, notifications, storage or media, libraries' wishes included", () => {
		const packages = readdirSync('node_modules').flatMap((name) =>
			name.startsWith('@')
				? readdirSync(`node_modules/${name}`).map((inner) => `${name}/${inner}`)
				: name,
		);
		const manifests = [
			'android/app/src/main/AndroidManifest.xml',
			'android/app/src/release/AndroidManifest.xml',
			...packages
				.map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
				.filter(existsSync),
		]
			.map(read)
			.join('');

		const removed = permissions(manifests, { areRemoved: true });
		const kept = permissions(manifests, { areRemoved: false }).filter(
			(name) => !removed.includes(name),
		);
		expect(new Set(kept)).toEqual(
			new Set(['DETECT_SCREEN_CAPTURE', 'USE_BIOMETRIC', 'USE_FINGERPRINT']),
		);
	});

	test('a development build can still reach Metro', () => {
		expect(
			permissions(read('android/app/src/main/AndroidManifest.xml'), { areRemoved: false }),
		).toContain('INTERNET');
	});

	test("the journal stays out of Google's backup", () => {
		expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
			'android:allowBackup="false"',
		);
	});

	test("a release's signing is set last, by a script that exists", () => {
		const [, script] = /apply from: '(.+)'\n$/.exec(read('android/app/build.gradle'));
		expect(read(`android/app/${script}`)).toContain('buildTypes.release.signingConfig = ');
	});

	test("a right-to-left device language doesn't mirror the interface by itself", () => {
		expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
			'android:supportsRtl="false"',
		);
	});

	test('the per-app setting lists all twenty languages, and a change keeps the screen', () => {
		const listed = read('android/app/src/main/res/xml/locales_config.xml').match(
			/(?<=name=")[^"]+/g,
		);
		expect(listed).toEqual(SHIPPED_LANGUAGES);
		expect(read('android/app/src/main/AndroidManifest.xml')).toMatch(
			/localeConfig="@xml\/locales_config"[^]*configChanges="[^"]*locale/,
		);
	});

	test('the database may grow past 6 MB', () => {
		expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
	});

	const storageSource = (name) =>
		read(
			`node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/${name}.java`,
		);

	test('a database that fails to open is reported, not deleted', () => {
		const source = storageSource('ReactDatabaseSupplier');
		const [ensureDatabase] = /boolean ensureDatabase\(\)[^]*?\n {2}}/.exec(source);
		expect(ensureDatabase).toContain('return false');
		expect(ensureDatabase).not.toContain('deleteDatabase');
		expect(source).toContain('DATABASE_VERSION, corrupt -> sIsCorrupt = true)');
	});

	test('only clear() deletes a corrupt database, and no query stands outside a try', () => {
		const source = storageSource('AsyncStorageModule');
		const deleting = source.split('@ReactMethod').filter((call) => call.includes('deleteIf'));
		expect(deleting).toEqual([expect.stringContaining('void clear(')]);
		expect(source.match(/(try \()?Cursor cursor/g)).toEqual(
			Array(2).fill('try (Cursor cursor'),
		);
		expect(source).toMatch(/try {\s+SQLiteStatement statement/);
	});
});

describe('iOS', () => {
	test('the journal stays out of iCloud, and Face ID is the only thing asked for', () => {
		const plist = read('ios/Setdown/Info.plist');
		expect(plist).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
		expect(plist.match(/NS\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
		expect(read('ios/Setdown/Setdown.entitlements')).not.toContain('<key>');
	});

	test.each(SHIPPED_LANGUAGES)(
		'%s is in the per-app setting, with its Face ID text',
		(language) => {
			const [listed] = /CFBundleLocalizations.*?<\/array>/.exec(
				read('ios/Setdown/Info.plist'),
			);
			expect(listed).toContain(`<string>${language}</string>`);
			expect(read(`ios/Setdown/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
				translator(language)('Setdown uses Face ID to unlock your journal.'),
			);
		},
	);

	test("it declares no encryption beyond the system's own", () => {
		expect(read('ios/Setdown/Info.plist')).toContain(
			'<key>ITSAppUsesNonExemptEncryption</key><false/>',
		);
	});

	test('the privacy manifest declares no tracking and no collected data', () => {
		const manifest = read('ios/Setdown/PrivacyInfo.xcprivacy');
		expect(manifest).toContain('<key>NSPrivacyTracking</key><false/>');
		expect(manifest).toContain('<key>NSPrivacyTrackingDomains</key><array/>');
		expect(manifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
	});
});
