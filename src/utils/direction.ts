const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Text runs the way of its first letter. */
export function isRightToLeft(text: string): boolean {
	return RIGHT_TO_LEFT.test(text) && RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '');
}

/** Fences off words that could otherwise reorder the sentence around them. */
export function isolate(text: string): string {
	return RIGHT_TO_LEFT.test(text) || /[\u202b\u202e]/.test(text) ? `\u2068${text}\u2069` : text;
}
