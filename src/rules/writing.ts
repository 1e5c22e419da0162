import { LIMITS } from '@/constants/limits';
import { RefusalError } from '@/errors/refusal-error';
import type { Matter, MatterField, Writing } from '@/types/journal';
import { countExcess } from '@/utils/characters';
import { cutToFit } from '@/utils/cut-to-fit';
import { filledLines, isBlank, toOneLine } from '@/utils/text';

export const MATTER_FIELDS: readonly MatterField[] = ['title', 'note', 'firstStep'];

export const NO_WRITING: Writing = { title: '', note: '', firstStep: '' };

type MatterText = Pick<Matter, MatterField>;

export function toWriting({ title, note, firstStep }: MatterText): Writing {
	return { title, note, firstStep: firstStep ?? '' };
}

/** The form in which a matter stores and compares what was typed. */
export function toMatterText({ title, note, firstStep }: Writing): MatterText {
	return {
		title: toOneLine(title),
		note: note.trim(),
		firstStep: isBlank(firstStep) ? null : firstStep.trim(),
	};
}

export function changedFields(before: MatterText, after: MatterText): MatterField[] {
	return MATTER_FIELDS.filter((field) => before[field] !== after[field]);
}

/** The fields in which a form differs from its matter, once both are trimmed. */
export function editedFields(matter: Matter, writing: Writing): MatterField[] {
	return changedFields(toMatterText(toWriting(matter)), toMatterText(writing));
}

export function isBlankWriting(writing: Writing): boolean {
	return MATTER_FIELDS.every((field) => isBlank(writing[field]));
}

export function overlongField(text: MatterText): MatterField | undefined {
	return MATTER_FIELDS.find((field) => countExcess(text[field] ?? '', LIMITS[field]) > 0);
}

/** The first field that keeps this text from being a matter. */
export function invalidField(text: MatterText): MatterField | undefined {
	return isBlank(text.title) ? 'title' : overlongField(text);
}

export function requireMatterText(writing: Writing): MatterText {
	const text = toMatterText(writing);
	if (invalidField(text)) throw new RefusalError('invalid-text');
	return text;
}

/** The title offered for a draft that has none. Empty if the note is blank too. */
export function titleFromNote(note: string): string {
	return cutToFit(filledLines(note)[0] ?? '', LIMITS.title)[0];
}

/** What a list shows for a draft. Empty if the draft is. */
export function draftHeadline({ title, note, firstStep }: Writing): string {
	return toOneLine(title) || titleFromNote(note) || toOneLine(firstStep);
}
