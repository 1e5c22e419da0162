import { isMirrored } from '@/utils/language';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/u;

/** Text runs the way of its first letter. */
export function isRightToLeft(text: string): boolean {
	return RIGHT_TO_LEFT.test(text) && RIGHT_TO_LEFT.test(LETTER.exec(text)?.[0] ?? '');
}

/** Cuts text wherever a paragraph runs the other way from the one before it. */
export function splitByDirection(text: string): string[] {
	if (!RIGHT_TO_LEFT.test(text)) return [text];
	const blocks: string[][] = [[]];
	let wasRightToLeft: boolean | undefined;
	for (const paragraph of text.split('\n')) {
		if (LETTER.test(paragraph)) {
			if (wasRightToLeft === !isRightToLeft(paragraph)) blocks.push([]);
			wasRightToLeft = isRightToLeft(paragraph);
		}
		blocks.at(-1)?.push(paragraph);
	}
	return blocks.map((paragraphs) => paragraphs.join('\n'));
}

/** Text with no letters runs as the interface does. */
export function runsAgainstInterface(text: string): boolean {
	return isMirrored() ? LETTER.test(text) && !isRightToLeft(text) : isRightToLeft(text);
}

/** Fences off words that could otherwise reorder the sentence around them, or be reordered by it. */
export function isolate(text: string): string {
	const isAtRisk = isMirrored() || RIGHT_TO_LEFT.test(text) || /[\u202b\u202e]/.test(text);
	return isAtRisk ? `\u2068${text}\u2069` : text;
}
