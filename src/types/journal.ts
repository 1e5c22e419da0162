/** An ISO 8601 instant in UTC, as `Date.toISOString` writes it. */
export type Instant = string;

/** A Gregorian calendar day in ASCII digits: YYYY-MM-DD. */
export type LocalDate = string;

export type MatterStatus = 'active' | 'completed' | 'ended' | 'archived';

export type StatusAction = 'complete' | 'end' | 'reopen' | 'archive' | 'restore';

/** The three lists of matters. Done holds both completed and ended ones. */
export type Segment = 'active' | 'done' | 'archived';

export type Outcome = 'stepped' | 'skipped';

export type MatterField = 'title' | 'note' | 'firstStep';

/** What a person writes about a matter, as a form holds it. */
export type Writing = Readonly<Record<MatterField, string>>;

export type EventKind =
	| 'created'
	| 'field_edited'
	| 'completed'
	| 'ended'
	| 'reopened'
	| 'archived'
	| 'restored'
	| 'focused'
	| 'unfocused'
	| 'entry_recorded'
	| 'entry_changed'
	| 'entry_removed';

/** What a form holds for the draft or matter with this id. */
export interface Submission extends Writing {
	readonly id: string;
}

export interface Draft extends Submission {
	readonly createdAt: Instant;
	readonly updatedAt: Instant;
}

export interface Matter {
	readonly id: string;
	readonly title: string;
	readonly note: string;
	readonly firstStep: string | null;
	readonly status: MatterStatus;
	readonly statusBeforeArchive: Exclude<MatterStatus, 'archived'> | null;
	readonly createdAt: Instant;
	readonly updatedAt: Instant;
	readonly closedAt: Instant | null;
	readonly sourceDraftId: string | null;
}

/** One day's answer. The `entry_*` events hold its JSON text in `before` and `after`. */
export interface DayAnswer {
	readonly localDate: LocalDate;
	readonly outcome: Outcome;
	readonly note: string;
}

export interface DailyEntry extends DayAnswer {
	readonly id: string;
	readonly matterId: string;
	readonly recordedAt: Instant;
	readonly updatedAt: Instant;
}

export interface ChangeEvent {
	readonly id: string;
	readonly matterId: string;
	readonly at: Instant;
	readonly kind: EventKind;
	readonly field: MatterField | null;
	readonly before: string | null;
	readonly after: string | null;
}

export interface AppState {
	readonly focusMatterId: string | null;
	readonly schemaVersion: number;
	readonly lastOpenedLocalDate: LocalDate;
}

/** The journal without its History: what launch reads. */
export interface JournalView {
	readonly drafts: readonly Draft[];
	readonly matters: readonly Matter[];
	readonly entries: readonly DailyEntry[];
	readonly focusMatterId: string | null;
}

/** The view as the rules and Redux hold it. Recording a day touches one year, however many exist. */
export interface JournalState extends Omit<JournalView, 'entries'> {
	readonly entriesByYear: Readonly<Record<string, readonly DailyEntry[]>>;
}

export interface WholeJournal extends JournalView {
	/** In order of writing. */
	readonly events: readonly ChangeEvent[];
}

/** One reading of the device's clock. */
export interface Moment {
	readonly at: Instant;
	readonly localDate: LocalDate;
}
