import { newEvent, type CommandContext } from '@/rules/commands/events';
import { releaseFocus } from '@/rules/commands/focus';
import { requireMatter } from '@/rules/journal-state';
import { editedFields, requireMatterText } from '@/rules/writing';
import type { ChangeSet } from '@/types/change-set';
import type { JournalState, Submission } from '@/types/journal';

export function saveMatter(journal: JournalState, submission: Submission, context: CommandContext): ChangeSet {
	const matter = requireMatter(journal, submission.id);
	const text = requireMatterText(submission);
	const events = editedFields(matter, submission).map((field) =>
		newEvent(context, matter.id, 'field_edited', {
			field,
			before: matter[field],
			after: text[field],
		}),
	);
	return events.length > 0
		? { matter: { ...matter, ...text, updatedAt: context.at }, replacedId: matter.id, events }
		: {};
}

export function deleteMatter(journal: JournalState, id: string): ChangeSet {
	return { removedMatterId: requireMatter(journal, id).id, ...releaseFocus(journal, id) };
}
