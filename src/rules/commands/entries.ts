import compact from 'lodash/compact';

import { LIMITS } from '@/constants/limits';
import { RefusalError } from '@/errors/refusal-error';
import { newEvent, type CommandContext } from '@/rules/commands/events';
import { entryOn } from '@/rules/open-journal';
import type { ChangeSet } from '@/types/change-set';
import type { DailyEntry, DayAnswer, OpenJournal, LocalDate, Outcome } from '@/types/journal';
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
	journal: OpenJournal,
	{ matterId, shownDate }: EntryTarget,
	{ localDate }: CommandContext,
): DailyEntry | undefined {
	if (shownDate && shownDate !== localDate) throw new RefusalError('day-ended');
	if (journal.focusMatterId !== matterId) throw new RefusalError('not-in-focus');
	return entryOn(journal, matterId, localDate);
}

export function recordEntry(
	journal: OpenJournal,
	submission: EntrySubmission,
	context: CommandContext,
): ChangeSet {
	const { matterId, outcome } = submission;
	const existing = todaysEntry(journal, submission, context);
	const note = toOneLine(submission.note ?? existing?.note ?? '');
	if (countExcess(note, LIMITS.entryNote) > 0) throw new RefusalError('invalid-text');
	if (existing?.outcome === outcome && existing.note === note) return {};

	const entry: DailyEntry = {
		id: existing?.id ?? context.newId(),
		matterId,
		localDate: context.localDate,
		outcome,
		note,
		recordedAt: existing?.recordedAt ?? context.at,
		updatedAt: context.at,
	};
	const details = { before: existing ? answerText(existing) : null, after: answerText(entry) };
	const event = newEvent(
		context,
		matterId,
		existing ? 'entry_changed' : 'entry_recorded',
		details,
	);
	return {
		added: { entries: [entry], events: [event] },
		removed: { entries: compact([existing]) },
	};
}

export function removeEntry(
	journal: OpenJournal,
	target: EntryTarget,
	context: CommandContext,
): ChangeSet {
	const removedEntry = todaysEntry(journal, target, context);
	if (!removedEntry) return {};
	const before = answerText(removedEntry);
	return {
		added: { events: [newEvent(context, target.matterId, 'entry_removed', { before })] },
		removed: { entries: [removedEntry] },
	};
}
