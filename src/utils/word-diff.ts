import { diffArrays } from 'diff/lib/diff/array.js';

export interface DiffPart {
	readonly kind: 'kept' | 'added' | 'removed';
	readonly text: string;
}

/** Scripts that put no spaces between words are compared by character. */
const UNSPACED = '\\u0e00-\\u0eff\\u3001-\\u9fff\\uff00-\\uffef';
const THAI_MARKS = '\\u0e31\\u0e33-\\u0e3a\\u0e47-\\u0e4e\\u0eb1\\u0eb3-\\u0ebc\\u0ec8-\\u0ecd';
const WORD = new RegExp(`([${UNSPACED}][${THAI_MARKS}]*|[^\\s${UNSPACED}]+)\\s*`, 'g');

const CONTEXT_WORDS = 5;

/** Past this many changed words it is a rewrite, and finding what survived would be slow. */
const MOST_EDITS = 300;

function abridge(words: readonly string[], isFirst: boolean, isLast: boolean): string {
	const head = isFirst ? [] : words.slice(0, CONTEXT_WORDS);
	const tail = isLast ? [] : words.slice(-CONTEXT_WORDS);
	return (words.length > head.length + tail.length + 1 ? [...head, '… ', ...tail] : words).join(
		'',
	);
}

/** The words that were added and removed, with a few that were kept on either side. */
export function diffWording(before: string, after: string): DiffPart[] {
	const wordsOf = (text: string): string[] => `${text} `.replace(/\s+/g, ' ').match(WORD) ?? [];
	const runs = diffArrays(wordsOf(before), wordsOf(after), {
		comparator: (left, right) => left.trimEnd() === right.trimEnd(),
		maxEditLength: MOST_EDITS,
	});
	if (!runs)
		return [
			{ kind: 'removed', text: `${before} ` },
			{ kind: 'added', text: after },
		];

	return runs.map(({ added, removed, value }, index) =>
		added || removed
			? { kind: added ? 'added' : 'removed', text: value.join('') }
			: { kind: 'kept', text: abridge(value, index === 0, index === runs.length - 1) },
	);
}
