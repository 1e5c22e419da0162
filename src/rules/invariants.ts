import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { answerTextSchema } from '@/types/schema';
import type { BackupFault } from '@/errors/backup-error';
import { dayKey } from '@/rules/merge';
import { overlongField, unfitField } from '@/rules/writing';
import type { ChangeEvent, Matter, WholeJournal } from '@/types/journal';
import { countExcess } from '@/utils/characters';

function hasRepeats(keys: readonly string[]): boolean {
	return new Set(keys).size < keys.length;
}

function hasSoundStatus({ status, statusBeforeArchive, closedAt }: Matter): boolean {
	const isOpen = (statusBeforeArchive ?? status) === 'active';
	return (
		(status === 'archived') === (statusBeforeArchive !== null) && isOpen === (closedAt === null)
	);
}

function isSoundEvent({ kind, field, before, after }: ChangeEvent): boolean {
	if (countExcess(before ?? '', LIMITS.note) + countExcess(after ?? '', LIMITS.note) > 0)
		return false;
	if (kind === 'field_edited') return field !== null;
	if (!kind.startsWith('entry_')) return true;
	return (
		(kind === 'entry_recorded' || v.is(answerTextSchema, before)) &&
		(kind === 'entry_removed' || v.is(answerTextSchema, after))
	);
}

/** The first rule that a journal from outside the app breaks. */
export function brokenRule(journal: WholeJournal): BackupFault | null {
	const { drafts, matters, entries, events, focusMatterId } = journal;
	const statuses = new Map(matters.map((matter) => [matter.id, matter.status]));

	if (hasRepeats([...drafts, ...matters, ...entries, ...events].map((row) => row.id)))
		return 'repeated-id';
	if (hasRepeats(entries.map(dayKey))) return 'repeated-day';
	if ([...entries, ...events].some((row) => !statuses.has(row.matterId))) return 'orphan';
	if (focusMatterId !== null && statuses.get(focusMatterId) !== 'active') return 'wrong-focus';
	if (!matters.every(hasSoundStatus)) return 'wrong-status';
	if (!events.every(isSoundEvent)) return 'wrong-event';

	const hasLongNote = entries.some((entry) => countExcess(entry.note, LIMITS.entryNote) > 0);
	return hasLongNote || drafts.some(overlongField) || matters.some(unfitField)
		? 'unfit-text'
		: null;
}
