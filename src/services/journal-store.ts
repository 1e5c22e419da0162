import type { EntrySubmission, EntryTarget } from '@/rules/entries';
import type { Commit } from '@/types/change-set';
import type {
	ChangeEvent,
	JournalState,
	Matter,
	Segment,
	StatusAction,
	Submission,
	WholeJournal,
} from '@/types/journal';

/**
 * Each write is atomic, and resolves to what it committed. It rejects with a `RefusalError` where
 * the rules turn it down, or with storage's own error. Either way nothing has changed.
 */
export interface JournalWrites {
	readonly saveDraft: (draft: Submission) => Promise<Commit>;
	readonly deleteDraft: (id: string) => Promise<Commit>;
	/** Turns the draft into an active matter that holds the submitted text. */
	readonly promoteDraft: (draft: Submission) => Promise<Commit>;
	readonly saveMatter: (matter: Submission) => Promise<Commit>;
	readonly setStatus: (id: string, action: StatusAction) => Promise<Commit>;
	readonly setFocus: (id: string | null) => Promise<Commit>;
	/** Records today, which is the day at the moment of this call. */
	readonly recordEntry: (entry: EntrySubmission) => Promise<Commit>;
	readonly removeEntry: (target: EntryTarget) => Promise<Commit>;
	readonly deleteMatter: (id: string) => Promise<Commit>;
	/** Joins a backup to the journal. */
	readonly restore: (backup: WholeJournal) => Promise<Commit>;
	/** Joins a backup to what can still be read, and gives up the rest. */
	readonly recover: (backup: WholeJournal) => Promise<Commit>;
	/** Also works where the journal can't be opened. */
	readonly eraseAll: () => Promise<Commit>;
}

/** Calls run one at a time, in order. Reads reject with an `UnreadableError`. */
export interface JournalStore extends JournalWrites {
	readonly open: () => Promise<JournalState>;
	readonly listMatters: (status: Segment, query: string) => Promise<readonly Matter[]>;
	/** In order of writing: all of the matter's events, or only the `latest` so many. */
	readonly listEvents: (matterId: string, latest?: number) => Promise<readonly ChangeEvent[]>;
	readonly readAll: () => Promise<WholeJournal>;
	/** The journal without its damaged History, or an empty one where it didn't open. */
	readonly readRemains: () => Promise<WholeJournal>;
	/** The stored values as they are, for a journal that can't be opened. */
	readonly readStored: () => Promise<Record<string, string | null>>;
}
