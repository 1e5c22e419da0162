import memoize from 'lodash/memoize';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { asResultLine } from '@/rules/views/excerpt';
import { termsOf } from '@/rules/views/search';
import { fold } from '@/utils/fold';

const LONGEST_SHOWN_WHOLE = 160;
/** How many characters of a longer text show on either side of a match. */
const CONTEXT = 48;

export interface TextPart {
	readonly text: string;
	readonly kind: 'plain' | 'match' | 'gap';
}

type Span = readonly [start: number, end: number];

const foldCharacter = memoize(fold);

/** For each term, the characters that it covers. Folding changes lengths, so places are traced back. */
function findSpans(characters: readonly string[], terms: readonly string[]): Span[][] {
	const units: string[] = [];
	const sources: number[] = [];
	characters.forEach((character, index) => {
		for (const unit of foldCharacter(character).split('')) {
			if (unit === ' ' && units.at(-1) === ' ') continue;
			units.push(unit);
			sources.push(index);
		}
	});

	const folded = units.join('');
	return terms.map((term) => {
		const spans: Span[] = [];
		for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length))
			spans.push([sources[at] ?? 0, (sources[at + term.length - 1] ?? 0) + 1]);
		return spans;
	});
}

/** It stops between words, in a script that has spaces. */
function withContext(characters: readonly string[], [start, end]: Span): Span {
	const [from, to] = [Math.max(0, start - CONTEXT), end + CONTEXT];
	const lastSpace = characters.lastIndexOf(' ', to);
	return [
		from && from + characters.slice(from, start).indexOf(' ') + 1,
		to < characters.length && lastSpace >= end ? lastSpace : to,
	];
}

/** The text as one line, with its matches set apart. A long one is cut down to each term's first. */
export function markMatches(text: string, query: string): TextPart[] {
	const characters = [...splitGraphemes(asResultLine(text))];
	const spans = findSpans(characters, termsOf(query));

	const isLong = characters.length > LONGEST_SHOWN_WHOLE;
	const kinds = characters.map((): TextPart['kind'] => (isLong ? 'gap' : 'plain'));
	for (const [first] of spans) if (first) kinds.fill('plain', ...withContext(characters, first));
	for (const span of spans.flat()) if (kinds[span[0]] !== 'gap') kinds.fill('match', ...span);

	const parts: TextPart[] = [];
	let start = 0;
	kinds.forEach((kind, index) => {
		if (kind === kinds[index + 1]) return;
		parts.push({
			kind,
			text: kind === 'gap' ? '…' : characters.slice(start, index + 1).join(''),
		});
		start = index + 1;
	});
	return parts;
}
