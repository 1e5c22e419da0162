import { counted } from '@/constants/words/common';

export const DAMAGE_WORDS = {
	notice: "Part of your journal can't be read",
	noticeLine: 'The rest works as usual.',
	title: "What can't be read",
	line: 'Some of what is stored on this device is damaged. It is kept as it is for as long as you like, and the rest works as usual.',
	affected: 'What is affected',
	parts: {
		rows: 'Some drafts, matters or daily entries',
		history: 'Some History',
		unknown: 'Some of what you wrote',
	},
	unsaved: 'Some unsaved text',
	period: (from: string, to: string): string =>
		from === to ? `Written on ${from}.` : `Written between ${from} and ${to}.`,
	historyOf: 'It belongs to:',
	moreMatters: (count: number): string => `And ${counted(count, 'other matter')}`,
	waiting: (count: number): string => `The daily log and History of ${counted(count, 'matter')}`,
	waitingLine: 'They are kept, and show again once a restore brings their matter back.',
	waysOut: 'What you can do',
	restoreLine: 'Brings back what the backup holds, and keeps what you wrote since.',
	giveUp: 'Give it up',
	giveUpLine: 'Removes the damaged part, and this notice.',
	askGiveUp: {
		title: "Give up what can't be read?",
		body: "The damaged part is removed from this device, and so are the daily log and History of any matter that was in it. The rest of your journal stays. This can't be undone.",
		verb: 'Give it up',
	},
	givingUp: { notDone: 'Nothing was given up.' },
	none: 'Nothing is damaged',
	noneLine: 'Everything that is stored can be read.',
	alsoGivesUp:
		'A damaged part of your journal may mention it, so that part is given up too, with whatever else it held. You can save what is stored first.',
	gap: "Some History can't be read",
} as const;
