import difference from 'lodash/difference';
import union from 'lodash/union';

import { awaitedMatterIds, damageMentioning, withoutDamage } from '@/db/damage';
import type { Page } from '@/db/pages';
import { type Plan, planChange, planRoot, withoutMatters } from '@/db/plan';
import { journalOf, readHistory } from '@/db/reads';
import type { Root } from '@/db/root';
import { tablesWithout } from '@/db/tables';
import { createVolumes, swapVolume, type Volume } from '@/db/volumes';
import type { ChangeSet } from '@/types/change-set';
import { ownerOf } from '@/utils/rows';
import { splitWaiting } from '@/utils/waiting';

/** Also gives up each damaged value that may mention what is deleted. */
export async function planDeletion(root: Root, change: ChangeSet): Promise<Plan> {
	const ids = (change.removed?.drafts ?? []).map(ownerOf).concat(change.deletedMatterId ?? []);
	return planChange(withoutDamage(root, await damageMentioning(root, ids)), change);
}

export function planGivingUpDamage(root: Root): Promise<Plan> {
	const stored = journalOf(root);
	const { drafts, matters, focusMatterId } = splitWaiting(stored).journal;
	const lostOwnerIds = difference(
		stored.unsaved.map(ownerOf),
		[...drafts, ...matters].map(ownerOf),
	);
	return planRoot({
		...withoutMatters(
			withoutDamage(root, root.damaged),
			union(awaitedMatterIds(root), lostOwnerIds),
		),
		appState: { ...root.appState, focusMatterId },
	});
}

/** Clears the deleted matters out of these volumes, and forgets those that none mentions now. */
export async function planPurge(root: Root, stale: readonly Volume[]): Promise<Plan> {
	const matterIds = root.deletedMatterIds;
	const [history, checked] = await readHistory(root, stale);
	const pages: Page[] = [];
	let { volumes } = root;

	for (const [index, old] of stale.entries()) {
		const rows = { ...old.rows, events: history[index] };
		const copy = await createVolumes(tablesWithout(rows, { matterIds }));
		volumes = swapVolume(volumes, old, copy);
		pages.push(...copy.pages);
	}
	const purged = withoutMatters({ ...checked, volumes }, []);
	return planRoot(withoutDamage(purged, await damageMentioning(purged, matterIds)), pages);
}
