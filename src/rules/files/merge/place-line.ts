import { deriveId } from '@/rules/files/merge/derived-ids';
import type { History } from '@/rules/files/merge/event-order';
import type { Change, Copy, Line, Part } from '@/rules/files/merge/part';
import type { ChangeEvent } from '@/types/journal';

export function isNewerThan<Row>(part: Part<Row>, copy: Copy<Row>, last: Change<unknown>): boolean {
	const hasSeenIt = copy.history.some((event) => event.id === last.event.id);
	return hasSeenIt || part.lineFor(copy.row, last.after).at >= last.event.at;
}

function toEvent(id: string, line: Line): ChangeEvent {
	const { matterId, at, kind, field = null, before = null, after = null } = line;
	return { id, matterId, at, kind, field, before, after };
}

/** The line goes after the part's last change if the copy is newer than that, else before it. */
export function withLine<Row>(
	part: Part<Row>,
	copy: Copy<Row>,
	oldestRow: Row,
	history: History,
): History {
	const last = part.changesIn(history).at(-1);
	const lastPlace = last ? history.indexOf(last.event) : -1;
	const isNewer = !last || isNewerThan(part, copy, last);
	const before = last ? last[isNewer ? 'after' : 'before'] : part.firstValue(oldestRow);
	const line = part.lineFor(copy.row, before);

	const follower = isNewer
		? history
				.slice(lastPlace + 1)
				.filter((event) => event.kind !== 'created')
				.find((event) => event.at > line.at || part.mustPrecede?.(copy.row, event))
		: last.event;
	const place = follower ? history.indexOf(follower) : history.length;
	let id = deriveId(line);
	while (history.some((event) => event.id === id)) id = deriveId(id);
	return [...history.slice(0, place), toEvent(id, line), ...history.slice(place)];
}
