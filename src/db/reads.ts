import { PREFERENCE_PREFIX, RECOVERY_KEY_KEY, RESERVE_KEY } from '@/db/keys';
import type { Root } from '@/db/root';
import { joinTables, tablesWithout } from '@/db/tables';
import { readKeys, readValue } from '@/db/values';
import { readHistory } from '@/db/volumes';
import type { ChangeEvent, JournalView } from '@/types/journal';
import { without } from '@/utils/rows';

const NOT_THE_JOURNAL = [RESERVE_KEY, RECOVERY_KEY_KEY, PREFERENCE_PREFIX];

export function viewOf({ volumes, recent, deletedMatterIds, appState }: Root): JournalView {
	const rows = joinTables([...volumes.map((volume) => volume.rows), recent]);
	const { drafts, matters, entries } = tablesWithout(rows, { matterIds: deletedMatterIds });
	return { drafts, matters, entries, focusMatterId: appState.focusMatterId };
}

export async function readAllEvents(
	root: Root,
	read = readHistory,
): Promise<readonly ChangeEvent[]> {
	const events = (await read(root.volumes)).concat(root.recent.events);
	return without(events, { matterIds: root.deletedMatterIds });
}

/** Reads from the newest page back, and stops once it has enough. */
export async function readEventsOf(
	root: Root,
	matterId: string,
	latest: number,
): Promise<ChangeEvent[]> {
	if (root.deletedMatterIds.includes(matterId)) return [];
	const isWanted = (event: ChangeEvent): boolean => event.matterId === matterId;
	const unread = root.volumes.filter(({ rows }) => rows.historyOf.includes(matterId));

	let events = root.recent.events.filter(isWanted);
	while (events.length < latest && unread.length > 0) {
		const next = unread.splice(latest === Infinity ? 0 : -1);
		events = (await readHistory(next)).filter(isWanted).concat(events);
	}
	return events.slice(-latest);
}

export async function dump(): Promise<Record<string, string | null>> {
	const values: Record<string, string | null> = {};
	for (const key of await readKeys()) {
		if (NOT_THE_JOURNAL.some((other) => key.startsWith(other))) continue;
		// One value that can't be read must not cost the others.
		values[key] = await readValue(key).catch(() => null);
	}
	return values;
}
