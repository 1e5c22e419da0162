import sumBy from 'lodash/sumBy';

import type { Page } from '@/db/pages';
import { listText, type Root, rootText } from '@/db/root';
import { ROOT_SIZE } from '@/db/sizes';
import { applyToTables, NO_ROWS, TABLE_NAMES, tablesWithout } from '@/db/tables';
import { copyWithoutRows, createVolumes, mentions, swapVolume, type Volume } from '@/db/volumes';
import type { ChangeSet } from '@/types/change-set';
import type { Rows } from '@/types/journal';
import { removalOf, type Row } from '@/utils/rows';

/** What one write stores: any new pages, then the text of the root that lists them. */
export interface Plan {
	readonly root: Root;
	readonly text: string;
	readonly pages: readonly Page[];
}

export async function planRoot(root: Root, pages: readonly Page[] = []): Promise<Plan> {
	return { root, pages, text: await rootText(root) };
}

const ID_LENGTH = 36;

/** Spares a restore from writing out a whole journal only to measure it. */
function mayFitInRoot(rows: Rows): boolean {
	return sumBy(TABLE_NAMES, (name) => rows[name].length) * ID_LENGTH <= ROOT_SIZE;
}

/** Moves the root's rows out to volumes, if it has outgrown its size. */
export async function planWithSpill(root: Root, pages: readonly Page[]): Promise<Plan> {
	if (mayFitInRoot(root.recent)) {
		const plan = await planRoot(root, pages);
		const lists = listText(root.volumes).length + JSON.stringify(root.damaged).length;
		if (plan.text.length - lists <= ROOT_SIZE) return plan;
	}

	const spilled = await createVolumes(root.recent);
	const volumes = root.volumes.concat(spilled.volumes);
	return planRoot({ ...root, volumes, recent: NO_ROWS }, pages.concat(spilled.pages));
}

/** A matter can span more volumes than a full store has room to copy, so they are purged later. */
export function withoutMatters(root: Root, matterIds: readonly string[]): Root {
	const deletedMatterIds = [...root.deletedMatterIds, ...matterIds].filter((id) =>
		root.volumes.some((volume) => mentions(volume, id)),
	);
	return { ...root, deletedMatterIds, recent: tablesWithout(root.recent, { matterIds }) };
}

export async function planChange(root: Root, change: ChangeSet): Promise<Plan> {
	const removal = removalOf(change);
	const pages: Page[] = [];
	let { volumes } = root;

	// From the newest back, since most changes are to rows that are still in the root.
	const unfound = new Set(removal.rowIds);
	const tables = Object.keys(change.removed ?? {}) as (keyof Rows)[];
	const takeFrom = (rows: Partial<Rows>): string[] =>
		tables
			.flatMap<Row>((name) => rows[name] ?? [])
			.filter(({ id }) => unfound.delete(id))
			.map(({ id }) => id);
	takeFrom(root.recent);
	for (let index = volumes.length - 1; index >= 0 && unfound.size > 0; index--) {
		const home = root.volumes[index] as Volume;
		const ids = takeFrom(home.rows);
		if (ids.length === 0) continue;
		const copy = await copyWithoutRows(home, ids);
		volumes = swapVolume(volumes, home, copy);
		pages.push(...copy.pages);
	}

	const appState = { ...root.appState, ...change.focus };
	const next = { ...root, appState, volumes, recent: applyToTables(root.recent, change) };
	return planWithSpill(withoutMatters(next, removal.matterIds), pages);
}
