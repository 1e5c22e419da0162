import { COMMON_WORDS, counted } from '@/constants/words/common';
import { DRAFT_WORDS } from '@/constants/words/drafts';

export const FOCUS_WORDS = {
	title: 'Focus',
	nothingYet: 'Nothing set down yet',
	allFinished: 'Choose one matter to focus on once you have set one down',
	hasDrafts: 'Save a draft as a matter to focus on it.',
	seeDrafts: (count: number): string =>
		count === 1 ? 'See your draft' : `See your ${counted(count, 'draft')}`,
	choosePrompt: 'Choose one matter to focus on',
	chooseLine: 'Only one. The others can wait.',
	choose: 'Choose a matter',
	chooseAnother: 'Choose a different matter',
	answers: { stepped: 'I took a step', skipped: 'I skipped today' },
	results: { stepped: 'You took a step today', skipped: 'You let it rest today' },
	answering: { notDone: "Today's answer wasn't recorded." },
	otherDay: (day: string): string => `A new day has begun, so this is recorded for ${day}.`,
	change: "Change today's answer",
	keep: 'Keep my answer',
	undo: 'Undo',
	undoing: { done: "Today's answer is removed", notDone: "Today's answer wasn't removed." },
	note: 'Note for today',
	notePrompt: 'A line about today, if you like',
	noteWaits: 'This is saved with your answer.',
	saveNote: 'Save note',
	noteSaved: 'Note saved',
	askDiscardNote: {
		title: 'Discard this note?',
		body: "Anything that was saved earlier stays. This can't be undone.",
		verb: COMMON_WORDS.discard,
	},
	earlierNote: {
		title: 'An earlier note',
		keeping: { done: DRAFT_WORDS.kept },
		discarding: { notDone: "The note wasn't discarded." },
	},
	recentDays: 'Last 14 days',
	noDays: 'The days that you record on Focus are kept here.',
	lastNote: (day: string): string => `Your last note, on ${day}`,
	lookBack: 'Look back',
} as const;
