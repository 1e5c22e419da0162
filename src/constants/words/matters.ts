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

const SAME_FOCUS = "Your focus wasn't changed.";

export const ACTION_WORDS = {
	title: 'Actions',
	focus: { name: 'Set as Focus', done: 'This is now your focus', notDone: SAME_FOCUS },
	unfocus: {
		name: 'Remove from Focus',
		done: 'This is no longer your focus',
		notDone: SAME_FOCUS,
	},
	complete: {
		name: 'Complete',
		line: "It's resolved",
		done: 'Moved to Done',
		notDone: "The matter wasn't completed.",
	},
	end: {
		name: 'End',
		line: "I'm letting it go",
		done: 'Moved to Done',
		notDone: "The matter wasn't ended.",
	},
	reopen: { name: 'Reopen', done: 'Moved to Active', notDone: "The matter wasn't reopened." },
	archive: {
		name: 'Archive',
		done: 'Moved to the archive',
		notDone: "The matter wasn't archived.",
	},
	restore: {
		name: 'Restore',
		done: 'Moved out of the archive',
		notDone: "The matter wasn't restored.",
	},
	delete: {
		name: COMMON_WORDS.delete,
		done: 'Matter deleted',
		notDone: "The matter wasn't deleted.",
	},
	askDelete: {
		title: 'Delete this matter?',
		body: "Its daily log and History go with it. This can't be undone.",
		verb: COMMON_WORDS.delete,
	},
} as const;
