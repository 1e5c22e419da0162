import { EMPTY_JOURNAL, NO_BACKUPS, NO_DAMAGE } from '@/constants/empty-journal';
import { applyChange, toOpenJournal, toWholeJournal } from '@/rules/open-journal';
import { removalOf, without } from '@/utils/rows';

const { createJournalStore } = jest.requireActual('@/services/create-journal-store');

/** A `JournalStore` that keeps everything in memory, and can be told to throw. */
export function createMemoryStore(journal = EMPTY_JOURNAL) {
	let state = toOpenJournal(journal);
	let { events } = journal;
	let backupState = NO_BACKUPS;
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
			without(events, removalOf(change)).concat(change.added?.events ?? []);
		return true;
	};

	const readAll = async () => ({ ...toWholeJournal(state), events });

	const store = createJournalStore({
		open: async () => {
			failIfTold('open');
			return { ...toWholeJournal(state), unsaved: state.unsaved };
		},
		commit,
		commitDeletion: commit,
		rewrite: (merged) => commit({ replacement: { ...merged, unsaved: state.unsaved } }),
		giveUpDamage: () => commit({}),
		async erase() {
			await commit({ replacement: EMPTY_JOURNAL });
			backupState = NO_BACKUPS;
			return true;
		},
		readEventsOf: async (id, latest) =>
			events.filter((event) => event.matterId === id).slice(-latest),
		readFinishedSteps: async (id) =>
			events.filter(
				({ kind, matterId }) => kind === 'step_finished' && (id ?? matterId) === matterId,
			),
		readAll,
		dump: async () => ({ memory: JSON.stringify(await readAll()) }),
		knownDamage: () => NO_DAMAGE,
		prepareRewrite: async () => NO_DAMAGE,
		isInDamage: async () => false,
		readBackupState: async () => backupState,
		saveBackupState: async (changes) => void (backupState = { ...backupState, ...changes }),
	});

	return {
		...store,
		failNextWrite: (times = 1) => (failures.write = times),
		failNextOpen: (times = 1) => (failures.open = times),
	};
}
