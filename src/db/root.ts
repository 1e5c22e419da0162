import * as v from 'valibot';

import { type Listing, pagesOf } from '@/db/listing';
import { CHECKSUM_LENGTH, checksumOf, pageKey, pageNamesIn } from '@/db/pages';
import { NO_ROWS } from '@/db/tables';
import type { Volume } from '@/db/volumes';
import type { DamagedValue } from '@/types/damage';
import type { LocalDate, Rows } from '@/types/journal';
import { journalSchema, rowsSchema } from '@/types/schema';

export interface AppState {
	readonly focusMatterId: string | null;
	readonly schemaVersion: number;
	readonly lastOpenedLocalDate: LocalDate;
}

/** The root document, with the volumes that it lists. */
export interface Root {
	readonly appState: AppState;
	/** Matters that are deleted, but not yet cleared out of every volume. */
	readonly deletedMatterIds: readonly string[];
	/** The journal is erased, but the values beside it may not be yet. */
	readonly isErasing: boolean;
	/** Kept in storage, whether or not a volume still lists them. */
	readonly damaged: readonly DamagedValue[];
	readonly recent: Rows;
	/** Oldest first. */
	readonly volumes: readonly Volume[];
}

export interface StoredRoot extends Omit<Root, 'volumes'> {
	readonly volumes: readonly Listing[];
}

/** iOS can lose a value that shrinks to 1,024 characters or fewer. */
const SHORTEST_ROOT = 1025;

const HEAD_LENGTH = '{"checksum":"",'.length + CHECKSUM_LENGTH;

export function emptyRoot(appState: AppState): Root {
	const nothingPending = { deletedMatterIds: [], isErasing: false, damaged: [] };
	return { appState, ...nothingPending, recent: NO_ROWS, volumes: [] };
}

async function headFor(body: string): Promise<string> {
	return `{"checksum":"${await checksumOf(body)}",`;
}

/** Whether two texts began as the same root, whatever has happened to one since. */
export function haveSameChecksum(one: string, other: string): boolean {
	return one.startsWith(other.slice(0, HEAD_LENGTH));
}

/** The list of volumes is the one part of the root that grows, and most writes leave it alone. */
const listTexts = new WeakMap<readonly Volume[], string>();

export function listText(volumes: readonly Volume[]): string {
	const text = listTexts.get(volumes) ?? JSON.stringify(volumes.map(({ listing }) => listing));
	listTexts.set(volumes, text);
	return text;
}

export async function rootText({ volumes, ...rest }: Root): Promise<string> {
	const fields = `${JSON.stringify(rest).slice(1, -1)},"volumes":${listText(volumes)}}`;
	const body = fields.padEnd(SHORTEST_ROOT - HEAD_LENGTH);
	return (await headFor(body)) + body;
}

/** Format 1 has no checksum, so its shape is all that can be checked. */
const format1Schema = v.pipe(
	v.string(),
	v.parseJson(),
	v.strictObject({
		appState: v.object({
			focusMatterId: v.fallback(journalSchema.entries.focusMatterId, null),
			schemaVersion: v.literal(1),
			lastOpenedLocalDate: v.string(),
		}),
		deletedMatterIds: v.array(v.string()),
		volumes: v.array(v.tuple([v.string(), v.nullable(v.string())])),
		recent: rowsSchema,
	}),
);

/** Null where the text isn't a root as it was written. */
export async function parseRoot(text: string): Promise<StoredRoot | null> {
	if (text.startsWith(await headFor(text.slice(HEAD_LENGTH)))) return JSON.parse(text);
	const { success, output } = v.safeParse(format1Schema, text, { abortEarly: true });
	if (!success) return null;
	return { ...emptyRoot(output.appState), ...output, recent: { ...NO_ROWS, ...output.recent } };
}

/** The pages among `keys` that the root neither lists nor keeps. */
export function strayKeys({ volumes, damaged }: Root, keys: readonly string[]): string[] {
	const wanted = new Set(volumes.flatMap(({ listing }) => pagesOf(listing)));
	damaged.forEach(({ name }) => wanted.add(name));
	return pageNamesIn(keys)
		.filter((name) => !wanted.has(name))
		.map(pageKey);
}
