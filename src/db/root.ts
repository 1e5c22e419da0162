import compact from 'lodash/compact';
import * as v from 'valibot';

import { PAGE_PREFIX, ROOT_KEY, STARTED_KEY } from '@/db/keys';
import { pageKey } from '@/db/pages';
import { rowsSchema } from '@/types/schema';
import type { Tables } from '@/db/tables';
import { readValue } from '@/db/values';
import { readVolumes, type Volume } from '@/db/volumes';
import { UnreadableError } from '@/errors/unreadable-error';
import type { AppState } from '@/types/journal';

export interface RootContents {
	readonly appState: AppState;
	/** Matters that are deleted, but not yet cleared out of every volume. */
	readonly deletedMatterIds: readonly string[];
	/** Oldest first. */
	readonly volumes: readonly Volume[];
	readonly recent: Tables;
}

/** The root document, with the volumes that it lists. */
export interface Root extends RootContents {
	readonly text: string;
}

/** iOS can lose a value that shrinks to 1,024 characters or fewer. */
const SHORTEST_ROOT = 1025;

const versionedSchema = v.pipe(
	v.string(),
	v.parseJson(),
	v.looseObject({
		appState: v.looseObject({ schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
	}),
);

const rootSchema = v.object({
	appState: v.object({
		focusMatterId: v.nullable(v.string()),
		schemaVersion: v.number(),
		lastOpenedLocalDate: v.string(),
	}),
	deletedMatterIds: v.array(v.string()),
	volumes: v.array(v.tuple([v.string(), v.nullable(v.string())])),
	recent: v.record(v.string(), v.array(v.unknown())),
});

function parseStored<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
	const result = v.safeParse(schema, input, { abortEarly: true });
	if (!result.success) throw new UnreadableError('damaged');
	return result.output;
}

/** The list of volumes is the one part of the root that grows, and most writes leave it alone. */
const listings = new WeakMap<readonly Volume[], string>();

export function createRoot({ appState, deletedMatterIds, volumes, recent }: RootContents): Root {
	const listing = listings.get(volumes) ?? JSON.stringify(volumes.map(({ name }) => name));
	listings.set(volumes, listing);
	const head = JSON.stringify({ appState, deletedMatterIds, recent }).slice(0, -1);
	const text = `${head},"volumes":${listing}}`.padEnd(SHORTEST_ROOT);
	return { appState, deletedMatterIds, volumes, recent, text };
}

function listedKeys(volumes: readonly Volume[]): string[] {
	return compact(volumes.flatMap(({ name }) => name)).map(pageKey);
}

/** The pages among `keys` that the root doesn't list. */
export function strayKeys(root: Root, keys: readonly string[]): string[] {
	const listed = new Set(listedKeys(root.volumes));
	return keys.filter((key) => key.startsWith(PAGE_PREFIX) && !listed.has(key));
}

/** Null on a new install. The rows of an older version are checked once they are migrated. */
export async function readRoot(keys: readonly string[], version: number): Promise<Root | null> {
	const text = await readValue(ROOT_KEY);
	if (text === null) {
		if (keys.some((key) => key === STARTED_KEY || key.startsWith(PAGE_PREFIX))) {
			throw new UnreadableError('missing');
		}
		return null;
	}

	const json = parseStored(versionedSchema, text);
	if (json.appState.schemaVersion > version) throw new UnreadableError('newer');
	const stored = parseStored(rootSchema, json);
	const isCurrent = stored.appState.schemaVersion === version;
	const recent = isCurrent
		? parseStored(rowsSchema, stored.recent)
		: (stored.recent as unknown as Tables);

	const volumes = await readVolumes(stored.volumes);
	const present = new Set(keys);
	if (!listedKeys(volumes).every((key) => present.has(key))) throw new UnreadableError('missing');
	return { ...stored, volumes, recent, text };
}
