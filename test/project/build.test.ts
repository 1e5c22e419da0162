import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { dependencies } from '../../package.json';
import licences from '../../src/constants/licences.json';

// These read what `npm run build` wrote.
function bundle(platform) {
	const folder = `dist/${platform === 'web' ? 'web' : 'phones'}/_expo/static/js/${platform}`;
	return Buffer.concat(readdirSync(folder).map((name) => readFileSync(`${folder}/${name}`)));
}

function launchScript() {
	const scripts = readFileSync('dist/web/index.html', 'utf8').match(/(?<=<script src=")[^"]+/g);
	return Buffer.concat(scripts.map((address) => readFileSync(`dist/web${address}`)));
}

const hasBytecode = readdirSync('dist/phones/_expo/static/js/android').some((name) =>
	name.endsWith('.hbc'),
);

(hasBytecode ? test : test.skip)('the Android bytecode is at most 7.5 MB', () => {
	expect(bundle('android').length).toBeLessThanOrEqual(7_500_000);
});

test('the script that the page loads at launch is at most 850 KB gzipped', () => {
	expect(launchScript().includes('Nothing set down yet')).toBe(true);
	expect(gzipSync(launchScript()).length).toBeLessThanOrEqual(850_000);
});

test.each([
	['the list readers', 'trashedNotes'],
	['fflate', 'invalid zip data'],
	['papaparse', 'UndetectableDelimiter'],
	['the licences', 'Permission is hereby granted'],
	['German', 'Einstellungen'],
])('the web build holds %s, but not in what loads at launch', (_part, sign) => {
	expect(bundle('web').includes(sign)).toBe(true);
	expect(launchScript().includes(sign)).toBe(false);
});

test.each(['web', 'android', 'ios'])(
	'the %s bundle holds the app, and nothing from dev/ or test/',
	(platform) => {
		const found = [
			'Nothing set down yet',
			'shoebox',
			'dentist',
			'Told to fail',
			'en-XA',
		].filter((text) => bundle(platform).includes(text));
		expect(found).toEqual(['Nothing set down yet']);
	},
);

test('every dependency has its licence in the app', () => {
	expect(licences.packages.map(({ id }) => id)).toEqual(
		expect.arrayContaining(Object.keys(dependencies)),
	);
});
