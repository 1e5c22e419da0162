import compact from 'lodash/compact';

import { createPage, type Page, readPages } from '@/db/pages';
import { type Tables, tablesWithout } from '@/db/tables';
import { UnreadableError } from '@/errors/unreadable-error';
import type { ChangeEvent } from '@/types/journal';

export type VolumeName = readonly [rowsPage: string, historyPage: string | null];

interface RowsPage extends Omit<Tables, 'events'> {
	/** The matters that have events on this volume's History page. */
	readonly historyOf: readonly string[];
}

/** Rows that left the root together: a page that launch reads, and a History page that it skips. */
export interface Volume {
	readonly name: VolumeName;
	readonly rows: RowsPage;
}

/** Volumes, and the pages that must be stored before a root may list them. */
export interface Binding {
	readonly volumes: readonly Volume[];
	readonly pages: readonly Page[];
}

/** Whether the volume holds the matter's row, or any of its entries or History. */
export function mentions({ rows }: Volume, matterId: string): boolean {
	return (
		rows.historyOf.includes(matterId) ||
		rows.matters.some((matter) => matter.id === matterId) ||
		rows.entries.some((entry) => entry.matterId === matterId)
	);
}

async function bindRows(
	{ drafts, matters, entries }: Tables,
	historyOf: readonly string[],
	historyPage: string | null,
): Promise<Binding> {
	const rows = { drafts, matters, entries, historyOf };
	if (Object.values(rows).every((list) => list.length === 0)) return { volumes: [], pages: [] };
	const page = await createPage(rows);
	return { volumes: [{ name: [page.name, historyPage], rows }], pages: [page] };
}

export async function bindVolume(tables: Tables): Promise<Binding> {
	const history = tables.events.length > 0 ? await createPage(tables.events) : null;
	const historyOf = [...new Set(tables.events.map((event) => event.matterId))];
	const { volumes, pages } = await bindRows(tables, historyOf, history?.name ?? null);
	return { volumes, pages: compact([...pages, history]) };
}

/** A copy of the volume that lacks one row and shares its History page. */
export function copyWithoutRow({ name, rows }: Volume, id: string): Promise<Binding> {
	return bindRows(tablesWithout(rows, { rowIds: [id] }), rows.historyOf, name[1]);
}

/** A copy of the volume that holds nothing of these matters, History included. */
export async function copyWithoutMatters(
	volume: Volume,
	matterIds: readonly string[],
): Promise<Binding> {
	return bindVolume(
		tablesWithout({ ...volume.rows, events: await readHistory([volume]) }, { matterIds }),
	);
}

export function swapVolume(volumes: readonly Volume[], old: Volume, copy: Binding): Volume[] {
	return volumes.flatMap((volume) => (volume === old ? copy.volumes : volume));
}

export async function readVolumes(names: readonly VolumeName[]): Promise<Volume[]> {
	const pages = await readPages<RowsPage>(names.map(([rowsPage]) => rowsPage));
	return pages.map((rows, index) => ({ name: names[index] as VolumeName, rows }));
}

export async function readHistory(volumes: readonly Volume[]): Promise<ChangeEvent[]> {
	const pages = await readPages<ChangeEvent[]>(compact(volumes.map(({ name }) => name[1])));
	return pages.flat();
}

export async function readIntactHistory(volumes: readonly Volume[]): Promise<ChangeEvent[]> {
	const skipIfLost = (error: unknown): ChangeEvent[] => {
		if (error instanceof UnreadableError && error.reason !== 'unavailable') return [];
		throw error;
	};
	return (
		await Promise.all(volumes.map((volume) => readHistory([volume]).catch(skipIfLost)))
	).flat();
}
