import isEqual from 'lodash/isEqual';

import { NO_BACKUPS, NO_DAMAGE } from '@/constants/empty-journal';
import { readBackupState, writeBackupState } from '@/db/backup-state';
import { damageMentioning, damageOf } from '@/db/damage';
import { finishErasing, writeDeletion } from '@/db/deletion';
import { erase } from '@/db/erase';
import type { JournalDb } from '@/db/journal-db';
import { type Migration, MIGRATIONS } from '@/db/migrations';
import { openJournal } from '@/db/open';
import { type Plan, planChange } from '@/db/plan';
import { planDeletion, planGivingUpDamage } from '@/db/plan-deletion';
import { planRewrite } from '@/db/plan-rewrite';
import {
	dump,
	journalOf,
	readAll,
	readEventsOf,
	readFinishedSteps,
	readHistory,
	type Reading,
} from '@/db/reads';
import { askToKeepStorage } from '@/db/room';
import { emptyRoot, type Root } from '@/db/root';
import type { Writer } from '@/db/writer';
import { UnreadableError } from '@/errors/unreadable-error';
import type { WholeJournal } from '@/types/journal';
import { createQueue, succeeds } from '@/utils/async';
import { hasDamage, readableFocus, splitWaiting } from '@/utils/waiting';

/** The journal in AsyncStorage, laid out as docs/formats.md describes. */
export function createJournalDb(migrations: readonly Migration[] = MIGRATIONS): JournalDb {
	const schemaVersion = migrations.length + 1;
	const enqueue = createQueue();
	let lastOpenedLocalDate = '';
	let opened: Writer | null = null;
	let damage = NO_DAMAGE;

	const newRoot = (): Root =>
		emptyRoot({ focusMatterId: null, schemaVersion, lastOpenedLocalDate });

	/** Makes a call that waits its turn, and needs the journal to be open. */
	function whenOpen<Args extends unknown[], Result>(
		call: (writer: Writer, ...args: Args) => Promise<Result>,
	): (...args: Args) => Promise<Result> {
		return (...args) =>
			enqueue(() => {
				if (!opened) throw new UnreadableError('unavailable');
				return call(opened, ...args);
			});
	}

	/** Damage that a read finds is stored with the next change. */
	async function read<Value>(writer: Writer, reading: Promise<Reading<Value>>): Promise<Value> {
		let value;
		[value, writer.root] = await reading;
		return value;
	}

	/** Resolves at the commit point. What must follow it comes before the next call. */
	async function write(writer: Writer, plan: Plan): Promise<void> {
		try {
			await writer.commit(plan);
			askToKeepStorage();
			void enqueue(() => succeeds(writer.followCommit()));
		} finally {
			void enqueue(() => writer.reserve.hold());
		}
	}

	function lookForDamage({ root }: Writer): void {
		const current = damageOf(root);
		if (!isEqual(current, damage)) damage = current;
	}

	/** A restore writes the plan that its preview made, unless something was written in between. */
	const plans = new WeakMap<WholeJournal, { readonly from: Root; readonly plan: Plan }>();

	async function planFor(writer: Writer, journal: WholeJournal): Promise<Plan> {
		const known = plans.get(journal);
		if (known?.from === writer.root) return known.plan;

		const history = await read(writer, readHistory(writer.root, writer.root.volumes));
		const plan = await planRewrite(writer.root, history, journal);
		plans.set(journal, { from: writer.root, plan });
		return plan;
	}

	return {
		open: (today, maySalvage) =>
			enqueue(async () => {
				lastOpenedLocalDate = today;
				opened = null;
				opened = await openJournal(newRoot(), migrations, maySalvage);
				lookForDamage(opened);
				const stored = journalOf(opened.root);
				return hasDamage(damage)
					? { ...stored, ...splitWaiting(stored).journal }
					: { ...stored, focusMatterId: readableFocus(stored) };
			}),
		commit: whenOpen(async (writer, change) =>
			write(writer, await planChange(writer.root, change)),
		),
		rewrite: whenOpen(async (writer, journal) => {
			await write(writer, await planFor(writer, journal));
			lookForDamage(writer);
		}),
		commitDeletion: whenOpen(async (writer, change) =>
			writeDeletion(writer, await planDeletion(writer.root, change)),
		),
		giveUpDamage: whenOpen(async (writer) =>
			writeDeletion(writer, await planGivingUpDamage(writer.root)),
		),
		erase: () =>
			enqueue(async () => {
				let isClean;
				[opened, isClean] = await erase(opened, newRoot());
				return isClean;
			}),

		readEventsOf: whenOpen((writer, id, latest) =>
			read(writer, readEventsOf(writer.root, id, latest)),
		),
		readFinishedSteps: whenOpen((writer, id?: string) =>
			read(writer, readFinishedSteps(writer.root, id)),
		),
		readAll: whenOpen((writer) => read(writer, readAll(writer.root))),
		dump: () => enqueue(dump),

		knownDamage() {
			// Looking goes through every row, and a daily write can't damage a whole journal.
			if (opened && (hasDamage(damage) || opened.root.damaged.length > 0))
				lookForDamage(opened);
			return damage;
		},
		prepareRewrite: whenOpen(async (writer, journal) =>
			damageOf((await planFor(writer, journal)).root),
		),
		isInDamage: whenOpen(async (writer, ids) => {
			const wanted = new Set(ids);
			const volumes = writer.root.volumes.filter(({ rows }) =>
				rows.historyOf.some((id) => wanted.has(id)),
			);
			await read(writer, readHistory(writer.root, volumes));
			return (await damageMentioning(writer.root, ids)).length > 0;
		}),

		readBackupState: () =>
			enqueue(() => (opened?.root.isErasing ? NO_BACKUPS : readBackupState())),
		saveBackupState: (changes) =>
			enqueue(async () => {
				// Otherwise the next launch would take a new key for the erased one.
				if (opened) await finishErasing(opened);
				await writeBackupState(changes);
			}),
	};
}
