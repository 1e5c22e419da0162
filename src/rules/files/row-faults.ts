import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import type { JournalFault } from '@/errors/backup-error';
import { overlongField, invalidField } from '@/rules/writing';
import type { RowField } from '@/types/backup-place';
import type { ChangeEvent, DailyEntry, Draft, Matter } from '@/types/journal';
import { answerTextSchema } from '@/types/schema';
import { countExcess } from '@/utils/characters';
import { isFarDate } from '@/utils/local-date';

/** What is wrong with a row, whatever the other rows hold. */
export interface RowFault {
	readonly fault: JournalFault;
	readonly field?: RowField;
}

function farDate<Field extends RowField>(
	row: Readonly<Record<NoInfer<Field>, string | null>>,
	fields: readonly Field[],
): RowFault | null {
	const field = fields.find((name) => row[name] !== null && isFarDate(row[name]));
	return field ? { fault: 'far-date', field } : null;
}

function invalidText(field: RowField | undefined): RowFault | null {
	return field ? { fault: 'invalid-text', field } : null;
}

function hasSoundStatus({ status, statusBeforeArchive, closedAt }: Matter): boolean {
	const isOpen = (statusBeforeArchive ?? status) === 'active';
	return (
		(status === 'archived') === (statusBeforeArchive !== null) && isOpen === (closedAt === null)
	);
}

export function draftFault(draft: Draft): RowFault | null {
	return farDate(draft, ['createdAt', 'updatedAt']) ?? invalidText(overlongField(draft));
}

export function matterFault(matter: Matter): RowFault | null {
	if (!hasSoundStatus(matter)) return { fault: 'wrong-status', field: 'status' };
	if (countExcess(matter.closingWords ?? '', LIMITS.closingWords) > 0)
		return invalidText('closingWords');
	return (
		farDate(matter, ['createdAt', 'updatedAt', 'closedAt']) ?? invalidText(invalidField(matter))
	);
}

export function entryFault(entry: DailyEntry): RowFault | null {
	if (countExcess(entry.note, LIMITS.entryNote) > 0) return invalidText('note');
	return farDate(entry, ['localDate', 'recordedAt', 'updatedAt']);
}

function wordingFault(event: ChangeEvent, field: 'before' | 'after'): RowFault | null {
	const text = event[field];
	if (text !== null && countExcess(text, LIMITS.note) > 0) return { fault: 'wrong-event', field };
	if (!event.kind.startsWith('entry_')) return null;

	const answer = text === null ? null : v.safeParse(answerTextSchema, text);
	if (answer?.success)
		return isFarDate(answer.output.localDate) ? { fault: 'far-date', field } : null;
	const isUnused = event.kind === (field === 'before' ? 'entry_recorded' : 'entry_removed');
	return isUnused ? null : { fault: 'wrong-event', field };
}

export function eventFault(event: ChangeEvent): RowFault | null {
	if (event.kind === 'field_edited' && event.field === null)
		return { fault: 'wrong-event', field: 'field' };
	if (event.kind === 'step_finished' && !event.before)
		return { fault: 'wrong-event', field: 'before' };
	return farDate(event, ['at']) ?? wordingFault(event, 'before') ?? wordingFault(event, 'after');
}
