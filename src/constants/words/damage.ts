import { msg, plural, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';
import { oneStop } from '@/utils/text';

export const DAMAGE_WORDS = localised({
	notice: msg`Part of your journal can't be read`,
	noticeLine: msg`The rest works as usual.`,
	title: msg`What can't be read`,
	line: msg`Some of what is stored on this device is damaged. It is kept as it is for as long as you like, and the rest works as usual.`,
	affected: msg`What is affected`,
	parts: {
		rows: msg`Some drafts, matters or daily entries`,
		history: msg`Some History`,
		unknown: msg`Some of what you wrote`,
	},
	unsaved: msg`Some unsaved text`,
	period: (from: string, to: string): string =>
		from === to
			? oneStop(t`Written on ${from}.`)
			: oneStop(t`Written between ${from} and ${to}.`),
	historyOf: msg({
		message: 'It belongs to:',
		comment: 'Said of damaged History. The titles of matters follow.',
	}),
	moreMatters: (count: number): string =>
		plural(count, { one: 'And # other matter', other: 'And # other matters' }),
	waiting: (count: number): string =>
		plural(count, {
			one: 'The daily log and History of # matter',
			other: 'The daily log and History of # matters',
		}),
	waitingLine: msg`They are kept, and show again once a restore brings their matter back.`,
	waysOut: msg`What you can do`,
	restoreLine: msg`Brings back what the backup holds, and keeps what you wrote since.`,
	giveUp: msg({
		message: 'Give it up',
		comment: 'To stop keeping the damaged data, which deletes it.',
	}),
	giveUpLine: msg`Removes the damaged part, and this notice.`,
	askGiveUp: {
		title: msg`Give up what can't be read?`,
		body: msg`The damaged part is removed from this device, and so are the daily log and History of any matter that was in it. The rest of your journal stays. This can't be undone.`,
		verb: msg`Give it up`,
	},
	givingUp: { notDone: msg`Nothing was given up.` },
	none: msg`Nothing is damaged`,
	noneLine: msg`Everything that is stored can be read.`,
	alsoGivesUp: msg`A damaged part of your journal may mention it, so that part is given up too, with whatever else it held. You can save what is stored first.`,
	gap: msg`Some History can't be read`,
});
