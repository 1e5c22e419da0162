import { NO_BACKUPS } from '@/constants/empty-journal';
import { writeBackupState } from '@/db/backup-state';
import { type Plan, planRoot } from '@/db/plan';
import { planPurge } from '@/db/plan-deletion';
import { mentions, type Volume } from '@/db/volumes';
import type { Writer } from '@/db/writer';
import { succeeds } from '@/utils/async';

function commitWithRoom(writer: Writer, plan: Plan): Promise<void> {
	return writer.reserve.retryWithRoom(() => writer.commit(plan));
}

function clearLeftovers(writer: Writer): Promise<boolean> {
	writer.mayHaveLeftovers = true;
	return succeeds(writer.reserve.retryWithRoom(() => writer.followCommit()));
}

/** Where the volumes can't all be copied at once, the reserve has room for one at a time. */
async function purgeDeletedMatters(writer: Writer): Promise<boolean> {
	const purge = (volumes: readonly Volume[]): Promise<boolean> =>
		succeeds(planPurge(writer.root, volumes).then((plan) => commitWithRoom(writer, plan)));

	const { volumes, deletedMatterIds } = writer.root;
	const stale = volumes.filter((volume) => deletedMatterIds.some((id) => mentions(volume, id)));
	if (stale.length === 0 || (await purge(stale))) return clearLeftovers(writer);

	let isClean = true;
	for (const volume of stale)
		isClean = (await purge([volume])) && (await clearLeftovers(writer)) && isClean;
	return isClean;
}

/** Removes the values beside an erased journal, and only then the mark that says to. */
export async function finishErasing(writer: Writer): Promise<void> {
	if (!writer.root.isErasing) return;
	await writer.reserve.retryWithRoom(() => writeBackupState(NO_BACKUPS));
	await commitWithRoom(writer, await planRoot({ ...writer.root, isErasing: false }));
	await writer.followCommit();
}

async function finishDeletion(writer: Writer): Promise<boolean> {
	const isPurged = await purgeDeletedMatters(writer);
	return (await succeeds(finishErasing(writer))) && isPurged;
}

/** Works on a full store. Resolves to whether all that the plan removes has left storage. */
export async function writeDeletion(writer: Writer, plan: Plan): Promise<boolean> {
	try {
		await commitWithRoom(writer, plan);
		return await finishDeletion(writer);
	} finally {
		await writer.reserve.hold();
	}
}
