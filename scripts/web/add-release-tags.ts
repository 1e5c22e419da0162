import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { contentPolicy } from './content-policy';
import { WORKER_FILE } from './write-worker';

/** A policy covers only what follows it, so the tags take the rest of the head's first line. */
const AFTER_CHARSET = /(?<=<meta charset="utf-8" \/>).*/;
const INLINE_SCRIPTS = /(?<=<script>).*?(?=<\/script>)/gs;
const REGISTER_WORKER = `addEventListener('load', () => navigator.serviceWorker?.register('/${WORKER_FILE}'));`;

/** Adds the policy and registers the worker. Either would break the development server's page. */
export function addReleaseTags(build: string): void {
	const file = path.join(build, 'index.html');
	// A browser hashes a script after turning Windows line ends into plain ones.
	const page = readFileSync(file, 'utf8').replaceAll('\r\n', '\n');
	if (!AFTER_CHARSET.test(page)) throw new Error(`${file} has no charset to put a policy after.`);

	const policy = contentPolicy([REGISTER_WORKER, ...(page.match(INLINE_SCRIPTS) ?? [])]);
	const tags = `<meta http-equiv="Content-Security-Policy" content="${policy}" /><script>${REGISTER_WORKER}</script>`;
	writeFileSync(file, page.replace(AFTER_CHARSET, tags));
}
