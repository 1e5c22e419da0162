import { joinLists, toFoundList } from '@/rules/files/lists/found-list';
import { asArray, asFields, asText, isTrue } from '@/rules/files/lists/json-values';
import { foldSubItems, type LinkedItem } from '@/rules/files/lists/sub-items';
import type { FoundList } from '@/types/list';

function readTasks(list: unknown): FoundList {
	const tasks = asArray(asFields(list).items).map(asFields);
	const kept = tasks
		.filter(({ deleted }) => !isTrue(deleted))
		.map((task): LinkedItem => ({
			id: asText(task.id),
			parent: asText(task.parent),
			title: asText(task.title),
			note: asText(task.notes),
			closedAs: task.status === 'completed' ? 'done' : null,
		}));
	return toFoundList(foldSubItems(kept), { trashed: tasks.length - kept.length });
}

/** Every list's tasks, or null for JSON of another kind. */
export function readGoogleTasks(json: unknown): FoundList | null {
	const { kind, items } = asFields(json);
	if (kind === 'tasks#tasks') return readTasks(json);
	const lists = asArray(items);
	const isOurs = kind === 'tasks#taskLists' || lists.some((list) => 'items' in asFields(list));
	return isOurs ? joinLists(lists.map(readTasks)) : null;
}
