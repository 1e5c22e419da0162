/** Null where the line's own date says it already. */
type Day = string | null;

export const HISTORY_WORDS = {
	title: 'History',
	all: 'See all History',
	loading: 'Opening History',
	/** An edit doesn't record whether its step was the first or a later one. */
	fields: { title: 'Title', note: 'Note', firstStep: 'Step' },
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
		stepped: (day: Day): string => (day ? `Took a step on ${day}` : 'Took a step'),
		skipped: (day: Day): string => (day ? `Skipped on ${day}` : 'Skipped'),
	},
	undone: {
		stepped: (day: Day): string =>
			day ? `Undid the step recorded for ${day}` : "Undid the day's step",
		skipped: (day: Day): string =>
			day ? `Undid the skip recorded for ${day}` : "Undid the day's skip",
	},
	answerChanged: {
		stepped: (day: Day): string =>
			day
				? `Answer for ${day} changed from skipped to stepped`
				: 'Answer changed from skipped to stepped',
		skipped: (day: Day): string =>
			day
				? `Answer for ${day} changed from stepped to skipped`
				: 'Answer changed from stepped to skipped',
	},
	stepFinished: (step: string): string => `Finished the step '${step}'`,
	stepFollowed: (step: string, next: string): string =>
		`Finished the step '${step}'. Next: '${next}'`,
	closingWords: 'Closing words',
	withNote: (sentence: string, note: string): string => `${sentence}, with the note '${note}'`,
	noteFor: (day: Day): string => (day ? `Note for ${day}` : 'Note for the day'),
	edited: (name: string): string => `${name} changed`,
	spoken: {
		added: (words: string): string => `Added: ${words}`,
		removed: (words: string): string => `Removed: ${words}`,
	},
	spacing: {
		breakAdded: (word: string): string => `Line break added after '${word}'`,
		breakRemoved: (word: string): string => `Line break removed after '${word}'`,
		spaceAdded: (word: string): string => `Space added after '${word}'`,
		spaceRemoved: (word: string): string => `Space removed after '${word}'`,
		spaceReplaced: (word: string): string => `Spacing changed after '${word}'`,
	},
	spacingOnly: 'Only the spacing at the start is different.',
	expand: 'Show before and after',
	collapse: 'Hide before and after',
	before: 'Before',
	after: 'After',
	noNote: 'No note',
} as const;
