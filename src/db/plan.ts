import compact from 'lodash/compact';

import { type Page, PAGE_NAME_LENGTH } from '@/db/pages';
import { createRoot, type Root, type RootContents } from '@/db/root';
import { ROOT_SIZE, VOLUME_SIZE } from '@/db/sizes';
import { joinTables, NO_ROWS, splitTables, tablesWithout } from '@/db/tables';
import {
	bindVolume,
	copyWithoutMatters,
	copyWithoutRow,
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
	return matterIds.filter((id) => volumes.some((volume) => volume.mentions(id)));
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
		const home = volumes.find((volume) => volume.holdsRow(id));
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

	const recent = joinTables([
		tablesWithout(root.recent, removal),
		{
			drafts: compact([change.draft]),
			matters: compact([change.matter]),
			entries: compact([change.entry]),
			events: change.events,
		},
	]);
	return spillIfFull(
		{ appState: { ...root.appState, ...change.focus }, deletedMatterIds, volumes, recent },
		pages,
	);
}

/** Clears the deleted matters out of one volume, and forgets those that no volume mentions now. */
export async function planPurge(root: Root, old: Volume): Promise<Plan> {
	const copy = await copyWithoutMatters(old, root.deletedMatterIds);
	const volumes = swapVolume(root.volumes, old, copy);
	const deletedMatterIds = stillMentioned(root.deletedMatterIds, volumes);
	return { root: createRoot({ ...root, volumes, deletedMatterIds }), pages: copy.pages };
}
