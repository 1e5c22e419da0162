import difference from 'lodash/difference';
import partition from 'lodash/partition';

import { type History, joinHistories, weave } from '@/rules/files/merge/event-order';
import { type GroupedJournal, type RowsByMatter, rowsOf } from '@/rules/files/merge/matter-rows';

/** Every matter's History as one list. New matters go last, where they disturb no stored page. */
export function mergeEvents(
	ours: GroupedJournal,
	theirs: GroupedJournal,
	merged: RowsByMatter,
): History {
	const lengthened = [...merged]
		.map(([id, { events }]) => ({ before: rowsOf(ours.byMatter, id).events, after: events }))
		.filter(({ before, after }) => after.length > before.length);
	if (lengthened.length === 0) return ours.events;

	const [ofKnownMatters, ofNewMatters] = partition(theirs.events, ({ matterId }) => {
		const { matter, events } = rowsOf(ours.byMatter, matterId);
		return matter !== undefined || events.length > 0;
	});
	return joinHistories(
		weave(ours.events, ofKnownMatters).concat(ofNewMatters),
		lengthened.map(({ after }) => after),
		new Set(lengthened.flatMap(({ before, after }) => difference(after, before))),
	);
}
