import { LOG_WORDS } from '@/constants/words/log';
import { FIELD_NAMES } from '@/constants/words/writing';

export const LOOK_BACK_WORDS = {
	title: 'Look back',
	search: 'Search your journal',
	lines: {
		...LOG_WORDS.outcomes,
		began: 'Set down',
		finished: 'Finished a step',
		completed: 'Completed',
		ended: 'Ended and let go',
		note: FIELD_NAMES.note,
		closingWords: 'How it turned out',
	},
	setDownOn: (day: string): string => `Set down ${day}`,
	moreMatches: 'Show earlier matches',
	loading: 'Looking through your steps',
	stepsUnread: "Your finished steps couldn't be read just now. Everything else is here.",
	nothingYet: 'Nothing to look back on yet',
	nothingYetLine: 'Your matters, notes and steps will gather here, day by day.',
	quietMonth: 'A quiet month',
	quietMonthLine: 'Choose another month to see what you wrote then.',
} as const;
