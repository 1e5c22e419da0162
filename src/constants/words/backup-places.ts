import type { FilePart, RowField, RowList, RowPlace } from '@/types/backup-place';

const FIRST_ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(
	' ',
);

/** "first" or "22nd". Hermes has no `Intl.PluralRules` to choose the ending. */
function ordinal(position: number): string {
	const isTeen = Math.floor(position / 10) % 10 === 1;
	const ending = (isTeen ? undefined : ['th', 'st', 'nd', 'rd'][position % 10]) ?? 'th';
	return FIRST_ORDINALS[position - 1] ?? `${position.toLocaleString('en')}${ending}`;
}

const ROWS: Readonly<Record<RowList, string>> = {
	drafts: 'draft',
	matters: 'matter',
	entries: 'daily entry',
	events: 'History line',
};

const FIELDS: Readonly<Record<RowField, string>> = {
	id: 'id',
	title: 'title',
	note: 'note',
	firstStep: 'first step',
	status: 'status',
	statusBeforeArchive: 'status before archiving',
	createdAt: 'date of creation',
	updatedAt: 'date of last change',
	closedAt: 'date of closing',
	sourceDraftId: 'link to its draft',
	hasFinishedStep: 'mark of a finished step',
	closingWords: 'closing words',
	matterId: 'link to its matter',
	localDate: 'day',
	outcome: 'answer',
	recordedAt: 'time of recording',
	at: 'time',
	kind: 'kind',
	field: 'name for what was edited',
	before: 'earlier wording',
	after: 'later wording',
};

const PARTS: Readonly<Record<FilePart, string>> = {
	version: 'The trouble is in its version number.',
	exportedAt: 'The trouble is in the date that it was made.',
	journal: 'The trouble is in the part that holds the journal.',
	waiting: 'The trouble is in the entries and History that wait for their matter.',
	drafts: 'The trouble is in its list of drafts.',
	matters: 'The trouble is in its list of matters.',
	entries: 'The trouble is in its list of daily entries.',
	events: 'The trouble is in its History.',
	focusMatterId: 'The trouble is in the part that names the matter in Focus.',
	keyId: 'The trouble is in the part that names its recovery key.',
	data: 'The trouble is in its encrypted part.',
};

/** Where in a file a fault is. */
export const PLACE_WORDS = {
	parts: PARTS,
	line: (line: number): string => `The trouble is on line ${line.toLocaleString('en')}.`,
	row: ({ section, list, index, field }: RowPlace): string => {
		const row = `${ordinal(index + 1)} ${section === 'waiting' ? 'waiting ' : ''}${ROWS[list]}`;
		return field
			? `The trouble is in the ${row}'s ${FIELDS[field]}.`
			: `The trouble is in the ${row}.`;
	},
} as const;

const WAY_OUT = 'A readable copy can keep its words, and deleting that matter clears the way.';

/** Which record in the app keeps a backup from being made, and what can be done about it. */
export const RECORD_WORDS = {
	untitled: 'Untitled',
	drafts: (title: string): string =>
		`The trouble is in the draft '${title}'. Copying its words to a new draft and deleting this one clears the way.`,
	matters: (title: string): string => `The trouble is in the matter '${title}'. ${WAY_OUT}`,
	entries: (title: string, day: string): string =>
		`The trouble is in the entry for ${day} of the matter '${title}'. ${WAY_OUT}`,
	events: (title: string): string =>
		`The trouble is in the History of the matter '${title}'. ${WAY_OUT}`,
	waiting: (): string =>
		"The trouble is in the entries or History of a matter that can't be read. Giving up what is damaged clears the way.",
} as const;
