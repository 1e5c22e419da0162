import { toFoundList } from '@/rules/files/lists/found-list';
import { foldSubItems } from '@/rules/files/lists/sub-items';
import { cellReader, type Table } from '@/rules/files/lists/table';
import type { FoundList, ListItem } from '@/types/list';

const STATUSES: Readonly<Record<number, ListItem['closedAs']>> = {
	[-1]: 'cancelled',
	1: 'done',
	2: 'archived',
};

/** A backup's tasks, or null for a table of another kind. */
export function readTickTick(table: Table): FoundList | null {
	const cell = cellReader(table, ['listname', 'title', 'content', 'status']);
	if (!cell) return null;
	const items = table.rows.map((row) => ({
		id: cell(row, 'taskid'),
		parent: cell(row, 'parentid'),
		title: cell(row, 'title'),
		note: cell(row, 'content'),
		closedAs: STATUSES[parseInt(cell(row, 'status'), 10)] ?? null,
	}));
	return toFoundList(foldSubItems(items));
}
