import * as v from 'valibot';

import { type Migration, upgrade } from '@/db/migrations';
import { planRewrite } from '@/db/plan-rewrite';
import { journalOf, readHistory } from '@/db/reads';
import type { Writer } from '@/db/writer';
import { UnreadableError } from '@/errors/unreadable-error';
import { journalSchema } from '@/types/schema';
import { succeeds } from '@/utils/async';

/** Brings the stored journal up to date in one commit, or leaves it as it was. */
export async function migrate(writer: Writer, steps: readonly Migration[]): Promise<void> {
	const [history, root] = await readHistory(writer.root, writer.root.volumes);
	try {
		const upgraded = upgrade(journalOf(root, history), root.appState.schemaVersion, steps);
		const appState = { ...root.appState, schemaVersion: steps.length + 1 };
		const journal = v.parse(journalSchema, upgraded);
		const plan = await planRewrite({ ...root, appState }, history, journal);
		// A nearly full store has no other room for a longer root and its spare.
		await succeeds(writer.reserve.release());
		await writer.commit(plan);
		await succeeds(writer.followCommit());
	} catch {
		// A step's own error may quote what a person wrote.
		throw new UnreadableError('migration');
	} finally {
		await writer.reserve.hold();
	}
}
