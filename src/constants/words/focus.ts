import { msg, plural, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';
import { oneStop } from '@/utils/text';

export const FOCUS_WORDS = localised({
	title: msg({
		message: 'Focus',
		comment:
			'A noun: the tab with the one matter that the person attends to, and its large title.',
	}),
	nothingYet: msg`Nothing set down yet`,
	allFinished: msg`Choose one matter to focus on once you have set one down`,
	hasDrafts: msg`Save a draft as a matter to focus on it.`,
	seeDrafts: (count: number): string =>
		count === 1
			? t`See your draft`
			: plural(count, { one: 'See your # draft', other: 'See your # drafts' }),
	choosePrompt: msg`Choose one matter to focus on`,
	chooseLine: msg`Only one. The others can wait.`,
	choose: msg`Choose a matter`,
	chooseAnother: msg`Choose a different matter`,
	answers: {
		stepped: msg({
			message: 'I took a step',
			comment: 'One of two equal buttons. It must fit a writer of any gender.',
		}),
		skipped: msg({
			message: 'I skipped today',
			comment: 'The other button: an honest answer, and never a failure.',
		}),
	},
	results: { stepped: msg`You took a step today`, skipped: msg`You let it rest today` },
	answering: { notDone: msg`Today's answer wasn't recorded.` },
	otherDay: (day: string): string =>
		oneStop(t`A new day has begun, so this is recorded for ${day}.`),
	change: msg`Change today's answer`,
	keep: msg`Keep my answer`,
	undo: msg`Undo`,
	undoing: { done: msg`Today's answer is removed`, notDone: msg`Today's answer wasn't removed.` },
	note: msg`Note for today`,
	notePrompt: msg`A line about today, if you like`,
	noteWaits: msg`This is saved with your answer.`,
	saveNote: msg`Save note`,
	noteSaved: msg`Note saved`,
	askDiscardNote: {
		title: msg`Discard this note?`,
		body: msg`Anything that was saved earlier stays. This can't be undone.`,
		verb: msg`Discard`,
	},
	earlierNote: {
		title: msg`An earlier note`,
		keeping: { done: msg`Draft kept` },
		discarding: { notDone: msg`The note wasn't discarded.` },
	},
	recentDays: msg`Last 14 days`,
	noDays: msg`The days that you record on Focus are kept here.`,
	lastNote: (day: string): string => t`Your last note, on ${day}`,
	lookBack: msg({
		message: 'Look back',
		comment: 'The page with a calendar of all that was written.',
	}),
});
