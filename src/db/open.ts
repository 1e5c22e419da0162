import { writeDeletion } from '@/db/deletion';
import { findJournal } from '@/db/find-journal';
import { migrate } from '@/db/migrate';
import type { Migration } from '@/db/migrations';
import { planRoot } from '@/db/plan';
import type { Root } from '@/db/root';
import { Writer } from '@/db/writer';
import { succeeds } from '@/utils/async';

/**
 * Opens the journal. It writes only to migrate, to put a damaged root or spare right, or to finish
 * clearing what a kill or a failure left. So the day of opening is stored with the next change.
 */
export async function openJournal(
	empty: Root,
	migrations: readonly Migration[],
	maySalvage: boolean,
): Promise<Writer> {
	const { schemaVersion, lastOpenedLocalDate } = empty.appState;
	const found = await findJournal(empty, maySalvage);
	const root = { ...found.root, appState: { ...found.root.appState, lastOpenedLocalDate } };
	const writer = new Writer({ ...found, root });
	const isUnfinished =
		writer.mayHaveLeftovers || root.isErasing || root.deletedMatterIds.length > 0;

	if (root.appState.schemaVersion < schemaVersion) await migrate(writer, migrations);
	// The root is written again first, because iOS serves one whose write failed from its cache.
	else if (isUnfinished && !found.isSalvaged)
		await succeeds(writeDeletion(writer, await planRoot(root)));
	return writer;
}
