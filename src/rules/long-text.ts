import compact from 'lodash/compact';

import { LIMITS } from '@/constants/limits';
import { MATTER_FIELDS, NO_WRITING } from '@/rules/writing';
import type { Writing } from '@/types/journal';
import { cutIntoPieces, cutToFit } from '@/utils/cut-to-fit';
import { filledLines, isBlank } from '@/utils/text';

/** Fewer characters than this could be in a note by chance. */
const SHORTEST_MATCH = 20;

/** Moves what a title can't hold to the start of the note, unless the note holds it already. */
export function spillTitle(writing: Writing): Writing {
	const [title, rest] = cutToFit(writing.title, LIMITS.title);
	if (title === writing.title) return writing;

	const ending = writing.title.slice(-Math.max(rest.length, SHORTEST_MATCH)).trim();
	const isHeld = writing.note.includes(ending) || filledLines(writing.note)[0] === rest.trim();
	return { ...writing, title, note: compact([!isHeld && rest, writing.note]).join('\n') };
}

/** The part of this writing that a draft can hold, then as many notes as the rest needs. */
export function splitIntoDrafts(typed: Writing): [Writing, ...Writing[]] {
	const { title, ...rest } = spillTitle(typed);
	const [note, moreNote] = cutToFit(rest.note, LIMITS.note);
	const [firstStep, moreStep] = cutToFit(rest.firstStep, LIMITS.firstStep);
	const more = compact([moreNote, moreStep]).join('\n');
	const others = cutIntoPieces(more, LIMITS.note)
		.filter((piece) => !isBlank(piece))
		.map((piece) => ({ ...NO_WRITING, note: piece }));
	return [{ title, note, firstStep }, ...others];
}

function unspaced(...texts: string[]): string {
	return texts.join('').replace(/\s/g, '');
}

/** Whether cutting `typed` down to `fitting` may have cut off words that `saved` holds. */
export function dropsSavedWords(saved: Writing, typed: Writing, fitting: Writing): boolean {
	const kept = unspaced(fitting.title, fitting.note, fitting.firstStep);
	return MATTER_FIELDS.some(
		(field) => typed[field] !== fitting[field] && !kept.includes(unspaced(saved[field])),
	);
}
