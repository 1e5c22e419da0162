import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { applyChange, toState, toView } from '@/rules/journal-state';
import { removalOf, without } from '@/utils/rows';

const { createJournalStore } = jest.requireActual('@/services/create-journal-store');

/** A `JournalStore` that keeps everything in memory, and can be told to throw. */
export function createMemoryStore(journal = EMPTY_JOURNAL) {
	let state = toState(journal);
	let { events } = journal;
	const failures = { open: 0, write: 0 };

	const failIfTold = (kind) => {
		if (failures[kind] === 0) return;
		failures[kind]--;
		throw new Error(`Told to fail this ${kind}`);
	};

	const commit = async (change) => {
		failIfTold('write');
		state = applyChange(state, change);
		events =
			change.replacement?.events ??
			without(events, removalOf(change)).concat(change.events ?? []);
		return true;
	};

	const store = createJournalStore({
		open: async () => {
			failIfTold('open');
			return toView(state);
		},
		commit,
		commitDeletion: commit,
		readEventsOf: async (id, latest) =>
			events.filter((event) => event.matterId === id).slice(-latest),
		readAllEvents: async () => events,
		readIntactEvents: async () => events,
		dump: async () => ({ memory: JSON.stringify({ ...toView(state), events }) }),
	});

	return {
		...store,
		failNextWrite: (times = 1) => (failures.write = times),
		failNextOpen: (times = 1) => (failures.open = times),
	};
}
