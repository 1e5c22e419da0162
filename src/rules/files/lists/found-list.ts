import type { FoundList, ListItem } from '@/types/list';

export function withPlainBreaks(text: string): string {
	return text.replace(/\r\n?|[\v\f\x1a\x85\u2028\u2029]/g, '\n');
}

export function joinNote(parts: readonly string[]): string {
	return parts.filter((part) => part.trim() !== '').join('\n');
}

/** A sub-item or a line of a checklist, as it reads in a note. */
export function subItemLine(text: string, closedAs: ListItem['closedAs']): string {
	if (text.trim() === '') return '';
	if (closedAs === null) return `- ${text}`;
	return `- [${closedAs === 'cancelled' ? '-' : 'x'}] ${text}`;
}

function tidy(item: ListItem): ListItem {
	const title = withPlainBreaks(item.title).trim().replace(/\n+/g, ' ');
	const note = withPlainBreaks(item.note).trim();
	if (title !== '') return { title, note, closedAs: item.closedAs };
	const [first = ''] = note.split('\n', 1);
	return { title: first.trim(), note: note.slice(first.length).trim(), closedAs: item.closedAs };
}

/** Gives each item a title of one line, and counts out those with no words. */
export function toFoundList(
	found: readonly ListItem[],
	{ trashed = 0, attachments = 0 } = {},
): FoundList {
	const items = found.map(tidy).filter(({ title }) => title !== '');
	return { items, leftOut: { trashed, empty: found.length - items.length, attachments } };
}

export function joinLists(lists: readonly FoundList[]): FoundList {
	const total = (kind: keyof FoundList['leftOut']): number =>
		lists.reduce((sum, { leftOut }) => sum + leftOut[kind], 0);
	return {
		items: lists.flatMap(({ items }) => items),
		leftOut: {
			trashed: total('trashed'),
			empty: total('empty'),
			attachments: total('attachments'),
		},
	};
}
