import chunk from 'lodash/chunk';
import compact from 'lodash/compact';

import { damageToHistory, withDamage } from '@/db/damage';
import { PAGE_PREFIX, ROOT_KEY, SPARE_KEY } from '@/db/keys';
import { readPages } from '@/db/pages';
import type { Root } from '@/db/root';
import { joinTables, tablesWithout } from '@/db/tables';
import { readKeys, readValues } from '@/db/values';
import type { Volume } from '@/db/volumes';
import type { ChangeEvent, WholeJournal, Rows } from '@/types/journal';
import { without } from '@/utils/rows';

/** What was read, and the root with any damage that reading came upon. */
export type Reading<Value> = readonly [value: Value, root: Root];

/** The events of each volume. One whose History page can't be read has none. */
export async function readHistory(
	root: Root,
	volumes: readonly Volume[],
): Promise<Reading<ChangeEvent[][]>> {
	const pages = await readPages<ChangeEvent[]>(compact(volumes.map(({ listing }) => listing[1])));
	const eventsOf = ({ listing }: Volume): ChangeEvent[] => pages.get(listing[1] ?? '') ?? [];
	const unread = volumes.filter((volume) => eventsOf(volume).length === 0);
	return [volumes.map(eventsOf), withDamage(root, unread.flatMap(damageToHistory))];
}

/** The root's rows and its volumes', with as much of their History as is given. */
export function journalOf(root: Root, history: readonly ChangeEvent[][] = []): WholeJournal & Rows {
	const parts = root.volumes.map(({ rows }, index) => ({ ...rows, events: history[index] }));
	return {
		...tablesWithout(joinTables([...parts, root.recent]), { matterIds: root.deletedMatterIds }),
		focusMatterId: root.appState.focusMatterId,
	};
}

export async function readAll(root: Root): Promise<Reading<WholeJournal>> {
	const [history, checked] = await readHistory(root, root.volumes);
	const { unsaved: _unsaved, ...journal } = journalOf(root, history);
	return [journal, checked];
}

/** Reads from the newest page back, and stops once it has enough. */
export async function readEventsOf(
	root: Root,
	matterId: string,
	latest: number,
): Promise<Reading<ChangeEvent[]>> {
	if (root.deletedMatterIds.includes(matterId)) return [[], root];
	const isWanted = (event: ChangeEvent): boolean => event.matterId === matterId;
	const unread = root.volumes.filter(({ rows }) => rows.historyOf.includes(matterId));

	let events = root.recent.events.filter(isWanted);
	let checked = root;
	while (events.length < latest && unread.length > 0) {
		let history;
		[history, checked] = await readHistory(
			checked,
			unread.splice(latest === Infinity ? 0 : -1),
		);
		events = history.flat().filter(isWanted).concat(events);
	}
	return [events.slice(-latest), checked];
}

/** Few enough that the screen can draw between them, and that all of History is never held at once. */
const VOLUMES_AT_A_TIME = 4;

/** Volumes are immutable, and their finished steps are few, so each is searched for them once. */
const stepsIn = new WeakMap<Volume, readonly ChangeEvent[]>();

export async function readFinishedSteps(
	root: Root,
	matterId?: string,
): Promise<Reading<readonly ChangeEvent[]>> {
	const isStep = (event: ChangeEvent): boolean => event.kind === 'step_finished';
	const volumes = root.volumes.filter(
		({ rows }) => !matterId || rows.historyOf.includes(matterId),
	);
	const unread = volumes.filter((volume) => !stepsIn.has(volume));
	let checked = root;
	for (const batch of chunk(unread, VOLUMES_AT_A_TIME)) {
		const [history, withDamageFound] = await readHistory(checked, batch);
		batch.forEach((volume, index) => stepsIn.set(volume, history[index]?.filter(isStep) ?? []));
		checked = withDamageFound;
	}

	const steps = volumes
		.flatMap((volume) => stepsIn.get(volume) ?? [])
		.concat(root.recent.events.filter(isStep))
		.filter((event) => !matterId || event.matterId === matterId);
	return [without(steps, { matterIds: root.deletedMatterIds }), checked];
}

export async function dump(): Promise<Record<string, string | null>> {
	const values: Record<string, string | null> = {};
	for (const key of await readKeys()) {
		if (![ROOT_KEY, SPARE_KEY, PAGE_PREFIX].some((start) => key.startsWith(start))) continue;
		// One value that can't be read must not cost the others.
		[values[key] = null] = await readValues([key]).catch(() => []);
	}
	return values;
}
