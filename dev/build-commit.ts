import { execFileSync, execSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Version 1.0.0. */
export const FIRST_RELEASE = '59d780a';

/** Makes a commit's web build from its own packages, once, and gives its folder. */
export function buildCommit(name: string): string {
	const commit = execFileSync('git', ['rev-parse', '--verify', name], {
		encoding: 'utf8',
	}).trim();
	// Inside the project, Metro and Jest would take the copy for part of it.
	const cwd = path.join(tmpdir(), `setdown-${commit}`);
	const build = path.join(cwd, 'dist/web');
	if (existsSync(path.join(build, 'settings/index.html'))) return build;

	rmSync(cwd, { recursive: true, force: true });
	execFileSync('git', ['clone', '--quiet', '--no-checkout', '.', cwd]);
	execFileSync('git', ['checkout', '--quiet', commit], { cwd });
	execSync('npm ci --no-audit --no-fund && npm run -s build:web', { cwd, stdio: 'inherit' });
	return build;
}
