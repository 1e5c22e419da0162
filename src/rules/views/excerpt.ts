import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { termsOf } from '@/rules/views/search';
import { takeCharacters } from '@/utils/characters';
import { fold, thinMarks } from '@/utils/fold';
import { toOneLine } from '@/utils/text';

const EXCERPT_LEAD = 24;
const EXCERPT_LENGTH = 120;

/** Text as a search shows it, with single spaces for all its gaps. */
export function asResultLine(text: string): string {
	return toOneLine(thinMarks(text)).replace(/\s+/g, ' ');
}

/** Which character is at this place in the folded text. Folding changes lengths, so it bisects. */
function characterAt(characters: readonly string[], place: number): number {
	let [low, high] = [0, characters.length];
	while (high - low > 1) {
		const middle = Math.floor((low + high) / 2);
		if (fold(characters.slice(0, middle).join('')).length > place) high = middle;
		else low = middle;
	}
	return low;
}

/** The part of `text` around a term that the row's title doesn't show, or null if there is none. */
export function matchExcerpt(text: string, query: string, title: string): string | null {
	const shown = fold(title);
	const unseen = termsOf(query).filter((term) => !shown.includes(term));
	if (unseen.length === 0) return null;

	const line = asResultLine(text);
	const folded = fold(line);
	const term = unseen.find((candidate) => folded.includes(candidate));
	if (term === undefined) return null;

	const characters = [...splitGraphemes(line)];
	const match = characterAt(characters, folded.indexOf(term));
	const earliest = Math.max(0, match - EXCERPT_LEAD);
	const start = earliest && earliest + characters.slice(earliest, match).indexOf(' ') + 1;
	const rest = characters.slice(start).join('');
	const excerpt = takeCharacters(rest, EXCERPT_LENGTH);
	return `${start > 0 ? '…' : ''}${excerpt}${excerpt === rest ? '' : '…'}`;
}
