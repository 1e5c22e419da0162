import { cpSync, readdirSync } from 'node:fs';
import path from 'node:path';

// Gives each route its own copy of the page, so that a reload works on a server with no fallback.

const BUILD = 'dist/web';
const PAGE = path.join(BUILD, 'index.html');

for (const file of readdirSync('src/app', { recursive: true, encoding: 'utf8' })) {
	const route = file.replace(/\(\w+\).|(index)?\.tsx$/g, '');
	if (file.endsWith('.tsx') && /^[a-z]/.test(route))
		cpSync(PAGE, path.join(BUILD, route, 'index.html'));
}
cpSync(PAGE, path.join(BUILD, '404.html'));
