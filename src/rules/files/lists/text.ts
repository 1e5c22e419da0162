import { toFoundList, withPlainBreaks } from '@/rules/files/lists/found-list';
import type { FoundList, ListItem } from '@/types/list';

const BULLET = /^(?:[-*+–](?:\s+|$)|[•◦▪▫‣●]\s*)/;
const NUMBER = /^(\d{1,4})[.)](?:\s+|$)/;
const BOX = /^(?:\[([ xX/-]?)\](?:\s+|$)|([☐☑☒])\uFE0F?\s*)/;
const HEADING = /^#{1,6}(?:\s|$)/;
const RULE = /^[-*_=][-*_= ]+[-*_=]$/;
const FENCE = /^```\w*$/;
const FIELD = /^[\w-]+:(?:\s|$)/;

const TICKS: Readonly<Record<string, ListItem['closedAs']>> = {
	x: 'done',
	X: 'done',
	'☑': 'done',
	'☒': 'done',
	'-': 'cancelled',
};

/** One space before a line is more often a slip than an indent. */
const LEAST_INDENT = 2;

interface Block {
	readonly head: string;
	readonly indent: number;
	readonly below: string[];
}

function marginOf(line: string): string {
	return line.slice(0, line.length - line.trimStart().length);
}

/** Lines between two rules are a person's own words, unless they read as fields. */
function withoutFrontMatter(lines: readonly string[]): readonly string[] {
	const start = lines.findIndex((line) => line.trim() !== '');
	if (lines[start]?.trim() !== '---') return lines;
	const end = lines.findIndex((line, at) => at > start && line.trim() === '---');
	const inside = lines.slice(start + 1, end).filter((line) => line.trim() !== '');
	const isFields =
		FIELD.test(inside[0]?.trim() ?? '') && inside.every((line) => /^[\s#-]|:/.test(line));
	return isFields ? lines.slice(end + 1) : lines;
}

/** A short row of hyphens more often parts two items than makes the first a heading. */
function isUnderlined(words: string, next = ''): boolean {
	const underline = next.trim();
	if (!RULE.test(underline) || hasListMark(words)) return false;
	return underline.startsWith('=') || (underline.length > 3 && underline.length === words.length);
}

function toBlocks(lines: readonly string[]): Block[] {
	const blocks: Block[] = [];
	let open: Block | null = null;
	for (const [at, line] of lines.entries()) {
		const head = line.trim();
		const indent = marginOf(line).replace(/\t/g, '    ').length;
		const isHeading =
			HEADING.test(head) || (!lines[at - 1]?.trim() && isUnderlined(head, lines[at + 1]));
		if (open && (head === '' || indent >= open.indent + LEAST_INDENT))
			open.below.push(line.trimEnd());
		else if (head === '' || isHeading || RULE.test(head) || FENCE.test(head)) open = null;
		else {
			open = { head, indent, below: [] };
			blocks.push(open);
		}
	}
	return blocks;
}

function withoutMark(head: string, previous = ''): string {
	const [mark, number] = NUMBER.exec(head) ?? [];
	if (!mark) return head.replace(BULLET, '');
	// "2019. What a year" opens with a year, unless the list has counted that far.
	const counts =
		Number(number) < 1000 || Number(number) === Number(NUMBER.exec(previous)?.[1]) + 1;
	return counts ? head.slice(mark.length) : head;
}

function toItem({ head, below }: Block, previous?: Block): ListItem {
	const margin = marginOf(below.find((line) => line !== '') ?? '');
	const note = below
		.map((line) => (line.startsWith(margin) ? line.slice(margin.length) : line.trimStart()))
		.join('\n');
	// The x stays before a small letter, where it may be a word, as in "x ray".
	if (head.startsWith('x '))
		return { title: head.replace(/^x (?![a-z])/, ''), note, closedAs: 'done' };

	const words = withoutMark(head, previous?.head);
	const [box = '', letter, symbol] = BOX.exec(words) ?? [];
	return {
		title: words.slice(box.length),
		note,
		closedAs: TICKS[letter ?? symbol ?? ''] ?? null,
	};
}

export function hasListMark(line: string): boolean {
	return [BULLET, NUMBER, BOX].some((mark) => mark.test(line));
}

/** Pasted text, a text file, Markdown or todo.txt. It never throws. */
export function readTextList(text: string): FoundList {
	const lines = withPlainBreaks(text.replace(/^\uFEFF+/, '')).split('\n');
	const blocks = toBlocks(withoutFrontMatter(lines));
	return toFoundList(blocks.map((block, at) => toItem(block, blocks[at - 1])));
}
