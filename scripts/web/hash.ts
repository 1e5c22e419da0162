import { createHash } from 'node:crypto';

/** In the form that browsers take, both in a policy and as a file's integrity. */
export function hashOf(contents: string | Buffer): string {
	return `sha256-${createHash('sha256').update(contents).digest('base64')}`;
}
