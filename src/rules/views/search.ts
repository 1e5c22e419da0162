import type { ChangeEvent, DailyEntry, Draft, Matter } from '@/types/journal';
import { fold } from '@/utils/fold';

/** It may still be open, so that results don't vanish while it is being typed. */
const IN_DOUBLE_QUOTES = /"([^"]*)"?/;
/** An apostrophe inside a word doesn't end it. */
const IN_SINGLE_QUOTES = /'((?:[^']|\b'\b)+)'(?!\S)/;
/** A double quote is text where it means inches, or shortens a Hebrew word. */
const WORD = /(?:[\d\u05d0-\u05ea]"|[^ "])+/;
const TERM = new RegExp(
	`${IN_DOUBLE_QUOTES.source}|${IN_SINGLE_QUOTES.source}|${WORD.source}`,
	'g',
);

/** The words and quoted phrases that a query asks for, folded. */
export function termsOf(query: string): string[] {
	const terms = [...fold(query).matchAll(TERM)].map(([word, double, single]) =>
		(double ?? single ?? word).trim(),
	);
	return [...new Set(terms)].filter(Boolean);
}

/** It stops reading once it has found `most`. */
export type Search<Row> = (rows: readonly Row[], query: string, most?: number) => readonly Row[];

/** The search keeps the rows whose fields hold every term, in any order. */
function createSearch<Row extends object>(fieldsOf: (row: Row) => string[]): Search<Row> {
	// Rows are immutable, so each is folded once, not at every keystroke.
	const folded = new WeakMap<Row, string>();

	function textOf(row: Row): string {
		// No term holds a line break, so a phrase can't run from one field into the next.
		const text = folded.get(row) ?? fieldsOf(row).map(fold).join('\n');
		folded.set(row, text);
		return text;
	}

	return (rows, query, most = Infinity) => {
		const terms = termsOf(query);
		if (terms.length === 0) return rows;

		const found: Row[] = [];
		for (const row of rows) {
			if (found.length === most) break;
			if (terms.every((term) => textOf(row).includes(term))) found.push(row);
		}
		return found;
	};
}

export const searchMatters = createSearch<Matter>(({ title, note }) => [title, note]);

export const searchDrafts = createSearch<Draft>((draft) => [
	draft.title,
	draft.note,
	draft.firstStep,
]);

export const searchWholeMatters = createSearch<Matter>((matter) => [
	matter.title,
	matter.note,
	matter.firstStep ?? '',
	matter.closingWords ?? '',
]);

export const searchDailyNotes = createSearch<DailyEntry>(({ note }) => [note]);

export const searchFinishedSteps = createSearch<ChangeEvent>(({ before }) => [before ?? '']);
