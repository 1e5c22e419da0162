import { newEvent, type CommandContext } from '@/rules/commands/events';
import { releaseFocus } from '@/rules/commands/focus';
import { discardText, together } from '@/rules/commands/unsaved';
import { requireMatter } from '@/rules/open-journal';
import { editedFields, MATTER_FIELDS, requireMatterText } from '@/rules/writing';
import type { ChangeSet } from '@/types/change-set';
import type { OpenJournal, Submission } from '@/types/journal';

export function saveMatter(
	journal: OpenJournal,
	submission: Submission,
	context: CommandContext,
): ChangeSet {
	const matter = requireMatter(journal, submission.id);
	const text = requireMatterText(submission);
	const events = editedFields(matter, submission).map((field) =>
		newEvent(context, matter.id, 'field_edited', {
			field,
			before: matter[field],
			after: text[field],
		}),
	);
	const typed = discardText(journal, { ownerId: matter.id }, MATTER_FIELDS);
	if (events.length === 0) return typed;
	const edited = { ...matter, ...text, updatedAt: context.at };
	return together(
		{ added: { matters: [edited], events }, removed: { matters: [matter] } },
		typed,
	);
}

export function deleteMatter(journal: OpenJournal, id: string): ChangeSet {
	return { deletedMatterId: requireMatter(journal, id).id, ...releaseFocus(journal, id) };
}
