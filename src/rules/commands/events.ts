import type { ChangeEvent, EventKind, Moment } from '@/types/journal';

/** All that a rule takes from the world: the moment of the command, and a source of ids. */
export interface CommandContext extends Moment {
	readonly newId: () => string;
}

type Details = Partial<Pick<ChangeEvent, 'field' | 'before' | 'after'>>;

export function newEvent(
	context: CommandContext,
	matterId: string,
	kind: EventKind,
	details?: Details,
): ChangeEvent {
	return {
		id: context.newId(),
		matterId,
		at: context.at,
		kind,
		field: null,
		before: null,
		after: null,
		...details,
	};
}
