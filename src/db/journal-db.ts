import { migrate, type Migration, MIGRATIONS } from '@/db/migrations';
import { type Plan, planChange, planReplacement } from '@/db/plan';
import { dump, readAllEvents, readEventsOf, viewOf } from '@/db/reads';
import { createRoot, readRoot, type Root } from '@/db/root';
import { NO_ROWS } from '@/db/tables';
import { readKeys } from '@/db/values';
import { readIntactHistory } from '@/db/volumes';
import { Writer } from '@/db/writer';
import { UnreadableError } from '@/errors/unreadable-error';
import type { ChangeSet } from '@/types/change-set';
import type { ChangeEvent, JournalView, LocalDate } from '@/types/journal';
import { succeeds } from '@/utils/async';

/** Where a journal is kept. It takes one call at a time, and gives events in order of writing. */
export interface JournalDb {
	readonly open: (today: LocalDate) => Promise<JournalView>;
	/** Stores all of the change, or none of it. */
	readonly commit: (change: ChangeSet) => Promise<void>;
	/** Commits even on a full store. Resolves to whether all it removed has left storage. */
	readonly commitDeletion: (change: ChangeSet) => Promise<boolean>;
	readonly readEventsOf: (matterId: string, latest: number) => Promise<readonly ChangeEvent[]>;
	readonly readAllEvents: () => Promise<readonly ChangeEvent[]>;
	/** All History but what is on damaged or missing pages. */
	readonly readIntactEvents: () => Promise<readonly ChangeEvent[]>;
	/** The journal's stored values as they are, whether or not they make sense. */
	readonly dump: () => Promise<Record<string, string | null>>;
}

/** The journal in AsyncStorage, laid out as docs/formats.md describes. */
export function createJournalDb(migrations: readonly Migration[] = MIGRATIONS): JournalDb {
	const schemaVersion = migrations.length + 1;
	let lastOpenedLocalDate = '';
	let writer = new Writer(null, []);

	function storedRoot(): Root {
		const appState = { focusMatterId: null, schemaVersion, lastOpenedLocalDate };
		return (
			writer.root ??
			createRoot({ appState, deletedMatterIds: [], volumes: [], recent: NO_ROWS })
		);
	}

	/** Opening writes nothing, so the day of opening is stored with the next change. */
	function plan(change: ChangeSet): Promise<Plan> {
		const root = storedRoot();
		return planChange({ ...root, appState: { ...root.appState, lastOpenedLocalDate } }, change);
	}

	async function upgrade(root: Root, opened: Writer): Promise<void> {
		const older = { ...viewOf(root), events: await readAllEvents(root) };
		const journal = migrate(older, migrations.slice(root.appState.schemaVersion - 1));
		const upgraded = await planReplacement({ ...root.appState, schemaVersion }, journal);
		if (!(await succeeds(opened.write(upgraded)))) throw new UnreadableError('migration');
	}

	return {
		async open(today) {
			lastOpenedLocalDate = today;
			writer = new Writer(null, []);
			const keys = await readKeys();
			const root = (await readRoot(keys, schemaVersion)) ?? storedRoot();
			const opened = new Writer(root, keys);
			await (root.appState.schemaVersion < schemaVersion
				? upgrade(root, opened)
				: opened.resume(root));
			writer = opened;
			return viewOf(storedRoot());
		},
		commit: async (change) => writer.write(await plan(change)),
		commitDeletion: async (change) => writer.writeDeletion(await plan(change)),
		readEventsOf: (matterId, latest) => readEventsOf(storedRoot(), matterId, latest),
		readAllEvents: () => readAllEvents(storedRoot()),
		readIntactEvents: () => readAllEvents(storedRoot(), readIntactHistory),
		dump,
	};
}
