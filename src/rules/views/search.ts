import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { fold } from '@/utils/fold';
import { toOneLine } from '@/utils/text';

interface Searchable {
	readonly title: string;
	readonly note: string;
}

const EXCERPT_LEAD = 24;
const EXCERPT_LENGTH = 120;

/** Rows are immutable, so each is folded once, not at every keystroke. */
const foldedRows = new WeakMap<Searchable, string>();

function foldedText(row: Searchable): string {
	let text = foldedRows.get(row);
	if (text === undefined) {
		text = fold(`${row.title}\n${row.note}`);
		foldedRows.set(row, text);
	}
	return text;
}

function wordsOf(query: string): string[] {
	return fold(query).split(/\s+/).filter(Boolean);
}

/** The rows whose title and note hold every word of the query, in any order. */
export function search<Row extends Searchable>(
	rows: readonly Row[],
	query: string,
): readonly Row[] {
	const words = wordsOf(query);
	if (words.length === 0) return rows;
	return rows.filter((row) => words.every((word) => foldedText(row).includes(word)));
}

/** The part of the note around a word that the title doesn't show, or null if there is none. */
export function noteExcerpt(row: Searchable, query: string): string | null {
	const word = wordsOf(query).find((candidate) => !fold(row.title).includes(candidate));
	if (word === undefined) return null;

	const note = toOneLine(row.note);
	const characters = [...splitGraphemes(note)];
	let ahead = fold(note).indexOf(word);
	const match = characters.findIndex((character) => (ahead -= fold(character).length) < 0);

	const earliest = Math.max(0, match - EXCERPT_LEAD);
	const start = earliest && earliest + characters.slice(earliest, match).indexOf(' ') + 1;
	const end = start + EXCERPT_LENGTH;
	return [
		start > 0 ? '…' : '',
		...characters.slice(start, end),
		end < characters.length ? '…' : '',
	].join('');
}
