import { hashOf } from './hash';

/** Lets the page load its own files and run these inline scripts. It can connect to nothing. */
export function contentPolicy(scripts: readonly string[]): string {
	const hashes = [...new Set(scripts)].map((script) => `'${hashOf(script)}'`);
	return [
		"default-src 'none'",
		`script-src 'self' ${hashes.join(' ')}`,
		// expo-font and Uniwind write style elements as they run.
		"style-src 'self' 'unsafe-inline'",
		"img-src 'self' data:",
		"font-src 'self'",
		"manifest-src 'self'",
		"worker-src 'self'",
		"base-uri 'none'",
		"form-action 'none'",
	].join('; ');
}
