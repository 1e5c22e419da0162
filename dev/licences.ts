import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../package.json';

/** The packages whose code is in any of the three bundles, by their source maps. */
function bundledFolders(): string[] {
	const output = mkdtempSync(path.join(tmpdir(), 'setdown-'));
	execSync(`npm run -s expo -- export --source-maps --no-bytecode --output-dir "${output}"`);
	const sources = readdirSync(output, { recursive: true, encoding: 'utf8' })
		.filter((file) => file.endsWith('.js.map'))
		.flatMap(
			(file): string[] => JSON.parse(readFileSync(path.join(output, file), 'utf8')).sources,
		);
	rmSync(output, { recursive: true });
	return sources.flatMap(
		(source) => /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? [],
	);
}

function licenceParagraphs(folder: string): string[] {
	return readdirSync(folder)
		.filter((file) => /^(licen[cs]e|notice)/i.test(file))
		.reverse()
		.flatMap((file) => readFileSync(path.join(folder, file), 'utf8').split(/\n\s*\n/))
		.map((paragraph) =>
			paragraph
				.replace(/[-=]{4,}/g, '')
				.replace(/\s+/g, ' ')
				.trim(),
		)
		.filter(Boolean);
}

const folders = new Set([
	...Object.keys(dependencies).map((name) => `node_modules/${name}`),
	...bundledFolders(),
]);
const found = new Map(
	[...folders].map((folder) => {
		const { name, license } = JSON.parse(
			readFileSync(path.join(folder, 'package.json'), 'utf8'),
		);
		const text = licenceParagraphs(folder);
		return [
			name as string,
			{
				licence: license as string,
				text: text.length > 0 ? text : [`Released under the ${license} licence.`],
			},
		];
	}),
);

// Most licences share their paragraphs, so each is stored once.
const paragraphs = [...new Set([...found.values()].flatMap(({ text }) => text))];
const fontsFirst = (name: string): string =>
	name.includes('-fonts/') ? ` ${name}` : name.replace('@', '');
const packages = [...found]
	.sort(([a], [b]) => fontsFirst(a).localeCompare(fontsFirst(b)))
	.map(([id, { licence, text }]) => ({
		id,
		licence,
		paragraphs: text.map((paragraph) => paragraphs.indexOf(paragraph)),
	}));

writeFileSync('src/constants/licences.json', `${JSON.stringify({ packages, paragraphs })}\n`);
