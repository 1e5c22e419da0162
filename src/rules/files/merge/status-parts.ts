import type { History } from '@/rules/files/merge/event-order';
import type { Change, Part } from '@/rules/files/merge/part';
import type { ChangeEvent, Instant, Matter, MatterStatus } from '@/types/journal';

export interface Closing {
	readonly status: Exclude<MatterStatus, 'archived'>;
	readonly closedAt: Instant | null;
}

const OPEN: Closing = { status: 'active', closedAt: null };

function closingOf({ status, statusBeforeArchive, closedAt }: Matter): Closing {
	return { status: status === 'archived' ? (statusBeforeArchive ?? 'active') : status, closedAt };
}

function closingAfter({ kind, at }: ChangeEvent): Closing | undefined {
	if (kind === 'completed' || kind === 'ended') return { status: kind, closedAt: at };
	return kind === 'reopened' ? OPEN : undefined;
}

function isArchivedAfter(event: ChangeEvent): boolean | undefined {
	if (event.kind === 'archived') return true;
	return event.kind === 'restored' || closingAfter(event) ? false : undefined;
}

/** Status lines don't say what came before them, so each counts as a change from the first value. */
function statusChanges<Value>(
	history: History,
	before: Value,
	valueAfter: (event: ChangeEvent) => Value | undefined,
): Change<Value>[] {
	return history.flatMap((event) => {
		const after = valueAfter(event);
		return after === undefined ? [] : [{ event, before, after }];
	});
}

export const CLOSING_PART: Part<Matter, Closing> = {
	valueIn: closingOf,
	firstValue: () => OPEN,
	changesIn: (history) => statusChanges(history, OPEN, closingAfter),
	lineFor: (matter) => {
		const { status, closedAt } = closingOf(matter);
		const kind = status === 'active' ? 'reopened' : status;
		return { matterId: matter.id, at: closedAt ?? matter.updatedAt, kind };
	},
	mustPrecede: (matter, event) => matter.status === 'archived' && event.kind === 'archived',
};

export const ARCHIVED_PART: Part<Matter, boolean> = {
	valueIn: (matter) => matter.status === 'archived',
	firstValue: () => false,
	changesIn: (history) => statusChanges(history, false, isArchivedAfter),
	lineFor: ({ id, updatedAt, status }) => ({
		matterId: id,
		at: updatedAt,
		kind: status === 'archived' ? 'archived' : 'restored',
	}),
};

export function toStatusFields(
	{ status, closedAt }: Closing,
	isArchived: boolean,
): Pick<Matter, 'status' | 'statusBeforeArchive' | 'closedAt'> {
	return isArchived
		? { status: 'archived', statusBeforeArchive: status, closedAt }
		: { status, statusBeforeArchive: null, closedAt };
}
