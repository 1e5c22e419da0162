import compact from 'lodash/compact';
import max from 'lodash/max';
import min from 'lodash/min';

import { rowsOf, TABLE_NAMES, timeOf } from '@/db/tables';
import type { PageSummary } from '@/types/damage';
import type { Rows } from '@/types/journal';

/** A `PageSummary` as the root stores it: two times in milliseconds, then a count for each table. */
type Figures = readonly number[];

/** How the root lists a volume. The figures say what is lost if one of its pages can't be read. */
export type Listing = readonly [
	rowsPage: string | null,
	historyPage: string | null,
	rowsFigures?: Figures | null,
	historyFigures?: Figures | null,
];

export function pagesOf([rowsPage, historyPage]: Listing): string[] {
	return compact([rowsPage, historyPage]);
}

export function figuresOf(tables: Partial<Rows>): Figures {
	const times = rowsOf(tables).map(timeOf);
	const span = [min(times), max(times)].map((time) => (time ? Date.parse(time) : 0));
	return span.concat(TABLE_NAMES.map((name) => tables[name]?.length ?? 0));
}

export function toSummary(figures: Figures | null | undefined): PageSummary | null {
	if (!figures) return null;
	const [first = 0, last = 0, drafts = 0, matters = 0, entries = 0, events = 0, unsaved = 0] =
		figures;
	const [from, to] = [new Date(first).toISOString(), new Date(last).toISOString()];
	return { from, to, drafts, matters, entries, events, unsaved };
}
