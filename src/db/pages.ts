import { PAGE_PREFIX } from '@/db/keys';
import { readValues } from '@/db/values';
import { UnreadableError } from '@/errors/unreadable-error';
import { sha256 } from '@/utils/sha256';

/** An immutable value, named by its checksum. */
export interface Page {
	readonly name: string;
	readonly text: string;
}

export const PAGE_NAME_LENGTH = 16;

export function pageKey(name: string): string {
	return PAGE_PREFIX + name;
}

async function nameOf(text: string): Promise<string> {
	return (await sha256(text)).slice(0, PAGE_NAME_LENGTH);
}

export async function createPage(content: unknown): Promise<Page> {
	const text = JSON.stringify(content);
	return { name: await nameOf(text), text };
}

/** A page that matches its name is as it was written, so its rows need no second check. */
export async function readPages<Content>(names: readonly string[]): Promise<Content[]> {
	const values = await readValues(names.map(pageKey));
	return Promise.all(
		values.map(async ([key, text]) => {
			if (text === null) throw new UnreadableError('missing');
			if (pageKey(await nameOf(text)) !== key) throw new UnreadableError('damaged');
			return JSON.parse(text) as Content;
		}),
	);
}
