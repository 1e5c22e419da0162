import compact from 'lodash/compact';

import { RefusalError } from '@/errors/refusal-error';
import { newEvent, type CommandContext } from '@/rules/commands/events';
import { changedFields, isBlankWriting, overlongField, requireMatterText } from '@/rules/writing';
import type { ChangeSet } from '@/types/change-set';
import type { Draft, OpenJournal, Matter, Submission } from '@/types/journal';

export function findDraft(journal: OpenJournal, id: string): Draft | undefined {
	return journal.drafts.find((draft) => draft.id === id);
}

/** `retiredIds` are the drafts that have gone, which a late autosave must not bring back. */
export function saveDraft(
	journal: OpenJournal,
	submission: Submission,
	{ at }: CommandContext,
	retiredIds: ReadonlySet<string>,
): ChangeSet {
	const { id, title, note, firstStep } = submission;
	const existing = findDraft(journal, id);
	if (!existing && retiredIds.has(id)) throw new RefusalError('gone');
	if (overlongField(submission)) throw new RefusalError('invalid-text');
	if (existing ? changedFields(existing, submission).length === 0 : isBlankWriting(submission))
		return {};

	const draft = {
		id,
		title,
		note,
		firstStep,
		createdAt: existing?.createdAt ?? at,
		updatedAt: at,
	};
	return { added: { drafts: [draft] }, removed: { drafts: compact([existing]) } };
}

export function deleteDraft(journal: OpenJournal, id: string): ChangeSet {
	const draft = findDraft(journal, id);
	return draft ? { removed: { drafts: [draft] } } : {};
}

export function promoteDraft(
	journal: OpenJournal,
	submission: Submission,
	context: CommandContext,
): ChangeSet {
	const draft = findDraft(journal, submission.id);
	if (!draft) throw new RefusalError('gone');
	const matter: Matter = {
		id: context.newId(),
		...requireMatterText(submission),
		status: 'active',
		statusBeforeArchive: null,
		createdAt: context.at,
		updatedAt: context.at,
		closedAt: null,
		sourceDraftId: submission.id,
	};
	return {
		added: { matters: [matter], events: [newEvent(context, matter.id, 'created')] },
		removed: { drafts: [draft] },
	};
}
