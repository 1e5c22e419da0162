import { MOST_LIST_LINES, MOST_LIST_TEXT_MB } from '@/constants/limits';
import { ListError } from '@/errors/list-error';
import { readAnyTable } from '@/rules/files/lists/any-table';
import { fileKind } from '@/rules/files/lists/file-kind';
import { withPlainBreaks } from '@/rules/files/lists/found-list';
import { isMeantAsJson, readJsonList } from '@/rules/files/lists/json';
import { findTable } from '@/rules/files/lists/table';
import { readTextList } from '@/rules/files/lists/text';
import { readTickTick } from '@/rules/files/lists/ticktick';
import { readTodoist } from '@/rules/files/lists/todoist';
import type { ColumnChoice, FoundList, UnclearColumns } from '@/types/list';

export function checkTextSize(bytes: number): void {
	if (bytes > MOST_LIST_TEXT_MB * 1_000_000) throw new ListError('too-much-text');
}

function decode(bytes: Uint8Array): string {
	try {
		return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
	} catch {
		throw new ListError('not-utf8');
	}
}

/** A file copied from a chat or a web page may still be inside its code fence. */
function unfenced(text: string): string {
	const [opening] = /^```\w*(?=[\r\n])/.exec(text) ?? [];
	const whole = text.trimEnd();
	return opening && whole.endsWith('\n```') ? whole.slice(opening.length, -3) : text;
}

/** Reads a file that isn't a zip, with the reader that its content calls for. */
export function readOneFile(bytes: Uint8Array, columns?: ColumnChoice): FoundList | UnclearColumns {
	const kind = fileKind(bytes);
	if (kind) throw new ListError(kind === 'zip' ? 'other-zip' : kind);
	checkTextSize(bytes.length);

	const text = unfenced(decode(bytes));
	if (text.includes('\0')) throw new ListError('not-text');
	if (isMeantAsJson(text)) return readJsonList(text);

	const lines = withPlainBreaks(text);
	if (lines.split('\n', MOST_LIST_LINES + 1).length > MOST_LIST_LINES)
		throw new ListError('too-many-lines');
	const table = findTable(lines);
	if (!table) return readTextList(lines);
	return readTodoist(table) ?? readTickTick(table) ?? readAnyTable(table, columns);
}
