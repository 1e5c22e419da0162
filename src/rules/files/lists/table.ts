import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';

import { ListError } from '@/errors/list-error';
import { COLUMN_NAMES, isKnownColumn, toColumnName } from '@/rules/files/lists/column-names';
import { hasListMark } from '@/rules/files/lists/text';

export type Row = readonly string[];

export interface Table {
	/** Null where the first row may as well be an item, and so is among `rows`. */
	readonly header: Row | null;
	readonly rows: readonly Row[];
}

const DELIMITERS = [',', ';', '\t'];
const GLANCE = { characters: 64_000, rows: 200 };
const MOST_ROWS_ABOVE = 20;
const STATUS_WORD = /^(?:done|completed?|checked|to ?do)$/i;

/** Papa Parse looks for the line's end again after each quoted cell. */
const MOST_QUOTED_CELLS = 1000;

/** Papa Parse takes a cell as quoted only where no space comes before its quotation mark. */
function withTightQuotes(text: string, delimiter: string): string {
	const edge = `[\\n${delimiter}]`;
	const quotedCell = `(^|${edge}) *("[^"]*(?:""[^"]*){0,1000}")(?= *(?:${edge}|$))`;
	return text.replace(new RegExp(quotedCell, 'g'), '$1$2');
}

function filledRows(rows: readonly Row[]): Row[] {
	return rows.filter((row) => row.some((cell) => cell.trim() !== ''));
}

function most(rows: readonly Row[], test: (row: Row) => boolean): boolean {
	return rows.filter(test).length * 2 > rows.length;
}

/** Prose has a space after a comma, but for numbers like 1,200. An outline has tabs before its words. */
function isCells(row: Row, delimiter: string): boolean {
	const line = row.join('\0').trimStart();
	const words = delimiter === ',' ? line.replace(/([\s$£€]\d{1,3})(?:\0\d{1,3})+/g, '$1') : line;
	return (
		!hasListMark(row[0]?.trim() ?? '') && /[^\0]\0+(?![\s\0])/.test(words.replace(/\0$/, ''))
	);
}

function knownNames(row: Row): number {
	return hasListMark(row[0]?.trim() ?? '') ? 0 : row.filter(isKnownColumn).length;
}

/** The row that names a column we know, with rows that agree with it below. */
function namedHeader(rows: readonly Row[], delimiter: string): Row | undefined {
	return rows.slice(0, MOST_ROWS_ABOVE).find((row, at) => {
		const known = knownNames(row);
		if (known === 0 || row.filter((cell) => cell.trim() !== '').length < 2) return false;
		const above = rows.slice(0, at);
		const below = rows.slice(at + 1);
		const isAsWide = (other: Row): boolean => other.length === row.length;
		if (known > 3 && (isCells(row, delimiter) || most(below, isAsWide))) return true;
		// A sentence can hold such names too, as in "Fill in the name, date, title".
		if (!isCells(row, delimiter))
			return known > 1 && isKnownColumn(row[0] ?? '') && most(below, isAsWide);
		if (known > 1) return at === 0 || most(below, (other) => other.length > 1);
		// One name is weak evidence: it may be an item's own word, or a label above the header.
		return (
			!row.some((cell) => STATUS_WORD.test(cell)) &&
			most(below, isAsWide) &&
			!above.some((other) => isAsWide(other) && other.every(Boolean)) &&
			!below.slice(0, MOST_ROWS_ABOVE).some((other) => knownNames(other) > 1)
		);
	});
}

function isBareTable(rows: readonly Row[], delimiter: string): boolean {
	const width = rows[Math.floor(rows.length / 2)]?.length;
	return rows.length > 1 && most(rows, (row) => row.length === width && isCells(row, delimiter));
}

function isOneColumn(rows: readonly Row[]): boolean {
	return (
		rows.length > 1 &&
		COLUMN_NAMES.title.test(rows[0]?.[0]?.trim().toLowerCase() ?? '') &&
		rows.every(
			([cell = '', ...rest]) =>
				rest.length === 0 && !hasListMark(cell) && !/^(?:[\s#=]|x )/.test(cell),
		)
	);
}

/** Where the header is among the filled rows, or -1 for a table that has none that we know. */
function findLayout(text: string): { delimiter: string; headerAt: number } | undefined {
	const start = text.slice(0, GLANCE.characters);
	const layouts = DELIMITERS.flatMap((delimiter) => {
		const rows = filledRows(
			Papa.parse<Row>(withTightQuotes(start, delimiter), {
				delimiter,
				newline: '\n',
				preview: GLANCE.rows,
			}).data,
		);
		const header = namedHeader(rows, delimiter);
		if (header)
			return {
				delimiter,
				headerAt: rows.indexOf(header),
				weight: DELIMITERS.length + knownNames(header),
			};
		// Commas turn up inside cells more often than semicolons do, and those more than tabs.
		if (isBareTable(rows, delimiter))
			return { delimiter, headerAt: -1, weight: DELIMITERS.indexOf(delimiter) };
		return delimiter === ',' && isOneColumn(rows) ? { delimiter, headerAt: 0, weight: -1 } : [];
	});
	return maxBy(layouts, 'weight');
}

/** The table in a text whose lines end in "\n", or null where it is prose or a plain list. */
export function findTable(text: string): Table | null {
	const layout = findLayout(text);
	if (!layout) return null;
	const { delimiter, headerAt } = layout;
	if (
		text
			.split('\n')
			.some((line) => line.split('"', 2 * MOST_QUOTED_CELLS).length === 2 * MOST_QUOTED_CELLS)
	)
		throw new ListError('too-many-values');

	const csv = withTightQuotes(text, delimiter);
	const { data, errors } = Papa.parse<Row>(csv, {
		delimiter,
		newline: '\n',
		transform: (cell) => cell.trim(),
	});
	if (errors[0])
		throw new ListError('broken-table', csv.slice(0, errors[0].index).split('\n').length);
	const rows = filledRows(data);
	const header = rows[headerAt] ?? null;
	// Files joined end to end repeat their header.
	const isHeader = (row: Row): boolean => header?.every((cell, at) => cell === row[at]) ?? false;
	return { header, rows: rows.slice(headerAt + 1).filter((row) => !isHeader(row)) };
}

/** Reads cells by their column's name, or is null where one of the `needed` columns is missing. */
export function cellReader(
	{ header }: Table,
	needed: readonly string[],
): ((row: Row, name: string) => string) | null {
	const columns = new Map(header?.map((cell, at) => [toColumnName(cell), at]));
	if (!needed.every((name) => columns.has(name))) return null;
	return (row, name) => row[columns.get(name) ?? -1] ?? '';
}
