import unionBy from 'lodash/unionBy';

import { ROOT_KEY, SPARE_KEY } from '@/db/keys';
import { toSummary } from '@/db/listing';
import { checksumOf, type Page, pageKey } from '@/db/pages';
import type { Root } from '@/db/root';
import { readValues } from '@/db/values';
import { type Volume, withoutPages } from '@/db/volumes';
import type { Damage, DamagedValue } from '@/types/damage';

/** Starts the name of the page that keeps a damaged root, once a sound one has taken its key. */
const ROOT_COPY = 'root-';

export async function copyOfRoot(text: string): Promise<Page> {
	return { name: ROOT_COPY + (await checksumOf(text)), text };
}

/** For a page that no readable root describes. */
export function unlistedDamage(name: string): DamagedValue {
	return { name, kind: 'unknown', summary: null, historyOf: [] };
}

/** Nothing where the page held no rows, as beside a full History page. */
export function damageToRows({ listing: [name, , figures] }: Volume): DamagedValue[] {
	const summary = toSummary(figures);
	const wasEmpty = summary && summary.drafts + summary.matters + summary.entries === 0;
	return name && !wasEmpty ? [{ name, kind: 'rows', summary, historyOf: [] }] : [];
}

export function damageToHistory({ listing: [, name, , figures], rows }: Volume): DamagedValue[] {
	const { historyOf } = rows;
	return name ? [{ name, kind: 'history', summary: toSummary(figures), historyOf }] : [];
}

export function withDamage(root: Root, found: readonly DamagedValue[]): Root {
	const damaged = unionBy(root.damaged, found, (value) => value.name);
	return damaged.length > root.damaged.length ? { ...root, damaged } : root;
}

/** The root with no trace of these values, so that they leave storage. */
export function withoutDamage(root: Root, values: readonly DamagedValue[]): Root {
	if (values.length === 0) return root;
	const names = values.map(({ name }) => name);
	return {
		...root,
		volumes: withoutPages(root.volumes, names),
		damaged: root.damaged.filter(({ name }) => !names.includes(name)),
	};
}

/** What is left of each value. A damaged root stays under its own key until the next commit. */
export async function readDamaged(values: readonly DamagedValue[]): Promise<string[]> {
	const texts = await readValues(values.map(({ name }) => pageKey(name)));
	const readRoots = async (): Promise<string> => (await readValues([ROOT_KEY, SPARE_KEY])).join();
	return Promise.all(
		values.map(
			({ name }, index) => texts[index] ?? (name.startsWith(ROOT_COPY) ? readRoots() : ''),
		),
	);
}

/** The damaged values that may hold something of these drafts or matters. */
export async function damageMentioning(
	{ damaged }: Root,
	ids: readonly string[],
): Promise<DamagedValue[]> {
	const texts = await readDamaged(damaged);
	// The damage may have fallen on the id itself.
	const halves = ids.flatMap((id) => [id.slice(0, id.length / 2), id.slice(id.length / 2)]);
	return damaged.filter(
		({ historyOf }, index) =>
			ids.some((id) => historyOf.includes(id)) ||
			halves.some((half) => texts[index]?.includes(half)),
	);
}

/** The matters that readable entries and History belong to, but that can't be read themselves. */
export function awaitedMatterIds({ volumes, recent, deletedMatterIds }: Root): string[] {
	const awaited = new Set(recent.events.map((event) => event.matterId));
	const parts = [...volumes.map(({ rows }) => rows), recent];
	for (const { listing, rows } of volumes)
		if (listing[1]) rows.historyOf.forEach((id) => awaited.add(id));
	// Entries come in long runs on one matter, and comparing an id costs less than hashing it.
	let last;
	for (const { entries } of parts)
		for (const { matterId } of entries) if (matterId !== last) awaited.add((last = matterId));
	for (const { matters } of parts) matters.forEach((matter) => awaited.delete(matter.id));
	return [...awaited].filter((id) => !deletedMatterIds.includes(id));
}

export function damageOf(root: Root): Damage {
	return { values: root.damaged, awaitedMatterIds: awaitedMatterIds(root) };
}
