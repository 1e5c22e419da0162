import { COMMON_WORDS } from '@/constants/words/common';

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
		notDone: "The matter wasn't completed.",
	},
	end: {
		name: 'End',
		line: "I'm letting it go",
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
		body: "Its steps, daily log and History go with it. This can't be undone.",
		verb: COMMON_WORDS.delete,
	},
} as const;
