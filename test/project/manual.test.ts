import { readFileSync } from 'node:fs';

import { decryptAsManualSays } from '../support/manual';

const fixture = (name) => readFileSync(`test/fixtures/version-1/${name}`, 'utf8');

test('the lines in docs/formats.md decrypt a format 1 backup', () => {
	const key = JSON.parse(fixture('storage.json'))['setdown/recovery-key'];
	const typed = key.toLowerCase().replace(/.{4}/g, '$& ');
	expect(decryptAsManualSays(fixture('backup.json'), typed)).toEqual(
		JSON.parse(fixture('backup-unencrypted.json')),
	);
});
