/** Headers that we know, as `toColumnName` spells them. */
export const COLUMN_NAMES = {
	title: /^(?:(?:task|item)(?:name|title)?|tasks|title|name|subject|summary|todo|worry|matter)$/,
	note: /^(?:task)?(?:notes?|description|details?|comments?|body|content|text)$/,
	status: /^(?:status|state)$/,
	tick: /^(?:is)?(?:done|completed?|checked)(?:at|on|date)?$/,
	other: /^(?:id|type|indent|date|due|duedate|deadline|created|priority|tags|labels|category|project|list)$/,
} as const;

export function toColumnName(cell: string): string {
	return cell.toLowerCase().replace(/[\s_:#-]/g, '');
}

export function isKnownColumn(cell: string): boolean {
	const name = toColumnName(cell);
	return Object.values(COLUMN_NAMES).some((names) => names.test(name));
}
