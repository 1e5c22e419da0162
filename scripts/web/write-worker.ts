import { readFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

import { hashOf } from './hash';

export const WORKER_FILE = 'service-worker.js';

/** Writes the service worker, which keeps the whole build in the browser and opens it from there. */
export async function writeWorker(build: string): Promise<void> {
	const { warnings } = await generateSW({
		swDest: path.join(build, WORKER_FILE),
		inlineWorkboxRuntime: true,
		sourcemap: false,
		globDirectory: build,
		globPatterns: ['**/*'],
		// Workbox's defaults would leave out the fonts, which lie under node_modules, and the script.
		globIgnores: ['*/**/index.html', '404.html', 'metadata.json'],
		maximumFileSizeToCacheInBytes: 20_000_000,
		navigateFallback: '/index.html',
		clientsClaim: true,
		// A new version waits until every window has closed, as someone may be writing in one.
		skipWaiting: false,
		// With these, a browser turns down a version that is only half copied to the server.
		manifestTransforms: [
			(entries) => ({
				manifest: entries.map((entry) => ({
					...entry,
					integrity: hashOf(readFileSync(path.join(build, entry.url))),
				})),
			}),
		],
	});
	if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
