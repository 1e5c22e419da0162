import type { InferOutput } from 'valibot';

import type { answerTextSchema, journalSchema } from '@/types/schema';
import type { UnsavedText } from '@/types/unsaved-text';

/** An ISO 8601 instant in UTC, as `Date.toISOString` writes it. */
export type Instant = string;

/** A Gregorian calendar day in ASCII digits: YYYY-MM-DD. */
export type LocalDate = string;

/** Every row and the focus. Its events are in order of writing. */
export type WholeJournal = Readonly<InferOutput<typeof journalSchema>>;

/** The tables that a device stores. */
export type Rows = Omit<WholeJournal, 'focusMatterId'> & {
	readonly unsaved: readonly UnsavedText[];
};

export type Draft = WholeJournal['drafts'][number];

export type Matter = WholeJournal['matters'][number];

export type DailyEntry = WholeJournal['entries'][number];

export type ChangeEvent = WholeJournal['events'][number];

/** One day's answer. The `entry_*` events hold its JSON text in `before` and `after`. */
export type DayAnswer = Readonly<InferOutput<typeof answerTextSchema>>;

export type MatterStatus = Matter['status'];

export type Outcome = DailyEntry['outcome'];

export type EventKind = ChangeEvent['kind'];

export type MatterField = NonNullable<ChangeEvent['field']>;

export type StatusAction = 'complete' | 'end' | 'reopen' | 'archive' | 'restore';

/** The three lists of matters. Done holds both completed and ended ones. */
export type Segment = 'active' | 'done' | 'archived';

/** What a person writes about a matter, as a form holds it. */
export type Writing = Readonly<Record<MatterField, string>>;

/** What a form holds for the draft or matter with this id. */
export interface Submission extends Writing {
	readonly id: string;
}

/** The journal as the rules and Redux hold it, which is without its History. */
export interface OpenJournal extends Omit<WholeJournal & Rows, 'entries' | 'events'> {
	/** So that recording a day touches one year, however many exist. */
	readonly entriesByYear: Readonly<Record<string, readonly DailyEntry[]>>;
}

/** One reading of the device's clock. */
export interface Moment {
	readonly at: Instant;
	readonly localDate: LocalDate;
}
