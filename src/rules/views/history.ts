import * as v from 'valibot';

import { HISTORY_WORDS as WORDS } from '@/constants/words/history';
import { FIELD_NAMES } from '@/constants/words/writing';
import type { ChangeEvent, DayAnswer } from '@/types/journal';
import { answerTextSchema } from '@/types/schema';
import { countExcess } from '@/utils/characters';
import type { DateFormats } from '@/utils/date-format';
import { isolate } from '@/utils/direction';
import { toOneLine } from '@/utils/text';

const LONGEST_QUOTED_NOTE = 80;

function quote(text: string): string {
	return isolate(toOneLine(text));
}

function describeEdit(name: string, before: string | null, after: string | null): string {
	if (!before) return WORDS.added(name, quote(after ?? ''));
	if (!after) return WORDS.removed(name, quote(before));
	return WORDS.changed(name, quote(before), quote(after));
}

function describeAnswer(
	text: string | null,
	words: typeof WORDS.recorded,
	dates: DateFormats,
): string {
	const { localDate, outcome, note } = v.parse(answerTextSchema, text);
	const sentence = words[outcome](isolate(dates.day(localDate, 'short')));
	return note ? WORDS.withNote(sentence, quote(note)) : sentence;
}

function describeNewAnswer(before: DayAnswer, after: DayAnswer, dates: DateFormats): string {
	const day = isolate(dates.day(after.localDate, 'short'));
	if (before.outcome === after.outcome)
		return describeEdit(WORDS.noteFor(day), before.note, after.note);
	const sentence = WORDS.answerChanged[after.outcome](day);
	return before.note === after.note
		? sentence
		: `${sentence}. ${describeEdit(FIELD_NAMES.note, before.note, after.note)}`;
}

/** The event as a sentence, which quotes any wording in full. */
export function describeEvent(
	{ kind, field, before, after }: ChangeEvent,
	dates: DateFormats,
): string {
	switch (kind) {
		case 'field_edited':
			return describeEdit(FIELD_NAMES[field ?? 'note'], before, after);
		case 'entry_recorded':
			return describeAnswer(after, WORDS.recorded, dates);
		case 'entry_removed':
			return describeAnswer(before, WORDS.undone, dates);
		case 'entry_changed':
			return describeNewAnswer(
				v.parse(answerTextSchema, before),
				v.parse(answerTextSchema, after),
				dates,
			);
		default:
			return WORDS.plain[kind];
	}
}

/** Such an edit reads better as the words added and removed than as two long quotations. */
export function isLongNoteEdit({ kind, field, before, after }: ChangeEvent): boolean {
	if (kind !== 'field_edited' || field !== 'note') return false;
	return [before, after].some((text) => countExcess(text ?? '', LONGEST_QUOTED_NOTE) > 0);
}
