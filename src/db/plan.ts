import { type Page, PAGE_NAME_LENGTH } from '@/db/pages';
import { createRoot, type Root, type RootContents } from '@/db/root';
import { ROOT_SIZE, VOLUME_SIZE } from '@/db/sizes';
import { applyToTables, holdsRow, NO_ROWS, splitTables } from '@/db/tables';
import {
	bindVolume,
	copyWithoutMatters,
	copyWithoutRow,
	mentions,
	swapVolume,
	type Volume,
} from '@/db/volumes';
import type { ChangeSet } from '@/types/change-set';
import type { AppState, WholeJournal } from '@/types/journal';
import { removalOf } from '@/utils/rows';

/** What one write stores: any new pages, then the root that lists them. */
export interface Plan {
	readonly root: Root;
	readonly pages: readonly Page[];
}

const LISTING_SIZE = 2 * PAGE_NAME_LENGTH + '["",""],'.length;

function stillMentioned(matterIds: readonly string[], volumes: readonly Volume[]): string[] {
	return matterIds.filter((id) => volumes.some((volume) => mentions(volume, id)));
}

async function spillIfFull(contents: RootContents, pages: readonly Page[]): Promise<Plan> {
	const root = createRoot(contents);
	if (root.text.length <= ROOT_SIZE + root.volumes.length * LISTING_SIZE) return { root, pages };

	const bound = await Promise.all(splitTables(root.recent, VOLUME_SIZE).map(bindVolume));
	const volumes = root.volumes.concat(bound.flatMap((binding) => binding.volumes));
	return {
		root: createRoot({ ...root, volumes, recent: NO_ROWS }),
		pages: pages.concat(bound.flatMap((binding) => binding.pages)),
	};
}

export function planReplacement(appState: AppState, journal: WholeJournal): Promise<Plan> {
	const { focusMatterId, ...recent } = journal;
	return spillIfFull(
		{ appState: { ...appState, focusMatterId }, deletedMatterIds: [], volumes: [], recent },
		[],
	);
}

export async function planChange(root: RootContents, change: ChangeSet): Promise<Plan> {
	if (change.replacement) return planReplacement(root.appState, change.replacement);

	const removal = removalOf(change);
	const pages: Page[] = [];
	let { volumes } = root;

	for (const id of removal.rowIds) {
		const home =
			!holdsRow(root.recent, id) && volumes.findLast(({ rows }) => holdsRow(rows, id));
		if (!home) continue;
		const copy = await copyWithoutRow(home, id);
		volumes = swapVolume(volumes, home, copy);
		pages.push(...copy.pages);
	}

	// A matter can span more volumes than a full store has room to copy, so they are purged later.
	const deletedMatterIds = stillMentioned(
		[...root.deletedMatterIds, ...removal.matterIds],
		volumes,
	);

	const recent = applyToTables(root.recent, change);
	return spillIfFull(
		{ appState: { ...root.appState, ...change.focus }, deletedMatterIds, volumes, recent },
		pages,
	);
}

/** Clears the deleted matters out of these volumes, and forgets those that none mentions now. */
export async function planPurge(root: Root, stale: readonly Volume[]): Promise<Plan> {
	const pages: Page[] = [];
	let { volumes } = root;
	for (const old of stale) {
		const copy = await copyWithoutMatters(old, root.deletedMatterIds);
		volumes = swapVolume(volumes, old, copy);
		pages.push(...copy.pages);
	}
	const deletedMatterIds = stillMentioned(root.deletedMatterIds, volumes);
	return { root: createRoot({ ...root, volumes, deletedMatterIds }), pages };
}
