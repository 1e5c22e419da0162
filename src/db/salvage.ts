import sortBy from 'lodash/sortBy';

import { unlistedDamage, withDamage } from '@/db/damage';
import { figuresOf } from '@/db/listing';
import { pageNamesIn, readPages } from '@/db/pages';
import type { Root } from '@/db/root';
import { rowsOf } from '@/db/tables';
import { onlyHistory, type RowsPage, type Volume } from '@/db/volumes';
import type { ChangeEvent, Rows } from '@/types/journal';
import { dayKey } from '@/utils/rows';

type Content = RowsPage | ChangeEvent[];

function toVolume(name: string, content: Content): Volume {
	return Array.isArray(content)
		? {
				listing: [null, name, null, figuresOf({ events: content })],
				rows: onlyHistory(content),
			}
		: { listing: [name, null, figuresOf(content), null], rows: content };
}

function keysIn(content: Content): string[] {
	const tables: Partial<Rows> = Array.isArray(content) ? { events: content } : content;
	return rowsOf(tables).map((row) => ('localDate' in row ? dayKey(row) : row.id));
}

/** A root for the pages that prove themselves by their names, in the order of their dates. */
export async function salvage(empty: Root, keys: readonly string[]): Promise<Root> {
	const names = pageNamesIn(keys);
	const pages = await readPages<Content>(names);
	const unread = names.filter((name) => !pages.has(name));
	const volumes: Volume[] = [];
	const seen = new Set<string>();

	// A write that was cut short leaves two versions of a page. The fuller one stands.
	for (const [name, content] of sortBy([...pages], ([, page]) => -keysIn(page).length)) {
		const rowKeys = keysIn(content);
		const fresh = rowKeys.filter((key) => !seen.has(key));
		if (fresh.length === 0) continue;
		if (fresh.length < rowKeys.length) {
			unread.push(name);
			continue;
		}
		fresh.forEach((key) => seen.add(key));
		volumes.push(toVolume(name, content));
	}

	const oldestFirst = sortBy(volumes, ({ listing }) => (listing[2] ?? listing[3])?.[0]);
	return withDamage({ ...empty, volumes: oldestFirst }, unread.map(unlistedDamage));
}
