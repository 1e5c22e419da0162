import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const FIXTURES = 'test/fixtures/version-1';
const readJson = (name) => JSON.parse(readFileSync(`${FIXTURES}/${name}`, 'utf8'));

test('the lines in docs/formats.md decrypt a backup that the app wrote', () => {
	const [, script] = /```js\n([^]*?)```\n/.exec(readFileSync('docs/formats.md', 'utf8'));
	const typed = readJson('storage.json')
		['setdown/recovery-key'].toLowerCase()
		.replace(/.{4}/g, '$& ');
	const output = execFileSync(process.execPath, ['-', `${FIXTURES}/backup.json`, typed], {
		input: script,
	});
	expect(JSON.parse(output)).toEqual(readJson('backup-unencrypted.json'));
});
