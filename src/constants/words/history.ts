export const HISTORY_WORDS = {
	title: 'History',
	all: 'See all History',
	loading: 'Opening History',
	plain: {
		created: 'Created',
		completed: 'Marked as completed',
		ended: 'Ended and let go',
		reopened: 'Reopened',
		archived: 'Archived',
		restored: 'Restored from the archive',
		focused: 'Chosen for Focus',
		unfocused: 'Removed from Focus',
	},
	added: (name: string, after: string): string => `${name} added: '${after}'`,
	removed: (name: string, before: string): string => `${name} removed. It read '${before}'`,
	changed: (name: string, before: string, after: string): string =>
		`${name} changed from '${before}' to '${after}'`,
	recorded: {
		stepped: (day: string): string => `Took a step on ${day}`,
		skipped: (day: string): string => `Skipped on ${day}`,
	},
	undone: {
		stepped: (day: string): string => `Undid the step recorded for ${day}`,
		skipped: (day: string): string => `Undid the skip recorded for ${day}`,
	},
	answerChanged: {
		stepped: (day: string): string => `Answer for ${day} changed from skipped to stepped`,
		skipped: (day: string): string => `Answer for ${day} changed from stepped to skipped`,
	},
	withNote: (sentence: string, note: string): string => `${sentence}, with the note '${note}'`,
	noteFor: (day: string): string => `Note for ${day}`,
	noteEdited: 'Note changed',
	spoken: {
		added: (words: string): string => `Added: ${words}`,
		removed: (words: string): string => `Removed: ${words}`,
	},
	spacingOnly: 'Only the spacing is different.',
	expand: 'Show before and after',
	collapse: 'Hide before and after',
	before: 'Before',
	after: 'After',
	noNote: 'No note',
} as const;
