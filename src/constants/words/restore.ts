import { counted } from '@/constants/words/common';

export const RESTORE_WORDS = {
	action: 'Restore from backup',
	actionLine: 'Adds to what is here.',
	introduction: 'You see what a backup will change before anything is done.',
	choose: 'Choose a file',
	chooseAnother: 'Choose another file',
	checking: { working: 'Checking the file', failed: "Couldn't read that file." },
	restoring: {
		working: 'Restoring your journal',
		failed: "Couldn't restore the backup, so your journal is as it was. This device may be short of room.",
	},
	refused: 'Nothing was restored',
	needsKey: 'This backup is encrypted. Enter the recovery key that it was made with.',
	madeOn: (when: string): string => `This backup was made on ${when}.`,
	verb: 'Restore',
	done: 'Your backup is restored',
	doneLine: 'Its words are in your journal now.',
	doneWithDamage: "Some of your journal still can't be read. Another backup may hold it.",
} as const;

export const PREVIEW_WORDS = {
	nothingNew: 'Everything in it is already here.',
	added: 'It will add',
	updated: 'It will update',
	rows: {
		matters: (count: number): string => counted(count, 'matter'),
		drafts: (count: number): string => counted(count, 'draft'),
		entries: (count: number): string => counted(count, 'daily entry', 'daily entries'),
		events: (count: number): string => counted(count, 'line of History', 'lines of History'),
	},
	focus: 'Which matter is in Focus',
	promoted: (count: number): string =>
		counted(count, 'draft that became a matter', 'drafts that became matters'),
	promotedLine: (count: number): string =>
		count === 1
			? 'It leaves Drafts. Its words are in the matter or its History.'
			: 'They leave Drafts. Their words are in those matters or their History.',
	undone: (count: number): string =>
		counted(count, 'day that was undone', 'days that were undone'),
	undoneLine: (count: number): string =>
		count === 1
			? 'It leaves the daily log, and stays in History.'
			: 'They leave the daily log, and stay in History.',
	twoWordings: 'Kept in two wordings',
	twoWordingsLine: (count: number): string =>
		count === 1
			? 'This draft is worded differently in the backup. Both wordings will be in Drafts.'
			: `These ${counted(count, 'draft')} are worded differently in the backup. Both wordings of each will be in Drafts.`,
	showMore: (count: number): string => `Show ${count} more`,
	removesNothing: 'Nothing on this device is removed.',
	losesNoWords: 'No wording is lost, from either side.',
	damage: {
		mended: {
			title: "It mends what can't be read",
			line: 'What you have written since stays too.',
		},
		replaced: {
			title: "It replaces what can't be read",
			line: "The corrupt database is removed, with anything written since this backup. This can't be undone.",
		},
		remains: {
			title: 'Some damage will remain',
			line: "This backup may not hold all that can't be read, so that part is kept as it is.",
		},
	},
} as const;
