import compact from 'lodash/compact';

import { figuresOf, type Listing, pagesOf } from '@/db/listing';
import { createPage, type Page } from '@/db/pages';
import { VOLUME_SIZE } from '@/db/sizes';
import { holdsRow, splitTables, tablesWithout } from '@/db/tables';
import type { ChangeEvent, Rows } from '@/types/journal';
import { ownerOf } from '@/utils/rows';

export interface RowsPage extends Omit<Rows, 'events' | 'unsaved'> {
	readonly unsaved?: Rows['unsaved'];
	/** The matters that have events on this volume's History page. */
	readonly historyOf: readonly string[];
}

/** Rows that left the root together: a page that launch reads, and a History page that it skips. */
export interface Volume {
	readonly listing: Listing;
	readonly rows: RowsPage;
}

/** Volumes, and the pages that must be stored before a root may list them. */
export interface NewVolumes {
	readonly volumes: readonly Volume[];
	readonly pages: readonly Page[];
}

export function joinVolumes(parts: readonly NewVolumes[]): NewVolumes {
	return {
		volumes: parts.flatMap((part) => part.volumes),
		pages: parts.flatMap((part) => part.pages),
	};
}

function matterIdsIn(events: readonly ChangeEvent[]): string[] {
	return [...new Set(events.map((event) => event.matterId))];
}

/** Stands in for a rows page that can't be read, so that its volume's History is still found. */
export function onlyHistory(events: readonly ChangeEvent[]): RowsPage {
	return { drafts: [], matters: [], entries: [], historyOf: matterIdsIn(events) };
}

/** Whether the volume holds the matter's row, or any of its entries, History or unsaved text. */
export function mentions({ rows }: Volume, matterId: string): boolean {
	return rows.historyOf.includes(matterId) || holdsRow(rows, (row) => ownerOf(row) === matterId);
}

async function withRows(
	[, historyPage, , historyFigures]: Listing,
	{ drafts, matters, entries, unsaved }: Rows,
	historyOf: readonly string[],
): Promise<NewVolumes> {
	const rows = { drafts, matters, entries, historyOf, ...(unsaved.length > 0 && { unsaved }) };
	if (Object.values(rows).every((list) => list.length === 0)) return { volumes: [], pages: [] };
	const page = await createPage(rows);
	const listing: Listing = [page.name, historyPage, figuresOf(rows), historyFigures];
	return { volumes: [{ listing, rows }], pages: [page] };
}

async function createVolume(tables: Rows): Promise<NewVolumes> {
	const { events } = tables;
	const history = events.length > 0 ? await createPage(events) : null;
	const listing: Listing = [
		null,
		history && history.name,
		null,
		history && figuresOf({ events }),
	];
	const { volumes, pages } = await withRows(listing, tables, matterIdsIn(events));
	return { volumes, pages: compact([...pages, history]) };
}

/** As many volumes as these rows need, which may be none. */
export async function createVolumes(tables: Rows): Promise<NewVolumes> {
	return joinVolumes(await Promise.all(splitTables(tables, VOLUME_SIZE).map(createVolume)));
}

/** A copy of the volume that lacks these rows and shares its History page. */
export function copyWithoutRows(
	{ listing, rows }: Volume,
	rowIds: readonly string[],
): Promise<NewVolumes> {
	return withRows(listing, tablesWithout(rows, { rowIds }), rows.historyOf);
}

export function swapVolume(volumes: readonly Volume[], old: Volume, copy: NewVolumes): Volume[] {
	return volumes.flatMap((volume) => (volume === old ? copy.volumes : volume));
}

/** The volumes with these pages struck off their listings. It needs no room. */
export function withoutPages(volumes: readonly Volume[], names: readonly string[]): Volume[] {
	const unlessNamed = (name: string | null): string | null =>
		name === null || names.includes(name) ? null : name;
	return volumes
		.map(({ rows, listing: [rowsPage, historyPage, ...figures] }): Volume => ({
			rows,
			listing: [unlessNamed(rowsPage), unlessNamed(historyPage), ...figures],
		}))
		.filter(({ listing }) => pagesOf(listing).length > 0);
}
