import { cpSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** Gives each route its own copy of the page, so that it opens on a server with no fallback. */
export function copyRoutes(build: string): void {
	const page = path.join(build, 'index.html');
	for (const file of readdirSync('src/app', { recursive: true, encoding: 'utf8' })) {
		const route = file.replace(/\(\w+\).|(index)?\.tsx$/g, '');
		if (file.endsWith('.tsx') && /^[a-z]/.test(route))
			cpSync(page, path.join(build, route, 'index.html'));
	}
	cpSync(page, path.join(build, '404.html'));
}
