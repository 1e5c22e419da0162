import compact from 'lodash/compact';
import * as v from 'valibot';

import { copyOfRoot, unlistedDamage, withDamage } from '@/db/damage';
import { ROOT_KEY, SPARE_KEY, STARTED_KEY } from '@/db/keys';
import { holdsMoreThan } from '@/db/mending';
import { type Page, pageNamesIn } from '@/db/pages';
import { readVolumes } from '@/db/read-volumes';
import { haveSameChecksum, parseRoot, type Root } from '@/db/root';
import { salvage } from '@/db/salvage';
import { readKeys, readValues } from '@/db/values';
import { UnreadableError } from '@/errors/unreadable-error';

/** What opening found. Null stands for a value that isn't stored. */
export interface Found {
	readonly root: Root;
	/** The root was pieced together from the pages, and isn't stored yet. */
	readonly isSalvaged?: boolean;
	readonly keys: readonly string[];
	readonly rootText: string | null;
	readonly spareText: string | null;
	/** Copies of damaged roots, which must be stored before a root is written over them. */
	readonly copies: readonly Page[];
}

const versionSchema = v.pipe(
	v.string(),
	v.parseJson(),
	v.object({ appState: v.object({ schemaVersion: v.number() }) }),
	v.transform(({ appState }) => appState.schemaVersion),
);

/**
 * Reads the root, or else its spare, or else, if `maySalvage`, what the pages hold. It writes
 * nothing. `empty` is the root of a new install.
 */
export async function findJournal(empty: Root, maySalvage: boolean): Promise<Found> {
	const keys = await readKeys();
	const [rootText = null, spareText = null] = await readValues([ROOT_KEY, SPARE_KEY]);
	const [text, copy] = [rootText ?? '', spareText ?? ''];

	async function found(root: Root, bad: string[] = []): Promise<Found> {
		const copies = await Promise.all(compact(bad).map(copyOfRoot));
		const kept = copies.map(({ name }) => unlistedDamage(name));
		return { root: withDamage(root, kept), keys, rootText, spareText, copies };
	}
	function refuseIfNewer(version: unknown): void {
		if (Number(version) > empty.appState.schemaVersion) throw new UnreadableError('newer');
	}

	const root = await parseRoot(text);
	refuseIfNewer(root?.appState.schemaVersion);
	if (root) return found(await readVolumes(root, keys));

	// A later version may check its root in another way. But damage may also fall on the number.
	const spare = await parseRoot(copy);
	const isSameWrite = spare !== null && haveSameChecksum(text, copy);
	for (const claim of isSameWrite && text.length === copy.length ? [copy] : [text, copy]) {
		const { success, output } = v.safeParse(versionSchema, claim);
		if (success) refuseIfNewer(output);
	}
	if (spare) {
		const holdsMore = !isSameWrite && holdsMoreThan(spare.recent)(text);
		return found(await readVolumes(spare, keys), holdsMore ? [text] : []);
	}

	const hasRoot = rootText !== null || spareText !== null;
	if (!hasRoot && !keys.includes(STARTED_KEY) && pageNamesIn(keys).length === 0)
		return found(empty);
	if (!maySalvage) throw new UnreadableError(hasRoot ? 'damaged' : 'missing');
	return { ...(await found(await salvage(empty, keys), [text, copy])), isSalvaged: true };
}
