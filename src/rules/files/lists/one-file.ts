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

/** Reads a file that isn't a zip, with the reader that its content calls for. */
export function readOneFile(bytes: Uint8Array, columns?: ColumnChoice): FoundList | UnclearColumns {
	const kind = fileKind(bytes);
	if (kind) throw new ListError(kind === 'zip' ? 'other-zip' : kind);
	checkTextSize(bytes.length);

	const written = decode(bytes);
	if (written.includes('\0')) throw new ListError('not-utf8');
	if (isMeantAsJson(written)) return readJsonList(written);

	const text = withPlainBreaks(written);
	if (text.split('\n', MOST_LIST_LINES + 1).length > MOST_LIST_LINES)
		throw new ListError('too-many-lines');
	const table = findTable(text);
	if (!table) return readTextList(text);
	return readTodoist(table) ?? readTickTick(table) ?? readAnyTable(table, columns);
}
