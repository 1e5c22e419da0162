const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/;

/** Anything but white space and the marks that take up no room, such as direction marks. */
const VISIBLE = /[^\s\u0085\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

export function isBlank(text: string): boolean {
	return !VISIBLE.test(text);
}

/** The lines that hold something, each trimmed. */
export function filledLines(text: string): string[] {
	return text
		.split(LINE_BREAKS)
		.filter((line) => !isBlank(line))
		.map((line) => line.trim());
}

export function toOneLine(text: string): string {
	return filledLines(text).join(' ');
}

/** The same words, kept together on one line where they fit. */
export function unbroken(text: string): string {
	return text.replaceAll(' ', '\u00a0').replace(/[年月日]/g, '\u2060$&\u2060');
}

/** For a sentence that ends in a date, which may have a full stop of its own: "3 апр." */
export function oneStop(sentence: string): string {
	return sentence.replaceAll('..', '.');
}
