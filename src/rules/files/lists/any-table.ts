import maxBy from 'lodash/maxBy';

import { COLUMN_NAMES, toColumnName } from '@/rules/files/lists/column-names';
import { joinNote, toFoundList } from '@/rules/files/lists/found-list';
import type { Row, Table } from '@/rules/files/lists/table';
import type { ColumnChoice, FoundList, ListItem, UnclearColumns } from '@/types/list';

const TICKED = /^(?:true|yes|y|x|1|done|completed?|[✓✔]|\d{1,4}[-/.]\d\d?[-/.]\d.*)$/i;
const MOST_COLUMNS = 100;

function closedAs(status = '', tick = ''): ListItem['closedAs'] {
	if (/^cancell?ed$/i.test(status)) return 'cancelled';
	if (/^archived$/i.test(status)) return 'archived';
	return /^(?:done|completed?|closed|finished)$/i.test(status) || TICKED.test(tick)
		? 'done'
		: null;
}

function describeColumns({ header, rows }: Table): UnclearColumns {
	const all = header ? [header, ...rows] : rows;
	const [names, ...below] = all;
	const widest: Row = maxBy(all, 'length') ?? [];
	const columns = widest.slice(0, MOST_COLUMNS).map((_, at) => ({
		name: names?.[at] ?? '',
		example: below.find((row) => row[at])?.[at] ?? '',
	}));
	return { columns };
}

/** A table from any app or spreadsheet, read by its headers or else by the person's choice. */
export function readAnyTable(table: Table, choice?: ColumnChoice): FoundList | UnclearColumns {
	const { header, rows } = table;
	const names = (header ?? []).slice(0, MOST_COLUMNS).map(toColumnName);
	const named = (pattern: RegExp): number[] =>
		names.flatMap((name, at) => (pattern.test(name) ? at : []));

	const titles = named(names.includes('title') ? /^title$/ : COLUMN_NAMES.title);
	const title = choice?.title ?? (titles.length === 1 ? titles[0] : undefined);
	if (title === undefined) return describeColumns(table);

	const notes = (choice ? [choice.note ?? -1] : named(COLUMN_NAMES.note)).filter(
		(at) => at !== title,
	);
	const [status = -1] = named(COLUMN_NAMES.status);
	const [tick = -1] = named(COLUMN_NAMES.tick);
	return toFoundList(
		rows.map((row) => ({
			title: row[title] ?? '',
			// A comma typed without quotation marks pushes words past the last column.
			note: joinNote([
				...notes.map((at) => row[at] ?? ''),
				...row.slice((header ?? row).length),
			]),
			closedAs: closedAs(row[status], row[tick]),
		})),
	);
}
