import { COMMON_WORDS } from '@/constants/words/common';

export const MATTER_WORDS = {
	title: 'Matters',
	search: 'Search matters',
	filter: 'Status',
	segments: { active: 'Active', done: 'Done', archived: 'Archived' },
	none: {
		active: 'No active matters.',
		done: 'Nothing rests here yet.',
		archived: 'No archived matters.',
	},
	noneLine: {
		active: 'Save a draft as a matter, and it appears here.',
		done: 'What you complete or let go of comes here.',
		archived: 'What you put away is kept here.',
	},
	statuses: { active: 'Active', completed: 'Completed', ended: 'Ended', archived: 'Archived' },
	inFocus: 'In focus',
	created: (day: string): string => `Created ${day}`,
	lastChanged: (day: string): string => `Last changed ${day}`,
	edit: 'Edit',
	editorTitle: 'Edit matter',
	editorLine: 'Earlier wording stays in History.',
	resumedLine: "You began these changes earlier. They aren't saved yet.",
	save: 'Save',
	askDiscard: {
		title: 'Discard your changes?',
		body: 'The matter stays as it was.',
		verb: COMMON_WORDS.discard,
	},
} as const;
