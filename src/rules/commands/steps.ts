import { RefusalError } from '@/errors/refusal-error';
import { type CommandContext, newEvent } from '@/rules/commands/events';
import { discardText, together } from '@/rules/commands/unsaved';
import { requireMatter } from '@/rules/open-journal';
import { requireMatterText, toWriting } from '@/rules/writing';
import type { ChangeSet } from '@/types/change-set';
import type { Matter, OpenJournal } from '@/types/journal';

export interface StepSubmission {
	readonly matterId: string;
	/** The step that the screen showed, so that a second tap can't finish the next one too. */
	readonly finishedStep: string | null;
	/** May be blank. */
	readonly nextStep: string;
}

/** Finishes the step at hand and sets the next. With none at hand, it only adds one, as an edit. */
export function saveStep(
	journal: OpenJournal,
	{ matterId, finishedStep: before, nextStep }: StepSubmission,
	context: CommandContext,
): ChangeSet {
	const old = requireMatter(journal, matterId);
	if (old.status !== 'active' || old.firstStep !== before) throw new RefusalError('wrong-status');

	const { firstStep: after } = requireMatterText({ ...toWriting(old), firstStep: nextStep });
	const typed = discardText(journal, { ownerId: matterId }, ['nextStep']);
	if (!before && !after) return typed;

	const edited = { ...old, firstStep: after, updatedAt: context.at };
	const matter: Matter = before ? { ...edited, hasFinishedStep: true } : edited;
	const kind = before ? 'step_finished' : 'field_edited';
	const events = [newEvent(context, matterId, kind, { field: 'firstStep', before, after })];
	return together({ added: { matters: [matter], events }, removed: { matters: [old] } }, typed);
}
