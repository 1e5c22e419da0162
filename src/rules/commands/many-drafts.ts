import { deleteDraft, newDraft, newMatter } from '@/rules/commands/drafts';
import type { CommandContext } from '@/rules/commands/events';
import { splitIntoDrafts } from '@/rules/long-text';
import { orderDrafts } from '@/rules/views/lists';
import { invalidField, isBlankWriting, toMatterText } from '@/rules/writing';
import type { ChangeSet } from '@/types/change-set';
import type { Draft, OpenJournal, Writing } from '@/types/journal';
import { isBlank } from '@/utils/text';

export type NewDraft = Omit<Writing, 'firstStep'>;

/** Drafts that read in this order from the top. `replacedId` is the draft that they were made from. */
export function addDrafts(
	journal: OpenJournal,
	items: readonly NewDraft[],
	replacedId: string | undefined,
	context: CommandContext,
): ChangeSet {
	const drafts = items
		.flatMap(({ title, note }) => splitIntoDrafts({ title, note, firstStep: '' }))
		.filter((writing) => !isBlankWriting(writing))
		.map((writing) => newDraft(writing, context))
		.reverse();
	return drafts.length > 0
		? { ...deleteDraft(journal, replacedId ?? ''), added: { drafts } }
		: {};
}

export function deleteDrafts(journal: OpenJournal, ids: readonly string[]): ChangeSet {
	const chosen = new Set(ids);
	const drafts = journal.drafts.filter(({ id }) => chosen.has(id));
	const unsaved = journal.unsaved.filter(({ ownerId }) => chosen.has(ownerId));
	return drafts.length > 0 ? { removed: { drafts, unsaved } } : {};
}

/** Why the draft can't be a matter as it stands, or null if it can. */
export function whyNotAMatter(
	{ unsaved }: Pick<OpenJournal, 'unsaved'>,
	draft: Draft,
): 'untitled' | 'too-long' | null {
	if (isBlank(draft.title)) return 'untitled';
	const hasMore = unsaved.some(({ ownerId }) => ownerId === draft.id);
	return hasMore || invalidField(toMatterText(draft)) ? 'too-long' : null;
}

/** Makes a matter of each that can be one. The others stay. */
export function promoteDrafts(
	journal: OpenJournal,
	ids: readonly string[],
	context: CommandContext,
): ChangeSet {
	const chosen = new Set(ids);
	const drafts = orderDrafts(journal.drafts).filter(
		(draft) => chosen.has(draft.id) && !whyNotAMatter(journal, draft),
	);
	if (drafts.length === 0) return {};

	// A millisecond apart, so that Active lists them as Drafts did, also after one is edited.
	const made = drafts
		.map((draft, index) => {
			const at = new Date(Date.parse(context.at) - index).toISOString();
			return newMatter(draft, { ...context, at });
		})
		.reverse();
	return {
		...deleteDrafts(
			journal,
			drafts.map(({ id }) => id),
		),
		added: { matters: made.map(([matter]) => matter), events: made.map(([, event]) => event) },
	};
}
