import { LIMITS } from '@/constants/limits';
import { RefusalError } from '@/errors/refusal-error';
import { newEvent, type Stamp } from '@/rules/commands/events';
import { entryOn } from '@/rules/journal-state';
import type { ChangeSet } from '@/types/change-set';
import type { DailyEntry, DayAnswer, JournalState, LocalDate, Outcome } from '@/types/journal';
import { countExcess } from '@/utils/characters';
import { toOneLine } from '@/utils/text';

export interface EntryTarget {
	readonly matterId: string;
	/** The day that the screen showed, where the command is about what it showed. */
	readonly shownDate?: LocalDate;
}

export interface EntrySubmission extends EntryTarget {
	readonly outcome: Outcome;
	/** Left out, the entry keeps the note that it has. */
	readonly note?: string;
}

function answerText({ localDate, outcome, note }: DayAnswer): string {
	return JSON.stringify({ localDate, outcome, note });
}

function todaysEntry(
	journal: JournalState,
	{ matterId, shownDate }: EntryTarget,
	{ localDate }: Stamp,
): DailyEntry | undefined {
	if (shownDate && shownDate !== localDate) throw new RefusalError('day-ended');
	if (journal.focusMatterId !== matterId) throw new RefusalError('not-in-focus');
	return entryOn(journal, matterId, localDate);
}

export function recordEntry(
	journal: JournalState,
	submission: EntrySubmission,
	stamp: Stamp,
): ChangeSet {
	const { matterId, outcome } = submission;
	const existing = todaysEntry(journal, submission, stamp);
	const note = toOneLine(submission.note ?? existing?.note ?? '');
	if (countExcess(note, LIMITS.entryNote) > 0) throw new RefusalError('unfit-text');
	if (existing?.outcome === outcome && existing.note === note) return {};

	const entry: DailyEntry = {
		id: existing?.id ?? stamp.newId(),
		matterId,
		localDate: stamp.localDate,
		outcome,
		note,
		recordedAt: existing?.recordedAt ?? stamp.at,
		updatedAt: stamp.at,
	};
	const details = { before: existing ? answerText(existing) : null, after: answerText(entry) };
	return {
		entry,
		replacedId: existing?.id,
		events: [newEvent(stamp, matterId, existing ? 'entry_changed' : 'entry_recorded', details)],
	};
}

export function removeEntry(journal: JournalState, target: EntryTarget, stamp: Stamp): ChangeSet {
	const removedEntry = todaysEntry(journal, target, stamp);
	if (!removedEntry) return {};
	const before = answerText(removedEntry);
	return {
		removedEntry,
		events: [newEvent(stamp, target.matterId, 'entry_removed', { before })],
	};
}
