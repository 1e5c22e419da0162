import { RefusalError } from '@/errors/refusal-error';
import { newEvent, type CommandContext } from '@/rules/commands/events';
import { requireMatter } from '@/rules/open-journal';
import type { ChangeSet } from '@/types/change-set';
import type { OpenJournal } from '@/types/journal';

export function setFocus(
	journal: OpenJournal,
	id: string | null,
	context: CommandContext,
): ChangeSet {
	const { focusMatterId: oldId } = journal;
	if (id === oldId) return {};
	if (id !== null && requireMatter(journal, id).status !== 'active')
		throw new RefusalError('wrong-status');

	const events = [];
	if (oldId !== null) events.push(newEvent(context, oldId, 'unfocused'));
	if (id !== null) events.push(newEvent(context, id, 'focused'));
	return { focus: { focusMatterId: id }, added: { events } };
}

/** Clears the focus, with no event of its own, if it is on this matter. */
export function releaseFocus(journal: OpenJournal, id: string): ChangeSet {
	return journal.focusMatterId === id ? { focus: { focusMatterId: null } } : {};
}
