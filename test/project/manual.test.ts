import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { decryptAsManualSays } from '../support/manual';

const fixture = (name) => readFileSync(`test/fixtures/version-1/${name}`, 'utf8');

test('the lines in docs/formats.md decrypt a format 1 backup', () => {
	const key = JSON.parse(fixture('storage.json'))['setdown/recovery-key'];
	const typed = key.toLowerCase().replace(/.{4}/g, '$& ');
	expect(decryptAsManualSays(fixture('backup.json'), typed)).toEqual(
		JSON.parse(fixture('backup-unencrypted.json')),
	);
});

const PAGES = ['.', 'docs'].flatMap((folder) =>
	readdirSync(folder)
		.filter((name) => name.endsWith('.md'))
		.map((name) => path.join(folder, name)),
);

const anchorsIn = (file) =>
	[...readFileSync(file, 'utf8').matchAll(/^#+ (.*)/gm)].map(([, heading]) =>
		heading
			.toLowerCase()
			.replace(/[^\w -]/g, '')
			.replaceAll(' ', '-'),
	);

test.each(PAGES)('every link in %s leads somewhere', (page) => {
	const links = [...readFileSync(page, 'utf8').matchAll(/\]\((?!https:)([^)#]*)#?([^)]*)\)/g)];
	const broken = links.filter(([, name, anchor]) => {
		const file = name ? path.join(path.dirname(page), name) : page;
		return !existsSync(file) || (anchor && !anchorsIn(file).includes(anchor));
	});
	expect(broken.map(([link]) => link)).toEqual([]);
});
