import { LONGEST_CHARACTER, takeCharacters } from '@/utils/characters';

/** How many characters short of its limit a text may be cut, to end at a sentence or a word. */
const LEEWAY = 80;

const SENTENCE_END = /[.!?…؟।]["'”’»)]*(?=\s)|[。！？][」』”’）]*(?![。！？」』”’）])/g;
const WORD_END = /\S(?=\s)/g;

function lastEnd(text: string, pattern: RegExp, from: number, to: number): number | undefined {
	return [...text.slice(0, to + 1).matchAll(pattern)]
		.map((match) => match.index + match[0].length)
		.findLast((end) => end >= from && end <= to);
}

/** The start that fits, cut at a sentence end, else a word break, else the limit; and the rest. */
export function cutToFit(text: string, limit: number): [fitting: string, rest: string] {
	const most = takeCharacters(text, limit).length;
	if (most === text.length) return [text, ''];

	const least = takeCharacters(text, limit - LEEWAY).length;
	const end = lastEnd(text, SENTENCE_END, least, most) ?? lastEnd(text, WORD_END, least, most);
	// A pile of accents can be past the limit all by itself.
	const cut = (end ?? most) || limit;
	return [text.slice(0, cut), text.slice(cut).trimStart()];
}

/** The whole text as pieces that fit. It looks at a little at a time, since the text may be huge. */
export function cutIntoPieces(text: string, limit: number): string[] {
	const pieces = [];
	for (let start = 0; start < text.length;) {
		const ahead = text.slice(start, start + (limit + 1) * LONGEST_CHARACTER);
		const [piece, rest] = cutToFit(ahead, limit);
		pieces.push(piece);
		start += ahead.length - rest.length;
	}
	return pieces;
}
