import differenceBy from 'lodash/differenceBy';

import { damageMentioning, withoutDamage } from '@/db/damage';
import { figuresOf, pagesOf } from '@/db/listing';
import { mendedValues } from '@/db/mending';
import { type Plan, planWithSpill } from '@/db/plan';
import { journalOf } from '@/db/reads';
import type { Root } from '@/db/root';
import { type AnyRow, buildTables, joinTables, rowsOf, TABLE_NAMES } from '@/db/tables';
import { createVolumes, joinVolumes, type NewVolumes, type Volume } from '@/db/volumes';
import type { ChangeEvent, WholeJournal, Rows } from '@/types/journal';
import { areSameRows, without } from '@/utils/rows';

/** Deals rows out to places. A new row joins the row that follows it, or else the last place. */
function dealOut(
	rows: readonly AnyRow[],
	homes: ReadonlyMap<string, number>,
	last: number,
): AnyRow[][] {
	const places = Array.from({ length: last + 1 }, (): AnyRow[] => []);
	let place = last;
	for (const row of [...rows].reverse()) {
		place = homes.get(row.id) ?? place;
		places[place]?.push(row);
	}
	return places.map((dealt) => dealt.reverse());
}

/** Format 1 lists no figures. */
function withFigures(volume: Volume, { events }: Rows): Volume {
	const {
		listing: [rowsPage, historyPage, figures],
		rows,
	} = volume;
	if (figures) return volume;
	const historyFigures = historyPage ? figuresOf({ events }) : null;
	return { listing: [rowsPage, historyPage, figuresOf(rows), historyFigures], rows };
}

/**
 * Stores `journal` in place of what the root and its volumes' `history` hold, as a restore or a
 * migration does. It writes only the pages that differ.
 */
export async function planRewrite(
	root: Root,
	history: readonly ChangeEvent[][],
	{ focusMatterId, ...records }: WholeJournal,
): Promise<Plan> {
	const journal = { ...records, unsaved: journalOf(root).unsaved };
	const stored = root.volumes
		.map(({ rows }, index) => joinTables([rows, { events: history[index] }]))
		.concat(root.recent);
	const homes = new Map<string, number>();
	stored.forEach((tables, place) => {
		const rows = without(rowsOf(tables), { matterIds: root.deletedMatterIds });
		rows.forEach((row) => homes.set(row.id, place));
	});

	const last = root.volumes.length;
	const dealt = new Map(
		Object.entries(journal).map(([name, rows]) => [name, dealOut(rows, homes, last)]),
	);
	const tablesAt = (place: number): Rows => buildTables((name) => dealt.get(name)?.[place] ?? []);

	// A damaged page leaves its volume for good, since its rows may now be elsewhere too.
	const damagedNames = root.damaged.map(({ name }) => name);
	const revise = async (volume: Volume, place: number): Promise<NewVolumes> => {
		const tables = tablesAt(place);
		const isSound = !pagesOf(volume.listing).some((name) => damagedNames.includes(name));
		const isSame = TABLE_NAMES.every((name) =>
			areSameRows<AnyRow>(stored[place]?.[name] ?? [], tables[name]),
		);
		return isSound && isSame
			? { volumes: [withFigures(volume, tables)], pages: [] }
			: createVolumes(tables);
	};
	const revised = joinVolumes(await Promise.all(root.volumes.map(revise)));

	const next: Root = {
		...root,
		appState: { ...root.appState, focusMatterId },
		deletedMatterIds: [],
		damaged: differenceBy(root.damaged, revised.pages, ({ name }) => name),
		recent: tablesAt(last),
		volumes: revised.volumes,
	};
	const present = new Set(root.volumes.flatMap(({ listing }) => pagesOf(listing)));
	damagedNames.forEach((name) => present.delete(name));
	const added = buildTables((name) => journal[name].filter((row) => !homes.has(row.id)));
	const mended = await mendedValues(next, journal, added);
	const givenUp = await damageMentioning(next, root.deletedMatterIds);
	return planWithSpill(
		withoutDamage(next, [...mended, ...givenUp]),
		revised.pages.filter(({ name }) => !present.has(name)),
	);
}
