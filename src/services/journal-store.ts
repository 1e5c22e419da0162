import type { EntrySubmission, EntryTarget } from '@/rules/commands/entries';
import type { NewDraft } from '@/rules/commands/many-drafts';
import type { StepSubmission } from '@/rules/commands/steps';
import type { MergeSummary } from '@/rules/files/merge/merge-journals';
import type { BackupState } from '@/types/backup-state';
import type { Commit } from '@/types/change-set';
import type { Damage } from '@/types/damage';
import type {
	ChangeEvent,
	OpenJournal,
	Matter,
	Segment,
	StatusAction,
	Submission,
	WholeJournal,
} from '@/types/journal';
import type { TextField, TextOwner, Texts } from '@/types/unsaved-text';

/**
 * Each write is atomic, and resolves to what it committed. It rejects with a `RefusalError` where
 * the rules turn it down, or with storage's own error. Either way nothing has changed.
 */
export interface JournalWrites {
	/** What is past a limit is kept as unsaved text. */
	readonly saveDraft: (draft: Submission) => Promise<Commit>;
	/** As `saveDraft`, but leaves nothing while the text is blank. */
	readonly saveCapture: (draft: Submission) => Promise<Commit>;
	/** Saves what is past a limit as further drafts. */
	readonly splitDraft: (draft: Submission) => Promise<Commit>;
	readonly deleteDraft: (id: string) => Promise<Commit>;
	/** Turns the draft into an active matter that holds the submitted text. */
	readonly promoteDraft: (draft: Submission) => Promise<Commit>;
	/** What doesn't fit one draft goes on in more. `replacedId` is the draft that they came from. */
	readonly addDrafts: (drafts: readonly NewDraft[], replacedId?: string) => Promise<Commit>;
	readonly deleteDrafts: (ids: readonly string[]) => Promise<Commit>;
	/** Leaves the drafts that can't be matters yet. */
	readonly promoteDrafts: (ids: readonly string[]) => Promise<Commit>;
	readonly saveMatter: (matter: Submission) => Promise<Commit>;
	readonly saveStep: (step: StepSubmission) => Promise<Commit>;
	readonly saveClosingWords: (matterId: string, text: string) => Promise<Commit>;
	readonly setStatus: (id: string, action: StatusAction) => Promise<Commit>;
	readonly setFocus: (id: string | null) => Promise<Commit>;
	/** Records today, which is the day at the moment of this call. */
	readonly recordEntry: (entry: EntrySubmission) => Promise<Commit>;
	readonly removeEntry: (target: EntryTarget) => Promise<Commit>;
	readonly deleteMatter: (id: string) => Promise<Commit>;
	/** Stores what is typed about a matter or its day, and changes no record. */
	readonly keepText: (owner: TextOwner, texts: Partial<Texts<TextField>>) => Promise<Commit>;
	readonly discardText: (owner: TextOwner, fields: readonly TextField[]) => Promise<Commit>;
	readonly moveTextToDraft: (unsavedId: string) => Promise<Commit>;
	/** Joins a backup to all that can be read, and drops the damaged values that it makes up for. */
	readonly restore: (backup: WholeJournal) => Promise<Commit>;
	/** Removes the damaged values, and the rows that wait for them. */
	readonly giveUpDamage: () => Promise<Commit>;
	/** Also forgets the `BackupState`, and works where the journal can't be opened. */
	readonly eraseAll: () => Promise<Commit>;
}

export interface RestorePreview extends MergeSummary {
	/** Only a database that is too corrupt to open is replaced. */
	readonly damage: 'none' | 'mended' | 'remains' | 'replaced';
}

/**
 * Calls run one at a time, in order. Reads give what is readable, and add the rest to
 * `knownDamage`. They reject with an `UnreadableError` where storage itself fails.
 */
export interface JournalStore extends JournalWrites {
	readonly open: () => Promise<OpenJournal>;
	/** Where `open` finds both the root and its spare bad, opens what the pages hold. */
	readonly openWhatRemains: () => Promise<OpenJournal>;
	readonly listMatters: (status: Segment, query: string) => Promise<readonly Matter[]>;
	/** In order of writing: all of the matter's events, or only the `latest` so many. */
	readonly listEvents: (matterId: string, latest?: number) => Promise<readonly ChangeEvent[]>;
	/** The `step_finished` events of one matter or of all, in order of writing. */
	readonly listFinishedSteps: (matterId?: string) => Promise<readonly ChangeEvent[]>;
	/** Includes the entries and History that wait for a matter that can't be read. */
	readonly readAll: () => Promise<WholeJournal>;
	readonly previewRestore: (backup: WholeJournal) => Promise<RestorePreview>;
	/** The stored values as they are, whether or not they make sense. */
	readonly readStored: () => Promise<Record<string, string | null>>;
	/** The same object until the damage changes. */
	readonly knownDamage: () => Damage;
	/** Whether deleting these drafts or matters would give up a damaged value that may mention one. */
	readonly isInDamage: (ids: readonly string[]) => Promise<boolean>;
	readonly readBackupState: () => Promise<BackupState>;
	readonly saveBackupState: (changes: Partial<BackupState>) => Promise<void>;
}
