import type { ChangeEvent, EventKind, Moment } from '@/types/journal';

/** All that a rule takes from the world: the moment of the command, and a source of ids. */
export interface Stamp extends Moment {
	readonly newId: () => string;
}

type Details = Partial<Pick<ChangeEvent, 'field' | 'before' | 'after'>>;

export function newEvent(
	stamp: Stamp,
	matterId: string,
	kind: EventKind,
	details?: Details,
): ChangeEvent {
	return {
		id: stamp.newId(),
		matterId,
		at: stamp.at,
		kind,
		field: null,
		before: null,
		after: null,
		...details,
	};
}
