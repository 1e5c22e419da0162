import { closingQuote } from '@/utils/json-size';

export interface JsonMistake {
	readonly fault: 'cut-short' | 'comment' | 'trailing-comma' | 'extra-text' | 'not-json';
	readonly at: number;
}

/** A mark, the start of a string, or a bare word such as a number. */
const TOKEN = /["[\]{}:,]|[^"[\]{}:, \t\r\n]+/g;

/** One of these finishes any string, number or null that was cut short. */
const ENDINGS = ['"', 'n"', '0000"', '0', 'l', 'll', 'ull'];

function isJson(text: string): boolean {
	try {
		JSON.parse(text);
		return true;
	} catch {
		return false;
	}
}

/**
 * Why `JSON.parse` refused a text, which each engine words differently, and Hermes without a place.
 * It is cut short only if all of it could start a sound text.
 */
export function findJsonMistake(text: string): JsonMistake {
	const tokens = new RegExp(TOKEN);
	const closers: string[] = [];
	let wanted: 'value' | 'key' | ':' | ',' = 'value';
	let previous = { token: '', at: 0 };

	for (let match = tokens.exec(text); match; match = tokens.exec(text)) {
		const [token] = match;
		const at = match.index;
		if (token === '"') tokens.lastIndex = closingQuote(text, at) + 1;

		if (token === closers.at(-1)) {
			if (previous.token === ',') return { fault: 'trailing-comma', at: previous.at };
			if (wanted !== ',' && !'{['.includes(previous.token)) return { fault: 'not-json', at };
			closers.pop();
			wanted = ',';
		} else if (wanted === ',' && token === ',' && closers.length > 0) {
			wanted = closers.at(-1) === '}' ? 'key' : 'value';
		} else if (wanted === ':' && token === ':') {
			wanted = 'value';
		} else if (wanted === 'value' && (token === '{' || token === '[')) {
			closers.push(token === '{' ? '}' : ']');
			wanted = token === '{' ? 'key' : 'value';
		} else {
			const isInPlace = wanted === 'value' || (wanted === 'key' && token === '"');
			const word = text.slice(at, tokens.lastIndex);
			if (!isInPlace || !isJson(word)) {
				if (/\/[/*]/.test(token)) return { fault: 'comment', at };
				const isOutside = closers.length === 0 && ['', '}'].includes(previous.token);
				if (isOutside) return { fault: 'extra-text', at };
				const isLast = isInPlace && tokens.lastIndex >= text.length;
				const isCut = isLast && ENDINGS.some((ending) => isJson(word + ending));
				return { fault: isCut ? 'cut-short' : 'not-json', at };
			}
			wanted = wanted === 'key' ? ':' : ',';
		}
		previous = { token, at };
	}
	return { fault: 'cut-short', at: text.length };
}
