import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import type { History } from '@/rules/files/merge/event-order';
import type { Change, Part } from '@/rules/files/merge/part';
import type { ChangeEvent, DailyEntry, DayAnswer } from '@/types/journal';
import { answerTextSchema } from '@/types/schema';
import { takeCharacters } from '@/utils/characters';

type DayField = 'outcome' | 'note';

/** Null where the day has no entry. */
type DayValue<Field extends DayField> = DayAnswer[Field] | null;

/** Recording a day without a note doesn't change the note that another device gave that day. */
const UNRECORDED = { outcome: null, note: '' };

function parseAnswer(text: string | null): DayAnswer | undefined {
	if (text === null) return undefined;
	const parsed = v.safeParse(answerTextSchema, text);
	if (!parsed.success) return undefined;
	// A line edited by hand may hold more than an entry can. It keeps the rest.
	return { ...parsed.output, note: takeCharacters(parsed.output.note, LIMITS.entryNote) };
}

export function answerBefore({ kind, before }: ChangeEvent): DayAnswer | undefined {
	return kind === 'entry_changed' || kind === 'entry_removed' ? parseAnswer(before) : undefined;
}

export function answerAfter({ kind, after }: ChangeEvent): DayAnswer | undefined {
	return kind === 'entry_changed' || kind === 'entry_recorded' ? parseAnswer(after) : undefined;
}

/** A line holds the whole answer, but sets only what it changed, unless it brings the day back. */
function dayChanges<Field extends DayField>(
	field: Field,
	history: History,
): Change<DayValue<Field>>[] {
	const changes: Change<DayValue<Field>>[] = [];
	for (const event of history) {
		const before = changes.at(-1)?.after ?? null;
		const after = answerAfter(event)?.[field] ?? null;
		const isSet =
			before === null ||
			after === null ||
			after !== (answerBefore(event) ?? UNRECORDED)[field];
		if (isSet) changes.push({ event, before, after });
	}
	return changes;
}

function dayPart<Field extends DayField>(field: Field): Part<DailyEntry, DayValue<Field>> {
	return {
		valueIn: (entry: DayAnswer) => entry[field],
		firstValue: () => null,
		changesIn: (history) => dayChanges(field, history),
		valuesIn: (history) =>
			history
				.flatMap((event) => [answerBefore(event), answerAfter(event)])
				.map((answer) => answer?.[field] ?? null),
		lineFor: ({ matterId, updatedAt: at, localDate, outcome, note }, earlier) => {
			const answer = { localDate, outcome, note };
			const after = JSON.stringify(answer);
			if (earlier === null) return { matterId, at, kind: 'entry_recorded', after };
			const before = JSON.stringify({ ...answer, [field]: earlier });
			return { matterId, at, kind: 'entry_changed', before, after };
		},
	};
}

/** These read the History of one day. */
export const DAY_PARTS = { outcome: dayPart('outcome'), note: dayPart('note') };
