import { joinParts } from '@/rules/files/readable-copy/blocks';
import type { CopyBlock } from '@/types/copy';
import { isolate, splitByDirection } from '@/utils/direction';
import { escapeHeading, escapeMarkdown } from '@/utils/markdown';
import { filledLines } from '@/utils/text';

const HEADING_MARKS: Partial<Record<CopyBlock['kind'], string>> = {
	title: '#',
	heading: '##',
	label: '###',
};

function blockToMarkdown({ kind, text, date, outcome }: CopyBlock): string {
	const mark = HEADING_MARKS[kind];
	if (mark) return `${mark} ${escapeHeading(text)}`;
	// A reader gives one direction to a whole paragraph, whatever lines it has.
	if (!date) return splitByDirection(text).map(escapeMarkdown).join('\n\n');
	const row = joinParts(date, outcome, filledLines(text).map(isolate).join('\n'));
	return `- ${escapeMarkdown(row).replaceAll('\n', '\n  ')}`;
}

export function toMarkdown(blocks: readonly CopyBlock[]): string {
	return blocks
		.map((block, index) => {
			const next = blocks[index + 1];
			return blockToMarkdown(block) + (!next || (block.date && next.date) ? '\n' : '\n\n');
		})
		.join('');
}
