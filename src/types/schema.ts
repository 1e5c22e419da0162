import * as v from 'valibot';

import { isRealDate } from '@/utils/local-date';

/** Of stored journals and backups alike. */
export const FORMAT_VERSION = 2;

const id = v.pipe(v.string(), v.uuid());

/** As `Date` writes it, which past the year 9999 is with a sign, or else with an offset. */
export const instant = v.union([
	v.custom<string>((text) => typeof text === 'string' && new Date(text).toJSON() === text),
	v.pipe(
		v.string(),
		v.isoTimestamp(),
		v.check((text) => isRealDate(text.slice(0, 10))),
		v.toDate(),
		v.transform((date) => date.toISOString()),
	),
]);

const localDate = v.pipe(v.string(), v.isoDate(), v.check(isRealDate));

const answerFields = { localDate, outcome: v.picklist(['stepped', 'skipped']), note: v.string() };

const draft = v.object({
	id,
	title: v.string(),
	note: v.string(),
	firstStep: v.string(),
	createdAt: instant,
	updatedAt: instant,
});

const matter = v.object({
	id,
	title: v.string(),
	note: v.string(),
	firstStep: v.nullable(v.string()),
	status: v.picklist(['active', 'completed', 'ended', 'archived']),
	statusBeforeArchive: v.nullable(v.picklist(['active', 'completed', 'ended'])),
	createdAt: instant,
	updatedAt: instant,
	closedAt: v.nullable(instant),
	sourceDraftId: v.nullable(id),
	// These are left out until they apply, so that format 1's pages stand as they are.
	hasFinishedStep: v.exactOptional(v.literal(true)),
	closingWords: v.exactOptional(v.string()),
});

const entry = v.object({
	id,
	matterId: id,
	...answerFields,
	recordedAt: instant,
	updatedAt: instant,
});

const event = v.object({
	id,
	matterId: id,
	at: instant,
	kind: v.picklist([
		'created',
		'field_edited',
		'completed',
		'ended',
		'reopened',
		'archived',
		'restored',
		'focused',
		'unfocused',
		'entry_recorded',
		'entry_changed',
		'entry_removed',
		'step_finished',
		'closing_words_changed',
	]),
	field: v.nullable(v.picklist(['title', 'note', 'firstStep'])),
	before: v.nullable(v.string()),
	after: v.nullable(v.string()),
});

function listOf<Row>(
	row: v.GenericSchema<unknown, Row>,
): v.GenericSchema<unknown, readonly Readonly<Row>[]> {
	return v.array(row);
}

/**
 * The shape of the rows. Limits on lengths and dates are left to the rules: a later Unicode version
 * may count a stored text differently, and that must not keep a journal from opening.
 */
export const rowsSchema = v.object({
	drafts: listOf(draft),
	matters: listOf(matter),
	entries: listOf(entry),
	events: listOf(event),
});

export const journalSchema = v.object({
	...rowsSchema.entries,
	focusMatterId: v.nullable(id),
});

/** What `before` and `after` hold in an `entry_*` event. */
export const answerTextSchema = v.pipe(v.string(), v.parseJson(), v.object(answerFields));
