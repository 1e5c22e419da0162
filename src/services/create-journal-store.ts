import { randomUUID } from 'expo-crypto';

import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { createJournalDb } from '@/db/create-journal-db';
import type { JournalDb } from '@/db/journal-db';
import { UnreadableError } from '@/errors/unreadable-error';
import { saveClosingWords } from '@/rules/commands/closing-words';
import {
	deleteDraft,
	moveTextToDraft,
	promoteDraft,
	saveDraft,
	splitDraft,
} from '@/rules/commands/drafts';
import { recordEntry, removeEntry } from '@/rules/commands/entries';
import type { CommandContext } from '@/rules/commands/events';
import { setFocus } from '@/rules/commands/focus';
import { addDrafts, deleteDrafts, promoteDrafts } from '@/rules/commands/many-drafts';
import { deleteMatter, saveMatter } from '@/rules/commands/matters';
import { setStatus } from '@/rules/commands/status';
import { saveStep } from '@/rules/commands/steps';
import { discardText, keepText } from '@/rules/commands/unsaved';
import type { Merge } from '@/rules/files/merge/merge-journals';
import { applyChange, toOpenJournal } from '@/rules/open-journal';
import { listMatters } from '@/rules/views/lists';
import { isBlankWriting } from '@/rules/writing';
import { readClock } from '@/services/clock';
import type { JournalStore } from '@/services/journal-store';
import type { ChangeSet, Commit } from '@/types/change-set';
import type { OpenJournal, WholeJournal } from '@/types/journal';
import { createQueue, succeeds } from '@/utils/async';
import { hasDamage, splitWaiting } from '@/utils/waiting';

type Rule = (context: CommandContext) => ChangeSet;

/** Resolves to false where a deletion left something in storage. */
type Save = (change: ChangeSet) => Promise<boolean | void>;

function ignoreIfCorrupt(error: unknown): null {
	if (error instanceof UnreadableError && error.reason === 'corrupt') return null;
	throw error;
}

export function createJournalStore(db: JournalDb = createJournalDb()): JournalStore {
	const enqueue = createQueue();
	const retiredDraftIds = new Set<string>();
	/** By backup, with the journal that each was made from. */
	const merges = new WeakMap<WholeJournal, readonly [OpenJournal | null, Merge]>();
	let opened: OpenJournal | null = null;

	function journal(): OpenJournal {
		if (!opened) throw new UnreadableError('unavailable');
		return opened;
	}

	async function open(maySalvage: boolean): Promise<OpenJournal> {
		opened = null;
		opened = toOpenJournal(await db.open(readClock().localDate, maySalvage));
		return opened;
	}

	/** A journal that failed to open may be whole, so a restore never starts without it. */
	async function mergeWith(backup: WholeJournal): Promise<Merge> {
		const { mergeJournals } = await import('@/rules/files/merge/merge-journals');
		const ours = opened ?? (await open(true).catch(ignoreIfCorrupt));
		const known = merges.get(backup);
		if (known && known[0] === ours) return known[1];

		const merge = mergeJournals(
			ours ? await db.readAll() : EMPTY_JOURNAL,
			backup,
			ours?.unsaved,
		);
		merges.set(backup, [ours, merge]);
		return merge;
	}

	function apply(change: ChangeSet, isClean: boolean | void): Commit {
		opened = applyChange(opened ?? toOpenJournal(EMPTY_JOURNAL), change);
		return { change, hasLeftovers: isClean === false };
	}

	/** Keeps a late autosave from bringing back the drafts that a change takes away. */
	function retiring(save: Save): Save {
		return async (change) => {
			const isClean = await save(change);
			const drafts = change.replacement ? opened?.drafts : change.removed?.drafts;
			drafts?.forEach((draft) => retiredDraftIds.add(draft.id));
			return isClean;
		};
	}

	/** The clock is read at the call, and the journal inside the queue. */
	function write(rule: Rule, save: Save = db.commit): Promise<Commit> {
		const context = { ...readClock(), newId: randomUUID };
		return enqueue(async () => {
			const change = rule(context);
			if (Object.keys(change).length === 0) return { change, hasLeftovers: false };
			return apply(change, await save(change));
		});
	}

	return {
		open: () => enqueue(() => open(false)),
		openWhatRemains: () =>
			enqueue(async () => {
				await open(true);
				// Where this can't be stored, the next launch offers it again.
				await succeeds(db.commitDeletion({}));
				return journal();
			}),

		saveDraft: (draft) =>
			write((context) => saveDraft(journal(), draft, context, retiredDraftIds)),
		saveCapture: (draft) =>
			write((context) =>
				isBlankWriting(draft)
					? deleteDraft(journal(), draft.id)
					: saveDraft(journal(), draft, context, retiredDraftIds),
			),
		splitDraft: (draft) => write((context) => splitDraft(journal(), draft, context)),
		promoteDraft: (draft) =>
			write((context) => promoteDraft(journal(), draft, context), retiring(db.commit)),
		addDrafts: (drafts, replacedId) =>
			write(
				(context) => addDrafts(journal(), drafts, replacedId, context),
				retiring(db.commit),
			),
		promoteDrafts: (ids) =>
			write((context) => promoteDrafts(journal(), ids, context), retiring(db.commit)),
		keepText: (owner, texts) => write((context) => keepText(journal(), owner, texts, context)),
		moveTextToDraft: (id) => write((context) => moveTextToDraft(journal(), id, context)),
		saveMatter: (matter) => write((context) => saveMatter(journal(), matter, context)),
		saveStep: (step) => write((context) => saveStep(journal(), step, context)),
		saveClosingWords: (id, text) =>
			write((context) => saveClosingWords(journal(), id, text, context)),
		setStatus: (id, action) => write((context) => setStatus(journal(), id, action, context)),
		setFocus: (id) => write((context) => setFocus(journal(), id, context)),
		recordEntry: (entry) => write((context) => recordEntry(journal(), entry, context)),
		removeEntry: (target) => write((context) => removeEntry(journal(), target, context)),
		restore: (backup) =>
			enqueue(async () => {
				const merged = (await mergeWith(backup)).journal;
				if (!opened) await db.erase();
				const replacement = { ...splitWaiting(merged).journal, unsaved: opened?.unsaved };
				return apply({ replacement }, await db.rewrite(merged));
			}),

		discardText: (owner, fields) =>
			write(() => discardText(journal(), owner, fields), db.commitDeletion),
		deleteDraft: (id) => write(() => deleteDraft(journal(), id), retiring(db.commitDeletion)),
		deleteDrafts: (ids) =>
			write(() => deleteDrafts(journal(), ids), retiring(db.commitDeletion)),
		deleteMatter: (id) => write(() => deleteMatter(journal(), id), db.commitDeletion),
		giveUpDamage: () => enqueue(async () => apply({}, await db.giveUpDamage())),
		eraseAll: () => write(() => ({ replacement: EMPTY_JOURNAL }), retiring(db.erase)),

		listMatters: (status, query) => enqueue(() => listMatters(journal(), status, query)),
		listEvents: (matterId, latest = Infinity) =>
			enqueue(() => db.readEventsOf(matterId, latest)),
		listFinishedSteps: (matterId) => enqueue(() => db.readFinishedSteps(matterId)),
		previewRestore: (backup) =>
			enqueue(async () => {
				const { journal: merged, summary } = await mergeWith(backup);
				if (!opened) return { ...summary, damage: 'replaced' };
				const remains = hasDamage(await db.prepareRewrite(merged));
				if (!hasDamage(db.knownDamage())) return { ...summary, damage: 'none' };
				return { ...summary, damage: remains ? 'remains' : 'mended' };
			}),
		readAll: () => enqueue(db.readAll),
		readStored: () => enqueue(db.dump),
		knownDamage: db.knownDamage,
		isInDamage: (ids) => enqueue(() => db.isInDamage(ids)),
		readBackupState: () => enqueue(db.readBackupState),
		saveBackupState: (changes) => enqueue(() => db.saveBackupState(changes)),
	};
}
