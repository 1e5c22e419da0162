import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs the script in docs/formats.md on an encrypted backup. */
export function decryptAsManualSays(contents, typedKey) {
	const [, input] = /```js\n([^]*?)```\n/.exec(readFileSync('docs/formats.md', 'utf8'));
	const folder = mkdtempSync(path.join(tmpdir(), 'setdown-'));
	const file = path.join(folder, 'backup.json');
	try {
		writeFileSync(file, contents);
		return JSON.parse(execFileSync(process.execPath, ['-', file, typedKey], { input }));
	} finally {
		rmSync(folder, { recursive: true });
	}
}
