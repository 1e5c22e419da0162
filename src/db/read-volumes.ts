import compact from 'lodash/compact';

import { damageToHistory, damageToRows, withDamage } from '@/db/damage';
import { type Listing, pagesOf } from '@/db/listing';
import { pageNamesIn, readPages } from '@/db/pages';
import type { Root, StoredRoot } from '@/db/root';
import { onlyHistory, type RowsPage, type Volume } from '@/db/volumes';
import type { ChangeEvent } from '@/types/journal';

/** Reads the rows pages, and only those History pages that are in doubt. */
export async function readVolumes(stored: StoredRoot, keys: readonly string[]): Promise<Root> {
	const rows = await readPages<RowsPage>(compact(stored.volumes.map(([name]) => name)));
	const trusted = new Set(pageNamesIn(keys));
	stored.damaged.forEach(({ name }) => trusted.delete(name));
	const isInDoubt = ([rowsPage, historyPage]: Listing): boolean =>
		!rows.has(rowsPage ?? '') || !trusted.has(historyPage ?? '');
	const history = await readPages<ChangeEvent[]>(
		compact(stored.volumes.filter(isInDoubt).map(([, name]) => name)),
	);

	const volumes = stored.volumes.map((listing): Volume => ({
		listing,
		rows: rows.get(listing[0] ?? '') ?? onlyHistory(history.get(listing[1] ?? '') ?? []),
	}));
	const found = volumes.flatMap((volume) => {
		const { listing } = volume;
		const hasLostHistory = isInDoubt(listing) && !history.has(listing[1] ?? '');
		return [
			...(rows.has(listing[0] ?? '') ? [] : damageToRows(volume)),
			...(hasLostHistory ? damageToHistory(volume) : []),
		];
	});

	// A listed page counts as it reads today, whatever it was before.
	const listed = new Set(stored.volumes.flatMap(pagesOf));
	const damaged = stored.damaged.filter(({ name }) => !listed.has(name));
	return withDamage({ ...stored, volumes, damaged }, found);
}
