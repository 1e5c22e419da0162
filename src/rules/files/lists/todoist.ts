import { joinNote, toFoundList } from '@/rules/files/lists/found-list';
import { foldSubItems } from '@/rules/files/lists/sub-items';
import { cellReader, type Table } from '@/rules/files/lists/table';
import type { FoundList } from '@/types/list';

interface Task {
	readonly id: string;
	readonly parent: string;
	readonly indent: number;
	readonly title: string;
	readonly notes: string[];
}

/** A comment ends in its attachment, written as `[[file {…}]]`. */
function withoutAttachment(comment: string): string {
	const at = comment.indexOf('[[file {');
	return at >= 0 && comment.endsWith('}]]') ? comment.slice(0, at).trim() : comment;
}

/** A project's tasks, or null for a table of another kind. */
export function readTodoist(table: Table): FoundList | null {
	const cell = cellReader(table, ['type', 'content', 'indent']);
	if (!cell) return null;

	const tasks: Task[] = [];
	let parents: Task[] = [];
	let attachments = 0;
	for (const [at, row] of table.rows.entries()) {
		const type = cell(row, 'type').toLowerCase();
		if (type === 'section') parents = [];
		if (type === 'section' || type === 'meta') continue;
		const id = String(at);
		const content = cell(row, 'content');
		if (type === 'note') {
			const comment = withoutAttachment(content);
			if (comment !== content) attachments++;
			const above = parents.at(-1);
			if (above) above.notes.push(comment);
			else tasks.push({ id, parent: '', indent: 1, title: '', notes: [comment] });
			continue;
		}
		const indent = Math.max(parseInt(cell(row, 'indent'), 10) || 1, 1);
		while ((parents.at(-1)?.indent ?? 0) >= indent) parents.pop();
		const parent = parents.at(-1)?.id ?? '';
		const task = { id, parent, indent, title: content, notes: [cell(row, 'description')] };
		tasks.push(task);
		parents.push(task);
	}
	const items = tasks.map((task) => ({ ...task, note: joinNote(task.notes), closedAs: null }));
	return toFoundList(foldSubItems(items), { attachments });
}
