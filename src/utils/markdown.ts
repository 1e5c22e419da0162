/** What CommonMark and its usual extensions read as markup, anywhere in a line. */
const INLINE_MARK = /[\\`*_[\]<>#&|~$^={}]|:(?=[a-z/+-])/gi;

/** What starts a list or a rule, at the start of a line only. */
const BLOCK_MARK = /^(\d*)([-+.):])/;

/** Markdown that shows as exactly this text, with its line breaks and indents. */
export function escapeMarkdown(text: string): string {
	return text
		.split(/\r\n?|\n/)
		.map((line) =>
			line
				.trimEnd()
				.replace(INLINE_MARK, '\\$&')
				.replace(BLOCK_MARK, '$1\\$2')
				.replace(/^[ \t]/, (space) => `&#${space.charCodeAt(0)};`),
		)
		.join('\n')
		.replace(/([^\n])\n(?=[^\n])/g, '$1  \n');
}
