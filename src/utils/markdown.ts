import { toOneLine } from '@/utils/text';

/** What would be an escape, an entity, a tag, an address in brackets, or the end of a link's name. */
const INLINE_MARK =
	/\\(?=[!-/:-@[-`{-~]|$)|&(?=#?\w+;)|<(?=[a-z/!?]|[^\s<>@]+@[^\s<>]+>)|\](?=[(:])/gim;

/** At the start of a line: a heading, a quotation, a bullet, a fence, a rule or a table's rule. */
const BLOCK_MARK =
	/^[ \t]*(?=(?:#{1,6}|[-+*])(?:[ \t]|$)|>|~~~|=+$|[*_][*_ \t]{2,}$|(?=.*-)[-|:][-|: \t]*$)/;
const LIST_NUMBER = /^[ \t]*\d{1,9}(?=[.)](?:[ \t]|$))/;
const CODE_INDENT = /(^\n?|\n\n)(?= {4}| {0,3}\t)([ \t])/g;

/** An underscore inside a word is never a mark. */
const INNER_UNDERSCORES = /[\p{L}\p{N}]_+(?=[\p{L}\p{N}])/gu;
const PAIRED_MARK = new RegExp(`${INNER_UNDERSCORES.source}|[*_~$\`]`, 'gu');

/** These mean something only where one can open and a later one can close. */
const PAIRS = {
	'*': /\*(?=[^ \t\n*])[^]*[^ \t\n*]\*/,
	_: /_(?=[^ \t\n_])[^]*[^ \t\n_]_/,
	'~': /~(?=[^ \t\n~])[^]*[^ \t\n~]~/,
	$: /\$(?=[^ \t\n$]).*[^ \t\n$]\$(?!\d)|\$\$[^$]+\$\$/,
	'`': /`[^]*`/,
};

function escapePairs(text: string): string {
	const candidates = text.replace(INNER_UNDERSCORES, 'a');
	const paired = Object.entries(PAIRS).flatMap(([mark, pair]) =>
		pair.test(candidates) ? mark : [],
	);
	return text.replace(PAIRED_MARK, (mark) => (paired.includes(mark) ? `\\${mark}` : mark));
}

function escapeLineStart(line: string): string {
	if (!BLOCK_MARK.test(line)) return line.replace(LIST_NUMBER, '$&\\');
	// With only its first mark escaped, the rest of a rule could close an emphasis.
	return line.replace(/[*_~]+|\S/, (marks) => marks.replace(/./g, '\\$&'));
}

/** Markdown that shows as this text, with its line breaks. What isn't markup stays as typed. */
export function escapeMarkdown(text: string): string {
	const inline = text
		.split(/\r\n?|\n/)
		.map((line) => line.trimEnd())
		.join('\n')
		.replace(INLINE_MARK, '\\$&')
		.replace(
			CODE_INDENT,
			(_all, gap: string, space: string) => `${gap}&#${space.charCodeAt(0)};`,
		);
	return escapePairs(inline)
		.split('\n')
		.map(escapeLineStart)
		.join('\n')
		.replace(/([^\n])\n(?=[^\n])/g, '$1  \n');
}

/** A heading also drops any `#` that ends it. */
export function escapeHeading(text: string): string {
	return escapeMarkdown(toOneLine(text)).replace(/[ \t](?=#+$)/, '$&\\');
}
