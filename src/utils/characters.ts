import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { LONGEST_TEXT, MOST_EXCESS_COUNTED } from '@/constants/limits';

/**
 * Just past the longest emoji, in UTF-16 units. A longer pile of combining marks counts as several
 * characters, so that a limit on characters also bounds the size of what is stored.
 */
export const LONGEST_CHARACTER = 16;

interface Prefix {
	readonly characters: number;
	readonly units: number;
}

function measurePrefix(text: string, most: number): Prefix {
	let characters = 0;
	let units = 0;
	for (const grapheme of splitGraphemes(text.slice(0, (most + 1) * LONGEST_CHARACTER))) {
		characters += Math.ceil(grapheme.length / LONGEST_CHARACTER);
		if (characters > most) return { characters: most, units };
		units += grapheme.length;
	}
	return { characters, units };
}

/** Counts what a person sees as characters, stopping at `most`. */
export function countCharacters(text: string, most: number): number {
	return measurePrefix(text, most).characters;
}

/** The longest start of `text` that fits `limit` without splitting a character. */
export function takeCharacters(text: string, limit: number): string {
	return text.length <= limit ? text : text.slice(0, measurePrefix(text, limit).units);
}

/** How many characters `text` is past `limit`, up to `MOST_EXCESS_COUNTED`. Zero if it fits. */
export function countExcess(text: string, limit: number): number {
	if (text.length <= limit) return 0;
	return Math.max(0, countCharacters(text, limit + MOST_EXCESS_COUNTED) - limit);
}

const FLOOD_OF_MARKS = /(?:^|\P{M})\p{M}{500}/u;

/** Laying out a very long text, or one long pile of combining marks, takes seconds. */
export function wouldFreezeField(text: string): boolean {
	return text.length > LONGEST_TEXT || FLOOD_OF_MARKS.test(text);
}
