import * as v from 'valibot';

import { HISTORY_WORDS as WORDS } from '@/constants/words/history';
import { datedNoteWords, EDIT_WORDS, type EditWords } from '@/constants/words/history-edits';
import type { ChangeEvent, DayAnswer, LocalDate } from '@/types/journal';
import { answerTextSchema } from '@/types/schema';
import { countExcess } from '@/utils/characters';
import type { DateFormats } from '@/utils/date-format';
import { isolate, splitByDirection } from '@/utils/direction';
import { verbatim } from '@/utils/localised';
import { toOneLine } from '@/utils/text';
import { type DiffPart, diffWording } from '@/utils/word-diff';

const LONGEST_QUOTED_NOTE = 80;

function quote(text: string): string {
	return splitByDirection(text)
		.map((block) => verbatim(isolate(toOneLine(block))))
		.join(' ');
}

/** A sentence for each change among the parts. */
export function describeChanges(parts: readonly DiffPart[]): string[] {
	return parts.flatMap(({ kind, text, spacing }) => {
		if (spacing) return WORDS.spacing[spacing.change](quote(spacing.word));
		return kind === 'kept' ? [] : WORDS.spoken[kind](verbatim(text.trim()));
	});
}

/** Empty unless spacing is all that changed, which two quotations wouldn't show. */
function describeSpacing(before: string, after: string): string[] {
	if (before.replace(/\s/g, '') !== after.replace(/\s/g, '')) return [];
	const changes = diffWording(before, after).filter(({ kind }) => kind !== 'kept');
	return changes.every(({ spacing }) => spacing) ? describeChanges(changes) : [];
}

function describeEdit(words: EditWords, before: string | null, after: string | null): string {
	if (!before) return words.added(quote(after ?? ''));
	if (!after) return words.removed(quote(before));
	const spacing = describeSpacing(before, after);
	if (spacing.length > 0) return spacing.reduce(WORDS.both, words.edited());
	return words.changed(quote(before), quote(after));
}

type NameDay = (date: LocalDate) => string | null;

function describeAnswer(
	text: string | null,
	words: typeof WORDS.recorded,
	nameDay: NameDay,
): string {
	const { localDate, outcome, note } = v.parse(answerTextSchema, text);
	return words[outcome](nameDay(localDate), note && quote(note));
}

function describeNewAnswer(before: DayAnswer, after: DayAnswer, nameDay: NameDay): string {
	const day = nameDay(after.localDate);
	if (before.outcome === after.outcome)
		return describeEdit(
			day ? datedNoteWords(day) : EDIT_WORDS.dayNote,
			before.note,
			after.note,
		);
	const sentence = WORDS.answerChanged[after.outcome](day);
	return before.note === after.note
		? sentence
		: WORDS.both(sentence, describeEdit(EDIT_WORDS.note, before.note, after.note));
}

/**
 * The event as a sentence, which quotes any wording in full. It is shown beside the event's date, so
 * it names an entry's day only where that is another, as after travel.
 */
export function describeEvent(
	{ kind, field, before, after, at }: ChangeEvent,
	dates: DateFormats,
): string {
	const nameDay: NameDay = (date) => {
		const day = dates.day(date, 'short');
		return day === dates.dayOf(at) ? null : isolate(day);
	};
	switch (kind) {
		case 'field_edited':
			return describeEdit(EDIT_WORDS[field ?? 'note'], before, after);
		case 'step_finished':
			return after
				? WORDS.stepFollowed(quote(before ?? ''), quote(after))
				: WORDS.stepFinished(quote(before ?? ''));
		case 'closing_words_changed':
			return describeEdit(EDIT_WORDS.closingWords, before, after);
		case 'entry_recorded':
			return describeAnswer(after, WORDS.recorded, nameDay);
		case 'entry_removed':
			return describeAnswer(before, WORDS.undone, nameDay);
		case 'entry_changed':
			return describeNewAnswer(
				v.parse(answerTextSchema, before),
				v.parse(answerTextSchema, after),
				nameDay,
			);
		default:
			return WORDS.plain[kind];
	}
}

/** An edit to a long note, or to spacing, reads better marked in place than as two quotations. */
export function needsMarks({ kind, field, before, after }: ChangeEvent): boolean {
	if (kind !== 'field_edited' || field === 'title') return false;
	const wordings = [before ?? '', after ?? ''] as const;
	const isLongNote =
		field === 'note' && wordings.some((text) => countExcess(text, LONGEST_QUOTED_NOTE) > 0);
	return isLongNote || diffWording(...wordings).some(({ spacing }) => spacing);
}
