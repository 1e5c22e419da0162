import { joinNote, subItemLine } from '@/rules/files/lists/found-list';
import type { ListItem } from '@/types/list';

/** An id or a parent that the file doesn't give is empty. */
export interface LinkedItem extends ListItem {
	readonly id: string;
	readonly parent: string;
}

/** Past this, a long chain of parents would make a note of little but spaces. */
const DEEPEST_INDENT = 4;

function asLines({ title, note, closedAs }: ListItem, depth: number): string {
	const margin = '  '.repeat(Math.min(depth, DEEPEST_INDENT));
	return joinNote([margin + subItemLine(title, closedAs), `${margin}  ${note}`]);
}

/** Moves each sub-item into its topmost parent's note. One whose parent is missing stands alone. */
export function foldSubItems(items: readonly LinkedItem[]): ListItem[] {
	const byId = new Map(items.filter(({ id }) => id !== '').map((item) => [item.id, item]));
	const children = new Map<LinkedItem | undefined, LinkedItem[]>(items.map((item) => [item, []]));
	for (const item of [...items].reverse()) children.get(byId.get(item.parent))?.push(item);

	const placed = new Set<LinkedItem>();
	const fold = (top: LinkedItem): ListItem[] => {
		if (placed.has(top)) return [];
		const parts: string[] = [];
		const waiting = [{ item: top, depth: -1 }];
		for (let next = waiting.pop(); next; next = waiting.pop()) {
			const { item, depth } = next;
			if (placed.has(item)) continue;
			placed.add(item);
			parts.push(item === top ? item.note : asLines(item, depth));
			for (const child of children.get(item) ?? [])
				waiting.push({ item: child, depth: depth + 1 });
		}
		return [{ title: top.title, note: joinNote(parts), closedAs: top.closedAs }];
	};
	// The second pass finds items whose parents form a ring.
	return [...items.filter(({ parent }) => !byId.has(parent)), ...items].flatMap(fold);
}
