import { PREFERENCE_PREFIX, RECOVERY_KEY_KEY, RESERVE_KEY } from '@/db/keys';
import { migrate, type Migration, MIGRATIONS } from '@/db/migrations';
import { type Plan, planChange, planReplacement } from '@/db/plan';
import { createRoot, readRoot, type Root } from '@/db/root';
import { joinTables, NO_ROWS, tablesWithout } from '@/db/tables';
import { readKeys, readValues } from '@/db/values';
import { readHistory, readIntactHistory } from '@/db/volumes';
import { Writer } from '@/db/writer';
import { UnreadableError } from '@/errors/unreadable-error';
import type { ChangeSet } from '@/types/change-set';
import type { ChangeEvent, JournalView, LocalDate } from '@/types/journal';
import { succeeds } from '@/utils/async';
import { without } from '@/utils/rows';

/** Where a journal is kept. It takes one call at a time. */
export interface JournalDb {
	readonly open: (today: LocalDate) => Promise<JournalView>;
	/** Stores all of the change, or none of it. */
	readonly commit: (change: ChangeSet) => Promise<void>;
	/** Commits even on a full store. Resolves to whether all it removed has left storage. */
	readonly commitDeletion: (change: ChangeSet) => Promise<boolean>;
	/** One matter's History, or every matter's, in order of writing. */
	readonly readEvents: (matterId?: string) => Promise<readonly ChangeEvent[]>;
	/** All History but what is on damaged or missing pages. */
	readonly readIntactEvents: () => Promise<readonly ChangeEvent[]>;
	/** The journal's stored values as they are, whether or not they make sense. */
	readonly dump: () => Promise<Record<string, string | null>>;
}

function viewOf({ volumes, recent, deletedMatterIds, appState }: Root): JournalView {
	const rows = joinTables([...volumes.map((volume) => volume.rows), recent]);
	const { drafts, matters, entries } = tablesWithout(rows, { matterIds: deletedMatterIds });
	return { drafts, matters, entries, focusMatterId: appState.focusMatterId };
}

async function eventsOf(
	root: Root,
	matterId?: string,
	read = readHistory,
): Promise<readonly ChangeEvent[]> {
	const volumes = root.volumes.filter(
		({ rows }) => !matterId || rows.historyOf.includes(matterId),
	);
	const events = without((await read(volumes)).concat(root.recent.events), {
		matterIds: root.deletedMatterIds,
	});
	return matterId ? events.filter((event) => event.matterId === matterId) : events;
}

async function dump(): Promise<Record<string, string | null>> {
	const values: Record<string, string | null> = {};
	for (const key of await readKeys()) {
		if (
			[RESERVE_KEY, RECOVERY_KEY_KEY, PREFERENCE_PREFIX].some((other) =>
				key.startsWith(other),
			)
		)
			continue;
		// One value that can't be read must not cost the others.
		values[key] = (await readValues([key]).catch(() => []))[0]?.[1] ?? null;
	}
	return values;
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

	async function planUpgrade(root: Root): Promise<Plan> {
		const older = { ...viewOf(root), events: await eventsOf(root) };
		const journal = migrate(older, migrations.slice(root.appState.schemaVersion - 1));
		return planReplacement({ ...root.appState, schemaVersion }, journal);
	}

	return {
		async open(today) {
			lastOpenedLocalDate = today;
			writer = new Writer(null, []);
			const keys = await readKeys();
			const root = (await readRoot(keys, schemaVersion)) ?? storedRoot();
			const opened = new Writer(root, keys);

			if (root.appState.schemaVersion === schemaVersion) await opened.resume(root);
			else if (!(await succeeds(opened.write(await planUpgrade(root))))) {
				throw new UnreadableError('migration');
			}
			writer = opened;
			return viewOf(storedRoot());
		},
		commit: async (change) => writer.write(await plan(change)),
		commitDeletion: async (change) => writer.writeDeletion(await plan(change)),
		readEvents: (matterId) => eventsOf(storedRoot(), matterId),
		readIntactEvents: () => eventsOf(storedRoot(), undefined, readIntactHistory),
		dump,
	};
}
