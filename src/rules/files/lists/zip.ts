import sumBy from 'lodash/sumBy';

import { MOST_LIST_ITEMS } from '@/constants/limits';
import { ListError, type ListFault } from '@/errors/list-error';
import { joinLists } from '@/rules/files/lists/found-list';
import { checkTextSize, readOneFile } from '@/rules/files/lists/one-file';
import { listEntries, unpack, type ZipEntry } from '@/rules/files/lists/zip-entries';
import type { FoundList } from '@/types/list';

/** Only the first kind that holds a list is read, since exports put twins beside their JSON. */
const KINDS = [/\.json$/i, /\.[ct]sv$/i, /\.(?:txt|md)$/i];
const MAC_EXTRA = /(?:^|\/)(?:__MACOSX\/|\._)/;
const DOCUMENT_PART = /^(?:\[Content_Types\]\.xml|mimetype|Index\/Document\.iwa)$/;

function readEntry(entry: ZipEntry): FoundList | ListFault {
	const bytes = unpack(entry);
	try {
		const found = readOneFile(bytes);
		return 'items' in found ? found : 'other-zip';
	} catch (error) {
		if (error instanceof ListError) return error.fault;
		throw error;
	}
}

export function readZip(bytes: Uint8Array): FoundList {
	const entries = listEntries(bytes).filter(({ name }) => !MAC_EXTRA.test(name));
	if (entries.some(({ name }) => DOCUMENT_PART.test(name))) throw new ListError('document');

	const lists: FoundList[] = [];
	const faults: ListFault[] = [];
	let textSize = 0;
	let items = 0;
	for (const kind of KINDS) {
		const files = entries.filter(({ name }) => kind.test(name));
		textSize += sumBy(files, ({ size, packed }) => Math.max(size, packed.length));
		checkTextSize(textSize);
		for (const file of files) {
			const found = readEntry(file);
			if (typeof found !== 'string') {
				lists.push(found);
				items += found.items.length;
			} else if (found !== 'other-json') faults.push(found);
			if (items > MOST_LIST_ITEMS) throw new ListError('too-many-items');
		}
		if (lists.length + faults.length > 0) break;
	}
	if (lists.length === 0) throw new ListError(faults[0] ?? 'other-zip');
	return { ...joinLists(lists), ...(faults.length > 0 && { unreadable: faults.length }) };
}
