import { randomUUID } from 'expo-crypto';

import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { createJournalDb, type JournalDb } from '@/db/journal-db';
import { UnreadableError } from '@/errors/unreadable-error';
import { deleteDraft, promoteDraft, saveDraft } from '@/rules/drafts';
import { recordEntry, removeEntry } from '@/rules/entries';
import type { Stamp } from '@/rules/events';
import { setFocus } from '@/rules/focus';
import { applyChange, toState, toView } from '@/rules/journal-state';
import { mattersIn } from '@/rules/lists';
import { deleteMatter, saveMatter } from '@/rules/matters';
import { mergeJournals } from '@/rules/merge';
import { search } from '@/rules/search';
import { setStatus } from '@/rules/status';
import { readClock } from '@/services/clock';
import type { JournalStore } from '@/services/journal-store';
import type { ChangeSet, Commit } from '@/types/change-set';
import type { JournalState, WholeJournal } from '@/types/journal';
import { createQueue } from '@/utils/async';

type Rule = (stamp: Stamp) => ChangeSet | Promise<ChangeSet>;

export function createJournalStore(db: JournalDb = createJournalDb()): JournalStore {
	const enqueue = createQueue();
	const retiredDraftIds = new Set<string>();
	let opened: JournalState | null = null;

	function journal(): JournalState {
		if (!opened) throw new UnreadableError('unavailable');
		return opened;
	}

	async function readAll(): Promise<WholeJournal> {
		return { ...toView(journal()), events: await db.readAllEvents() };
	}

	async function readRemains(): Promise<WholeJournal> {
		return opened ? { ...toView(opened), events: await db.readIntactEvents() } : EMPTY_JOURNAL;
	}

	function apply(change: ChangeSet): void {
		const before = opened ?? toState(EMPTY_JOURNAL);
		if (change.removedDraftId) retiredDraftIds.add(change.removedDraftId);
		if (change.replacement) before.drafts.forEach((draft) => retiredDraftIds.add(draft.id));
		opened = applyChange(before, change);
	}

	/** The clock is read at the call, and the journal inside the queue. */
	function write(
		rule: Rule,
		commit: JournalDb['commit' | 'commitDeletion'] = db.commit,
	): Promise<Commit> {
		const stamp = { ...readClock(), newId: randomUUID };
		return enqueue(async () => {
			const change = await rule(stamp);
			if (Object.keys(change).length === 0) return { change, hasLeftovers: false };
			const isClean = await commit(change);
			apply(change);
			return { change, hasLeftovers: isClean === false };
		});
	}

	return {
		open: () =>
			enqueue(async () => {
				opened = null;
				opened = toState(await db.open(readClock().localDate));
				return opened;
			}),

		saveDraft: (draft) => write((stamp) => saveDraft(journal(), draft, stamp, retiredDraftIds)),
		promoteDraft: (draft) => write((stamp) => promoteDraft(journal(), draft, stamp)),
		saveMatter: (matter) => write((stamp) => saveMatter(journal(), matter, stamp)),
		setStatus: (id, action) => write((stamp) => setStatus(journal(), id, action, stamp)),
		setFocus: (id) => write((stamp) => setFocus(journal(), id, stamp)),
		recordEntry: (entry) => write((stamp) => recordEntry(journal(), entry, stamp)),
		removeEntry: (target) => write((stamp) => removeEntry(journal(), target, stamp)),
		recover: (backup) =>
			write(async () => ({
				replacement: mergeJournals(await readRemains(), backup).journal,
			})),
		restore: (backup) =>
			write(async () => {
				const merged = mergeJournals(await readAll(), backup);
				return merged.summary.isAnyChange ? { replacement: merged.journal } : {};
			}),

		deleteDraft: (id) => write(() => deleteDraft(journal(), id), db.commitDeletion),
		deleteMatter: (id) => write(() => deleteMatter(journal(), id), db.commitDeletion),
		eraseAll: () => write(() => ({ replacement: EMPTY_JOURNAL }), db.commitDeletion),

		listMatters: (status, query) =>
			enqueue(() =>
				search(mattersIn(journal().matters, status, journal().focusMatterId), query),
			),
		listEvents: (matterId, latest = Infinity) =>
			enqueue(() => db.readEventsOf(matterId, latest)),
		readAll: () => enqueue(readAll),
		readRemains: () => enqueue(readRemains),
		readStored: () => enqueue(db.dump),
	};
}
