import compact from 'lodash/compact';

import { LIMITS } from '@/constants/limits';
import { RefusalError } from '@/errors/refusal-error';
import { type CommandContext, newEvent } from '@/rules/commands/events';
import {
	discardText,
	keepText,
	setUnsaved,
	together,
	unsavedTexts,
} from '@/rules/commands/unsaved';
import { entryOn } from '@/rules/open-journal';
import type { ChangeSet } from '@/types/change-set';
import type { DailyEntry, DayAnswer, LocalDate, OpenJournal, Outcome } from '@/types/journal';
import { countExcess } from '@/utils/characters';
import { toOneLine } from '@/utils/text';

export interface EntryTarget {
	readonly matterId: string;
	/** The day that the screen showed. */
	readonly shownDate?: LocalDate;
}

export interface EntrySubmission extends EntryTarget {
	readonly outcome: Outcome;
	/** Typed for the day shown. Left out, the entry keeps the note that it has. */
	readonly note?: string;
}

function answerText({ localDate, outcome, note }: DayAnswer): string {
	return JSON.stringify({ localDate, outcome, note });
}

function todaysEntry(
	journal: OpenJournal,
	{ matterId, shownDate }: EntryTarget,
	{ localDate }: CommandContext,
): DailyEntry | undefined {
	if (shownDate && shownDate !== localDate) throw new RefusalError('day-ended');
	if (journal.focusMatterId !== matterId) throw new RefusalError('not-in-focus');
	return entryOn(journal, matterId, localDate);
}

function answerToday(
	journal: OpenJournal,
	submission: EntrySubmission,
	context: CommandContext,
): ChangeSet {
	const { matterId, outcome } = submission;
	const old = todaysEntry(journal, submission, context);
	const note = toOneLine(submission.note ?? old?.note ?? '');
	if (countExcess(note, LIMITS.entryNote) > 0) throw new RefusalError('invalid-text');
	if (old?.outcome === outcome && old.note === note) return {};

	const entry: DailyEntry = {
		id: old?.id ?? context.newId(),
		matterId,
		localDate: context.localDate,
		outcome,
		note,
		recordedAt: old?.recordedAt ?? context.at,
		updatedAt: context.at,
	};
	const details = { before: old ? answerText(old) : null, after: answerText(entry) };
	const event = newEvent(context, matterId, old ? 'entry_changed' : 'entry_recorded', details);
	return { added: { entries: [entry], events: [event] }, removed: { entries: compact([old]) } };
}

export function recordEntry(
	journal: OpenJournal,
	submission: EntrySubmission,
	context: CommandContext,
): ChangeSet {
	const { matterId, outcome, note, shownDate: day = context.localDate } = submission;
	const owner = { ownerId: matterId, day };
	const typed = note === undefined ? {} : { entryNote: note };

	// A first answer goes to the day of the tap, and a note stays with the day that it was typed for.
	if (day !== context.localDate && !entryOn(journal, matterId, day)) {
		const answer = answerToday(journal, { matterId, outcome }, context);
		return together(answer, keepText(journal, owner, typed, context));
	}
	const answer = answerToday(journal, submission, context);
	return together(answer, discardText(journal, owner, Object.keys(typed)));
}

/** The entry's note goes back to being unsaved text. */
export function removeEntry(
	journal: OpenJournal,
	target: EntryTarget,
	context: CommandContext,
): ChangeSet {
	const entry = todaysEntry(journal, target, context);
	if (!entry) return {};

	const event = newEvent(context, entry.matterId, 'entry_removed', { before: answerText(entry) });
	const owner = { ownerId: entry.matterId, day: entry.localDate };
	const { entryNote = entry.note } = unsavedTexts(journal, owner);
	return together(
		{ added: { events: [event] }, removed: { entries: [entry] } },
		setUnsaved(journal, owner, { entryNote: entryNote || undefined }, context),
	);
}
