import { counted } from '@/constants/words/common';

export const LIST_WORDS = {
	action: 'Bring in a list',
	actionLine: 'From a text file or another app.',
	introduction:
		'Choose a text, Markdown or CSV file, or an export from Todoist, TickTick, Google Keep, Google Tasks or Simplenote.',
	reading: { working: 'Reading the list', failed: "Couldn't read that file." },
	readingLine: 'You see what it holds before anything is added.',
	refused: 'Nothing was brought in',
	found: (count: number): string => `This file holds ${counted(count, 'item')}.`,
	none: 'Nothing to bring in',
	noneLine: 'This file holds no items that could be drafts.',
	leftOut: {
		unreadable: (count: number): string =>
			`${counted(count, 'file')} in the zip couldn't be read.`,
		trashed: (count: number): string =>
			`${counted(count, 'trashed item was', 'trashed items were')} left out.`,
		empty: (count: number): string =>
			`${counted(count, 'empty item was', 'empty items were')} left out.`,
		attachments: (count: number): string =>
			`${counted(count, 'attachment was', 'attachments were')} left out.`,
	},
	reasons: {
		done: 'Marked as done',
		cancelled: 'Marked as cancelled',
		archived: 'Marked as archived',
		draft: 'Already in Drafts',
		matter: 'Already a matter',
	},
	ticked: (count: number): string =>
		count === 0 ? 'Nothing is ticked.' : `${counted(count, 'item is', 'items are')} ticked.`,
	add: 'Add to Drafts',
	adding: {
		working: 'Adding your drafts',
		failed: 'Nothing was added. This device may be short of room, so try fewer items.',
	},
	added: (count: number): string => `${counted(count, 'draft')} added`,
} as const;

export const COLUMN_WORDS = {
	title: 'Which columns?',
	line: "Each row of this table can be a draft. Columns that you don't choose are left out.",
	titles: 'Column for titles',
	notes: 'Column for notes',
	noNotes: 'No notes',
	unnamed: (position: number): string => `Column ${position}`,
	firstRow: 'If the first item is only the name of its column, untick it.',
	change: 'Change columns',
} as const;
