import { msg, t } from '@lingui/core/macro';

import { localised, verbatim } from '@/utils/localised';

/** Null where the line's own date says it already. */
type Day = string | null;

export const HISTORY_WORDS = localised({
	title: msg({ message: 'History', comment: 'The list of changes to one matter.' }),
	all: msg`See all History`,
	loading: msg`Opening History`,
	plain: {
		created: msg({ message: 'Created', context: 'line of History' }),
		completed: msg`Marked as completed`,
		ended: msg`Ended and let go`,
		reopened: msg({ message: 'Reopened', context: 'line of History' }),
		archived: msg({ message: 'Archived', context: 'line of History' }),
		restored: msg`Restored from the archive`,
		focused: msg`Chosen for Focus`,
		unfocused: msg`Removed from Focus`,
	},
	recorded: {
		stepped: (day: Day, note: string): string => {
			if (day)
				return note
					? t`Took a step on ${day}, with the note ''${note}''`
					: t`Took a step on ${day}`;
			return note ? t`Took a step, with the note ''${note}''` : t`Took a step`;
		},
		skipped: (day: Day, note: string): string => {
			if (day)
				return note
					? t`Skipped on ${day}, with the note ''${note}''`
					: t`Skipped on ${day}`;
			return note ? t`Skipped, with the note ''${note}''` : t`Skipped`;
		},
	},
	undone: {
		stepped: (day: Day, note: string): string => {
			if (day)
				return note
					? t`Undid the step recorded for ${day}, with the note ''${note}''`
					: t`Undid the step recorded for ${day}`;
			return note
				? t`Undid the day's step, with the note ''${note}''`
				: t`Undid the day's step`;
		},
		skipped: (day: Day, note: string): string => {
			if (day)
				return note
					? t`Undid the skip recorded for ${day}, with the note ''${note}''`
					: t`Undid the skip recorded for ${day}`;
			return note
				? t`Undid the day's skip, with the note ''${note}''`
				: t`Undid the day's skip`;
		},
	},
	answerChanged: {
		stepped: (day: Day): string =>
			day
				? t`Answer for ${day} changed from skipped to stepped`
				: t`Answer changed from skipped to stepped`,
		skipped: (day: Day): string =>
			day
				? t`Answer for ${day} changed from stepped to skipped`
				: t`Answer changed from stepped to skipped`,
	},
	stepFinished: (step: string): string => t`Finished the step ''${step}''`,
	stepFollowed: (step: string, next: string): string =>
		t`Finished the step ''${step}''. Next: ''${next}''`,
	both: (first: string, second: string): string =>
		t({
			message: `${{ first: verbatim(first) }}. ${{ second: verbatim(second) }}`,
			comment: 'Two whole lines of History, neither with a full stop of its own.',
		}),
	spoken: {
		added: (words: string): string => t`Added: ${words}`,
		removed: (words: string): string => t`Removed: ${words}`,
	},
	spacing: {
		breakAdded: (word: string): string => t`Line break added after ''${word}''`,
		breakRemoved: (word: string): string => t`Line break removed after ''${word}''`,
		spaceAdded: (word: string): string => t`Space added after ''${word}''`,
		spaceRemoved: (word: string): string => t`Space removed after ''${word}''`,
		spaceReplaced: (word: string): string => t`Spacing changed after ''${word}''`,
	},
	spacingOnly: msg`Only the spacing at the start is different.`,
	expand: msg`Show before and after`,
	collapse: msg`Hide before and after`,
	before: msg`Before`,
	after: msg`After`,
	noNote: msg`No note`,
});
