import type { ChangeEvent } from '@/types/journal';

export type History = readonly ChangeEvent[];

export function idsOf(history: History): Set<string> {
	return new Set(history.map((event) => event.id));
}

function isEarlier(a: ChangeEvent, b: ChangeEvent): boolean {
	if (a.matterId === b.matterId && (a.kind === 'created') !== (b.kind === 'created'))
		return a.kind === 'created';
	return a.at === b.at ? a.id < b.id : a.at < b.at;
}

/**
 * Keeps each side's order of writing, and ours where the two disagree. The clock decides only
 * between lines that were each written without sight of the other.
 */
export function weave(ours: History, theirs: History): History {
	let start = 0;
	while (start < theirs.length && ours[start]?.id === theirs[start]?.id) start++;
	if (start === theirs.length) return ours;

	const [ourRest, theirRest] = [ours.slice(start), theirs.slice(start).reverse()];
	const [ourIds, theirIds] = [idsOf(ourRest), idsOf(theirRest)];
	const unplacedIds = new Set(ourIds);
	const woven = ours.slice(0, start);
	for (const event of ourRest) {
		for (let next = theirRest.at(-1); next; next = theirRest.at(-1)) {
			if (unplacedIds.has(next.id)) break;
			if (!ourIds.has(next.id)) {
				if (!theirIds.has(event.id) && isEarlier(event, next)) break;
				woven.push(next);
			}
			theirRest.pop();
		}
		woven.push(event);
		unplacedIds.delete(event.id);
	}
	return woven.concat(theirRest.reverse().filter((event) => !ourIds.has(event.id)));
}

/**
 * One list that keeps the order of each History, and otherwise follows `rough`. Only `movable`
 * lines leave their places in it. A line that it lacks goes beside its neighbour in its History.
 */
export function joinHistories(
	rough: History,
	histories: readonly History[],
	movable: ReadonlySet<ChangeEvent> = new Set(),
): History {
	if (histories.length === 0) return rough;

	const queues = histories.map((history) => [...history].reverse());
	const queueOf = new Map(queues.flatMap((queue) => queue.map((event) => [event, queue])));
	const unreached = new Set(rough.filter((event) => queueOf.has(event)));
	const joined: ChangeEvent[] = [];
	for (const event of rough) {
		const queue = queueOf.get(event) ?? [event];
		unreached.delete(event);
		let isDue = !movable.has(event);
		for (let next = queue.at(-1); next; next = queue.at(-1)) {
			if (!isDue && unreached.has(next)) break;
			if (next === event) isDue = false;
			joined.push(next);
			queue.pop();
		}
	}
	return joined.concat(queues.flatMap((queue) => queue.reverse()));
}
