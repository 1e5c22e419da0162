import { MOST_LIST_ITEMS } from '@/constants/limits';
import { ListError } from '@/errors/list-error';
import { fileKind } from '@/rules/files/lists/file-kind';
import { readOneFile } from '@/rules/files/lists/one-file';
import { readZip } from '@/rules/files/lists/zip';
import type { ColumnChoice, FoundList, UnclearColumns } from '@/types/list';

/**
 * The items in a file, or a `ListError` that says what the file is instead. For a table whose
 * columns are unclear, ask which to read, and call again with the answer.
 */
export function readList(bytes: Uint8Array, columns?: ColumnChoice): FoundList | UnclearColumns {
	const found = fileKind(bytes) === 'zip' ? readZip(bytes) : readOneFile(bytes, columns);
	if (!('items' in found)) return found;
	if (found.items.length > MOST_LIST_ITEMS) throw new ListError('too-many-items');
	if (found.items.length === 0 && !Object.values(found.leftOut).some(Boolean))
		throw new ListError('empty');
	return found;
}
