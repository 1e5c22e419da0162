import { i18n } from '@lingui/core';
import { msg, selectOrdinal, t } from '@lingui/core/macro';

import type { FilePart, RowField } from '@/types/backup-place';
import { localised } from '@/utils/localised';

export const ROW_FIELDS: Readonly<Record<RowField, string>> = localised({
	id: msg({ message: 'id', context: 'field of a record' }),
	title: msg({ message: 'title', context: 'field of a record' }),
	note: msg({ message: 'note', context: 'field of a record' }),
	firstStep: msg({ message: 'first step', context: 'field of a record' }),
	status: msg({ message: 'status', context: 'field of a record' }),
	statusBeforeArchive: msg({ message: 'status before archiving', context: 'field of a record' }),
	createdAt: msg({ message: 'date of creation', context: 'field of a record' }),
	updatedAt: msg({ message: 'date of last change', context: 'field of a record' }),
	closedAt: msg({ message: 'date of closing', context: 'field of a record' }),
	sourceDraftId: msg({ message: 'link to its draft', context: 'field of a record' }),
	hasFinishedStep: msg({ message: 'mark of a finished step', context: 'field of a record' }),
	closingWords: msg({ message: 'closing words', context: 'field of a record' }),
	matterId: msg({ message: 'link to its matter', context: 'field of a record' }),
	localDate: msg({ message: 'day', context: 'field of a record' }),
	outcome: msg({ message: 'answer', context: 'field of a record' }),
	recordedAt: msg({ message: 'time of recording', context: 'field of a record' }),
	at: msg({ message: 'time', context: 'field of a record' }),
	kind: msg({ message: 'kind', context: 'field of a record' }),
	field: msg({ message: 'name for what was edited', context: 'field of a record' }),
	before: msg({ message: 'earlier wording', context: 'field of a record' }),
	after: msg({ message: 'later wording', context: 'field of a record' }),
});

export const FILE_PARTS: Readonly<Record<FilePart, string>> = localised({
	version: msg`The trouble is in its version number.`,
	exportedAt: msg`The trouble is in the date that it was made.`,
	journal: msg`The trouble is in the part that holds the journal.`,
	waiting: msg`The trouble is in the entries and History that wait for their matter.`,
	drafts: msg`The trouble is in its list of drafts.`,
	matters: msg`The trouble is in its list of matters.`,
	entries: msg`The trouble is in its list of daily entries.`,
	events: msg`The trouble is in its History.`,
	focusMatterId: msg`The trouble is in the part that names the matter in Focus.`,
	keyId: msg`The trouble is in the part that names its recovery key.`,
	data: msg`The trouble is in its encrypted part.`,
});

/** Where in a file a fault is. */
export const PLACE_WORDS = localised({
	line: (line: number): string => t`The trouble is on line ${{ line: i18n.number(line) }}.`,
	ordinal: (position: number): string =>
		t({
			message: selectOrdinal(position, {
				1: 'first',
				2: 'second',
				3: 'third',
				4: 'fourth',
				5: 'fifth',
				6: 'sixth',
				7: 'seventh',
				8: 'eighth',
				9: 'ninth',
				10: 'tenth',
				one: '#st',
				two: '#nd',
				few: '#rd',
				other: '#th',
			}),
			comment:
				'Fills {nth} below. Where an ordinal would have to agree, write {position, number} here and "draft no. {nth}" there.',
		}),
	journal: {
		drafts: (nth: string, field?: string): string =>
			field
				? t`The trouble is in the ${nth} draft's ${field}.`
				: t`The trouble is in the ${nth} draft.`,
		matters: (nth: string, field?: string): string =>
			field
				? t`The trouble is in the ${nth} matter's ${field}.`
				: t`The trouble is in the ${nth} matter.`,
		entries: (nth: string, field?: string): string =>
			field
				? t`The trouble is in the ${nth} daily entry's ${field}.`
				: t`The trouble is in the ${nth} daily entry.`,
		events: (nth: string, field?: string): string =>
			field
				? t`The trouble is in the ${nth} History line's ${field}.`
				: t`The trouble is in the ${nth} History line.`,
	},
	waiting: {
		entries: (nth: string, field?: string): string =>
			field
				? t`The trouble is in the ${nth} waiting daily entry's ${field}.`
				: t`The trouble is in the ${nth} waiting daily entry.`,
		events: (nth: string, field?: string): string =>
			field
				? t`The trouble is in the ${nth} waiting History line's ${field}.`
				: t`The trouble is in the ${nth} waiting History line.`,
	},
});

/** Which record in the app keeps a backup from being made, and what can be done about it. */
export const RECORD_WORDS = localised({
	untitled: msg`Untitled`,
	drafts: (title: string): string =>
		t`The trouble is in the draft ''${title}''. Copying its words to a new draft and deleting this one clears the way.`,
	matters: (title: string): string =>
		t`The trouble is in the matter ''${title}''. A readable copy can keep its words, and deleting that matter clears the way.`,
	entries: (title: string, day: string): string =>
		t`The trouble is in the entry for ${day} of the matter ''${title}''. A readable copy can keep its words, and deleting that matter clears the way.`,
	events: (title: string): string =>
		t`The trouble is in the History of the matter ''${title}''. A readable copy can keep its words, and deleting that matter clears the way.`,
	waiting: (): string =>
		t`The trouble is in the entries or History of a matter that can't be read. Giving up what is damaged clears the way.`,
});
