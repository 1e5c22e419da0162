import { sha256ForWriting } from '@/db/checksum';
import { PAGE_PREFIX } from '@/db/keys';
import { readValues } from '@/db/values';
import { sha256 } from '@/utils/sha256';

/** An immutable value, named by its checksum. */
export interface Page {
	readonly name: string;
	readonly text: string;
}

export const CHECKSUM_LENGTH = 16;

export function pageKey(name: string): string {
	return PAGE_PREFIX + name;
}

export function pageNamesIn(keys: readonly string[]): string[] {
	return keys
		.filter((key) => key.startsWith(PAGE_PREFIX))
		.map((key) => key.slice(PAGE_PREFIX.length));
}

export async function checksumOf(text: string, hash = sha256ForWriting): Promise<string> {
	return (await hash(text)).slice(0, CHECKSUM_LENGTH);
}

export async function createPage(content: unknown): Promise<Page> {
	const text = JSON.stringify(content);
	return { name: await checksumOf(text), text };
}

/**
 * What each page holds, by name. It leaves out those that are missing or damaged. A page that
 * matches its name is as it was written, so its rows need no second check.
 */
export async function readPages<Content>(names: readonly string[]): Promise<Map<string, Content>> {
	const texts = await readValues(names.map(pageKey));
	const checksums = await Promise.all(texts.map((text) => text && checksumOf(text, sha256)));
	const pages = new Map<string, Content>();
	names.forEach((name, index) => {
		if (checksums[index] === name) pages.set(name, JSON.parse(texts[index] as string));
	});
	return pages;
}
