import once from 'lodash/once';

import { awaitedMatterIds, readDamaged } from '@/db/damage';
import type { Root } from '@/db/root';
import { type AnyRow, rowsOf, timeOf } from '@/db/tables';
import type { DamagedValue } from '@/types/damage';
import type { Rows } from '@/types/journal';

const ROW_START = '{"id":"';
const WORDING = /"(?:title|note|firstStep|before|after|text)":("[^"\\]*(?:\\.[^"\\]*)*"?)/g;

/**
 * Makes a test of whether a damaged text shows any words that these tables lack. Damage may fall on
 * a row's words or on what identifies it, so either is enough to recognise the row.
 */
export function holdsMoreThan(tables: Rows): (text: string) => boolean {
	const rows = new Map(rowsOf(tables).map((row) => [row.id, row]));
	const allText = once(() => JSON.stringify(tables));

	function isKnown(piece: string): boolean {
		const row = rows.get(piece.slice(0, piece.indexOf('"')));
		if (row && piece.includes(`"${'at' in row ? 'at' : 'updatedAt'}":"${timeOf(row)}"`))
			return true;
		return [...piece.matchAll(WORDING)].every(([, words = '']) => allText().includes(words));
	}
	return (text) => !text.split(ROW_START).every(isKnown);
}

function rowsOfKind({ events, ...rest }: Rows, kind: DamagedValue['kind']): AnyRow[] {
	return rowsOf({ ...(kind !== 'history' && rest), ...(kind !== 'rows' && { events }) });
}

/** Whether the rows that a restore added reach to the end of what the value held. */
function isMadeUpFor({ kind, summary }: DamagedValue, all: Rows, added: Rows): boolean {
	const brought = rowsOfKind(added, kind);
	if (!summary) return brought.length > 0;

	const isOfItsTime = (row: AnyRow): boolean =>
		timeOf(row) >= summary.from && timeOf(row) <= summary.to;
	return (
		brought.some(isOfItsTime) &&
		rowsOfKind(all, kind).some((row) => timeOf(row) === summary.to) &&
		all.drafts.filter(isOfItsTime).length >= summary.drafts &&
		all.events.filter(isOfItsTime).length >= summary.events
	);
}

/** The damaged values that are no loss, now that the journal has `all` these rows. In doubt, none. */
export async function mendedValues(root: Root, all: Rows, added: Rows): Promise<DamagedValue[]> {
	const madeUpFor = root.damaged.filter((value) => isMadeUpFor(value, all, added));
	if (madeUpFor.length === 0) return [];

	const texts = await readDamaged(madeUpFor);
	const holdsMore = holdsMoreThan(all);
	const lacksMatters = awaitedMatterIds(root).length > 0;
	return madeUpFor.filter(({ kind, summary }, index) => {
		const mayHoldMatters = kind !== 'history' && summary?.matters !== 0;
		return !(lacksMatters && mayHoldMatters) && !holdsMore(texts[index] ?? '');
	});
}
