import { RefusalError } from '@/errors/refusal-error';
import { withClosingWords } from '@/rules/commands/closing-words';
import { newEvent, type CommandContext } from '@/rules/commands/events';
import { releaseFocus } from '@/rules/commands/focus';
import { requireMatter } from '@/rules/open-journal';
import type { ChangeSet } from '@/types/change-set';
import type {
	EventKind,
	Instant,
	OpenJournal,
	Matter,
	MatterStatus,
	StatusAction,
} from '@/types/journal';

export const ACTIONS_BY_STATUS: Readonly<Record<MatterStatus, readonly StatusAction[]>> = {
	active: ['complete', 'end', 'archive'],
	completed: ['reopen', 'archive'],
	ended: ['reopen', 'archive'],
	archived: ['restore'],
};

function transition(
	matter: Matter,
	action: StatusAction,
	at: Instant,
): [EventKind, Partial<Matter>] {
	const unarchived =
		matter.status === 'archived' ? (matter.statusBeforeArchive ?? 'active') : matter.status;
	switch (action) {
		case 'complete':
			return ['completed', { status: 'completed', closedAt: at }];
		case 'end':
			return ['ended', { status: 'ended', closedAt: at }];
		case 'reopen':
			return ['reopened', { status: 'active', closedAt: null }];
		case 'archive':
			return ['archived', { status: 'archived', statusBeforeArchive: unarchived }];
		case 'restore':
			return ['restored', { status: unarchived, statusBeforeArchive: null }];
	}
}

export function setStatus(
	journal: OpenJournal,
	id: string,
	action: StatusAction,
	context: CommandContext,
): ChangeSet {
	const matter = requireMatter(journal, id);
	if (!ACTIONS_BY_STATUS[matter.status].includes(action)) throw new RefusalError('wrong-status');

	const [kind, fields] = transition(matter, action, context.at);
	const kept = action === 'reopen' ? withClosingWords(matter, null) : matter;
	return {
		added: {
			matters: [{ ...kept, ...fields, updatedAt: context.at }],
			events: [newEvent(context, id, kind)],
		},
		removed: { matters: [matter] },
		...releaseFocus(journal, id),
	};
}
