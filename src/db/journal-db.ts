import type { BackupState } from '@/types/backup-state';
import type { ChangeSet } from '@/types/change-set';
import type { Damage } from '@/types/damage';
import type { ChangeEvent, LocalDate, WholeJournal, Rows } from '@/types/journal';

/**
 * Where a journal is kept. Each write stores all of its change or none. Those that remove words work
 * on a full store, and resolve to whether all that they removed has left storage.
 */
export interface JournalDb {
	/** With `maySalvage`, a journal whose root and spare are both bad opens from its pages. */
	readonly open: (today: LocalDate, maySalvage: boolean) => Promise<WholeJournal & Rows>;
	readonly commit: (change: ChangeSet) => Promise<void>;
	readonly commitDeletion: (change: ChangeSet) => Promise<boolean>;
	/** Stores this journal in place of what `readAll` gave. */
	readonly rewrite: (journal: WholeJournal) => Promise<void>;
	readonly giveUpDamage: () => Promise<boolean>;
	readonly erase: () => Promise<boolean>;

	/** In order of writing. */
	readonly readEventsOf: (matterId: string, latest: number) => Promise<readonly ChangeEvent[]>;
	readonly readFinishedSteps: (matterId?: string) => Promise<readonly ChangeEvent[]>;
	readonly readAll: () => Promise<WholeJournal>;
	/** The journal's stored values as they are, whether or not they make sense. */
	readonly dump: () => Promise<Record<string, string | null>>;

	readonly knownDamage: () => Damage;
	/** Plans a `rewrite`, which then has only to store it, and gives the damage that it would leave. */
	readonly prepareRewrite: (journal: WholeJournal) => Promise<Damage>;
	readonly isInDamage: (ids: readonly string[]) => Promise<boolean>;

	readonly readBackupState: () => Promise<BackupState>;
	readonly saveBackupState: (changes: Partial<BackupState>) => Promise<void>;
}
