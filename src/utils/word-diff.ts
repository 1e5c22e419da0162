import { diffArrays } from 'diff/lib/diff/array.js';

import { isRightToLeft } from '@/utils/direction';

type SpacingChange =
	'breakAdded' | 'breakRemoved' | 'spaceAdded' | 'spaceRemoved' | 'spaceReplaced';

export interface DiffPart {
	readonly kind: 'kept' | 'added' | 'removed';
	readonly text: string;
	/** Set where the text is a mark that stands for a change of spacing after a word. */
	readonly spacing?: { readonly change: SpacingChange; readonly word: string };
}

/** Scripts that put no spaces between words are compared by character. */
const UNSPACED = '\\u0e00-\\u0eff\\u3001-\\u9fff\\uff00-\\uffef';
const THAI_MARKS = '\\u0e31\\u0e33-\\u0e3a\\u0e47-\\u0e4e\\u0eb1\\u0eb3-\\u0ebc\\u0ec8-\\u0ecd';
const WORD = new RegExp(`([${UNSPACED}][${THAI_MARKS}]*|[^\\s${UNSPACED}]+)\\s*`, 'g');
const LINE_BREAK = /\r\n|[\n\v\f\r\u2028\u2029]/;

const CONTEXT_WORDS = 5;

/** Past this many changed words it is a rewrite, and finding what survived would be slow. */
const MOST_EDITS = 300;

const SPACING_MARKS: Readonly<Record<SpacingChange, DiffPart>> = {
	breakAdded: { kind: 'added', text: '¶' },
	breakRemoved: { kind: 'removed', text: '¶' },
	spaceAdded: { kind: 'added', text: '•' },
	spaceRemoved: { kind: 'removed', text: '•' },
	spaceReplaced: { kind: 'added', text: '•' },
};

/** Each word comes with the gap that follows it. */
function wordsOf(text: string): string[] {
	return `${text} `.match(WORD) ?? [];
}

function compareGaps(before: string, after: string): SpacingChange {
	const breaks = after.split(LINE_BREAK).length - before.split(LINE_BREAK).length;
	if (breaks !== 0) return breaks > 0 ? 'breakAdded' : 'breakRemoved';
	if (after.length === before.length) return 'spaceReplaced';
	return after.length > before.length ? 'spaceAdded' : 'spaceRemoved';
}

function abridge(words: readonly string[], isFirst: boolean, isLast: boolean): DiffPart {
	const head = isFirst ? [] : words.slice(0, CONTEXT_WORDS);
	const tail = isLast ? [] : words.slice(-CONTEXT_WORDS);
	const shown = words.length > head.length + tail.length + 1 ? [...head, '… ', ...tail] : words;
	return { kind: 'kept', text: shown.join('') };
}

/** A run of words that both wordings have, with a mark wherever the gap after one differs. */
function keptParts(
	before: readonly string[],
	after: readonly string[],
	isFirst: boolean,
	isLast: boolean,
): DiffPart[] {
	const parts: DiffPart[] = [];
	let start = 0;
	after.forEach((withGap, index) => {
		const old = before[index] ?? withGap;
		if (old === withGap) return;
		const word = withGap.trimEnd();
		const change = compareGaps(old, withGap);
		const { kind, text } = SPACING_MARKS[change];
		parts.push(abridge([...after.slice(start, index), `${word} `], isFirst && !start, false), {
			kind,
			text: text + withGap.slice(word.length),
			spacing: { change, word },
		});
		start = index + 1;
	});
	return [...parts, abridge(after.slice(start), isFirst && !start, isLast)];
}

/** The words and spacing that were added and removed, with a few kept words on either side. */
export function diffWording(before: string, after: string): DiffPart[] {
	const oldWords = wordsOf(before);
	const runs = diffArrays(oldWords, wordsOf(after), {
		comparator: (left, right) => left.trimEnd() === right.trimEnd(),
		maxEditLength: MOST_EDITS,
	});
	if (!runs)
		return [
			{ kind: 'removed', text: `${before}\n` },
			{ kind: 'added', text: after },
		];

	return runs.flatMap(({ added, removed, value }, index): DiffPart[] => {
		if (added) return [{ kind: 'added', text: value.join('') }];
		const old = oldWords.splice(0, value.length);
		const next = runs[index + 1];
		if (removed) {
			const text = old.join('');
			return [{ kind: 'removed', text: next?.added ? `${text.trimEnd()} ` : text }];
		}
		if (!next) return keptParts(old, value, index === 0, true);
		// The gap that leads into changed words belongs to their wording, and is not compared.
		const shown = [...value.slice(0, -1), ...(next.removed ? old : value).slice(-1)];
		return keptParts(old.slice(0, -1), shown, index === 0, false);
	});
}

/** A line runs the way of its first word, which mustn't be a removed one in another script. */
function needsOwnLine(text: string, [first, second]: readonly DiffPart[] = []): boolean {
	return (
		first?.kind === 'removed' && !second && isRightToLeft(first.text) !== isRightToLeft(text)
	);
}

/** The same parts, cut at each line break. Blank lines are left out. */
export function partsByLine(parts: readonly DiffPart[]): DiffPart[][] {
	const lines: DiffPart[][] = [[]];
	for (const part of parts) {
		part.text.split(LINE_BREAK).forEach((text, index) => {
			if (index > 0 || needsOwnLine(text, lines.at(-1))) lines.push([]);
			if (text.trim()) lines.at(-1)?.push({ ...part, text: text.replace(/\s+/g, ' ') });
		});
	}
	return lines.filter((line) => line.length > 0);
}
