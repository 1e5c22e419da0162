import { DEEPEST_NESTING, VALUE_DENSITY } from '@/constants/limits';

interface ExceededLimit {
	readonly fault: 'too-deep' | 'too-many-values';
	readonly at: number;
}

/** Where the string that opens at `start` closes, or the text's length if it never does. */
export function closingQuote(text: string, start: number): number {
	for (let at = text.indexOf('"', start + 1); at >= 0; at = text.indexOf('"', at + 1)) {
		let backslashes = 0;
		while (text[at - 1 - backslashes] === '\\') backslashes++;
		if (backslashes % 2 === 0) return at;
	}
	return text.length;
}

/** Finds text that `JSON.parse` would swell to many times its size, without building any of it. */
export function exceededJsonLimit(text: string): ExceededLimit | null {
	const { freeValues, charactersEach } = VALUE_DENSITY;
	let depth = 0;
	let values = 0;
	for (let at = 0; at < text.length && depth >= 0; at++) {
		const mark = text[at];
		if (mark === '"') at = closingQuote(text, at);
		else if (mark === '}' || mark === ']') depth--;
		else if (mark === ',' || mark === '{' || mark === '[') {
			if (mark !== ',' && ++depth > DEEPEST_NESTING) return { fault: 'too-deep', at };
			if (++values > freeValues + at / charactersEach)
				return { fault: 'too-many-values', at };
		}
	}
	return null;
}
