import { splitIntoDrafts } from '@/rules/long-text';
import type { OpenJournal } from '@/types/journal';
import type { FoundList, ListItem } from '@/types/list';
import { takeCharacters } from '@/utils/characters';
import { toOneLine } from '@/utils/text';

export interface PreviewItem extends Pick<ListItem, 'title' | 'note'> {
	readonly id: string;
	/** Why it starts unticked. Null if it starts ticked. */
	readonly reason: ListItem['closedAs'] | 'draft' | 'matter';
}

export interface ListPreview {
	readonly items: readonly PreviewItem[];
	readonly leftOut: FoundList['leftOut'] & { readonly unreadable: number };
}

type Wording = Pick<ListItem, 'title' | 'note'>;

/** Ignores the spacing that becoming a matter changes. */
function keyOf({ title, note }: Wording): string {
	return `${toOneLine(title)}\n${toOneLine(note)}`;
}

/** A title may have gained a note since it came in, and the rest of a long note a title. */
function keysOf({ title, note }: Wording): string[] {
	return [
		{ title, note },
		{ title, note: '' },
		{ title: '', note },
	].map(keyOf);
}

/** An item is already here only if every draft that it would make is. */
export function previewList(
	{ items, leftOut, unreadable = 0 }: FoundList,
	journal: Pick<OpenJournal, 'drafts' | 'matters'>,
): ListPreview {
	const drafts = new Set(journal.drafts.flatMap(keysOf));
	const matters = new Set(journal.matters.flatMap(keysOf));

	function reasonFor({ title, note, closedAs }: ListItem): PreviewItem['reason'] {
		const keys = splitIntoDrafts({ title, note, firstStep: '' }).map(keyOf);
		if (!keys.every((key) => drafts.has(key) || matters.has(key))) return closedAs;
		return keys.some((key) => matters.has(key)) ? 'matter' : 'draft';
	}

	return {
		leftOut: { ...leftOut, unreadable },
		items: items.map((item, index) => ({
			...item,
			id: String(index),
			reason: reasonFor(item),
		})),
	};
}

/** The start of a text, on one line. A file may hold more than a screen could lay out. */
export function openingWords(text: string, most: number): string {
	const start = takeCharacters(text, most);
	return toOneLine(start === text ? text : `${start}…`);
}
