import compact from 'lodash/compact';
import mapValues from 'lodash/mapValues';

import { RefusalError } from '@/errors/refusal-error';
import { type CommandContext, newEvent } from '@/rules/commands/events';
import { discardText, setUnsaved, together } from '@/rules/commands/unsaved';
import { dropsSavedWords, spillTitle, splitIntoDrafts } from '@/rules/long-text';
import {
	changedFields,
	isBlankWriting,
	MATTER_FIELDS,
	NO_WRITING,
	overlongField,
	requireMatterText,
	toWriting,
} from '@/rules/writing';
import type { ChangeSet } from '@/types/change-set';
import type { ChangeEvent, Draft, Matter, OpenJournal, Submission, Writing } from '@/types/journal';

export function findDraft(journal: OpenJournal, id: string): Draft | undefined {
	return journal.drafts.find((draft) => draft.id === id);
}

export function newDraft(writing: Writing, { at, newId }: CommandContext, id = newId()): Draft {
	return { id, ...toWriting(writing), createdAt: at, updatedAt: at };
}

/** Drafts that read in this order from the top of their list. The first is the draft with `id`. */
function putDrafts(
	journal: OpenJournal,
	id: string,
	[first, ...others]: readonly [Writing, ...Writing[]],
	context: CommandContext,
): ChangeSet {
	const old = findDraft(journal, id);
	const draft = { ...newDraft(first, context, id), createdAt: old?.createdAt ?? context.at };
	const drafts = [draft, ...others.map((writing) => newDraft(writing, context))].reverse();
	return { added: { drafts }, removed: { drafts: compact([old]) } };
}

/**
 * Saves as much as fits without pushing saved words out. A field that the draft then doesn't hold
 * whole is kept as unsaved text. `retiredIds` are the drafts that a late autosave must not bring back.
 */
export function saveDraft(
	journal: OpenJournal,
	{ id, ...typed }: Submission,
	context: CommandContext,
	retiredIds: ReadonlySet<string>,
): ChangeSet {
	const old = findDraft(journal, id);
	if (!old && isBlankWriting(typed)) return {};
	if (!old && retiredIds.has(id)) throw new RefusalError('gone');

	const whole = toWriting(spillTitle(typed));
	const [fitting] = splitIntoDrafts(whole);
	const saved =
		old && overlongField(whole) && dropsSavedWords(old, typed, fitting) ? old : fitting;
	const rest = mapValues(whole, (text, field) =>
		text === saved[field as keyof Writing] ? undefined : text,
	);
	const isSame = old && changedFields(old, saved).length === 0;
	return together(
		isSame ? {} : putDrafts(journal, id, [saved], context),
		setUnsaved(journal, { ownerId: id }, rest, context),
	);
}

/** Saves writing that is past a limit as the draft and as many more as it needs. */
export function splitDraft(
	journal: OpenJournal,
	{ id, ...typed }: Submission,
	context: CommandContext,
): ChangeSet {
	return together(
		putDrafts(journal, id, splitIntoDrafts(typed), context),
		discardText(journal, { ownerId: id }, MATTER_FIELDS),
	);
}

export function moveTextToDraft(
	journal: OpenJournal,
	unsavedId: string,
	context: CommandContext,
): ChangeSet {
	const row = journal.unsaved.find(({ id }) => id === unsavedId);
	if (!row) return {};
	const writings = splitIntoDrafts({ ...NO_WRITING, note: row.text });
	return {
		...putDrafts(journal, context.newId(), writings, context),
		removed: { unsaved: [row] },
	};
}

export function deleteDraft(journal: OpenJournal, id: string): ChangeSet {
	const draft = findDraft(journal, id);
	const text = discardText(journal, { ownerId: id }, MATTER_FIELDS);
	return draft ? together({ removed: { drafts: [draft] } }, text) : {};
}

export function newMatter(
	{ id, ...typed }: Submission,
	context: CommandContext,
): [Matter, ChangeEvent] {
	const matter: Matter = {
		id: context.newId(),
		...requireMatterText(spillTitle(typed)),
		status: 'active',
		statusBeforeArchive: null,
		createdAt: context.at,
		updatedAt: context.at,
		closedAt: null,
		sourceDraftId: id,
	};
	return [matter, newEvent(context, matter.id, 'created')];
}

export function promoteDraft(
	journal: OpenJournal,
	draft: Submission,
	context: CommandContext,
): ChangeSet {
	if (!findDraft(journal, draft.id)) throw new RefusalError('gone');
	const [matter, event] = newMatter(draft, context);
	return { ...deleteDraft(journal, draft.id), added: { matters: [matter], events: [event] } };
}
