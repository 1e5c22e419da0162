import { LARGEST_LIST_MB } from '@/constants/limits';
import { ListError } from '@/errors/list-error';
import type { PickedFile } from '@/types/files';
import type { ColumnChoice, FoundList, UnclearColumns } from '@/types/list';

/** Refuses a file that is too large before any of it is in memory. */
export async function readListBytes(file: PickedFile): Promise<Uint8Array> {
	if (file.size > LARGEST_LIST_MB * 1e6) throw new ListError('too-large');
	return file.readBytes();
}

/** The readers and their libraries load only now, so that launching never waits for them. */
export async function findList(
	bytes: Uint8Array,
	columns?: ColumnChoice,
): Promise<FoundList | UnclearColumns> {
	const { readList } = await import('@/rules/files/lists/read-list');
	return readList(bytes, columns);
}
