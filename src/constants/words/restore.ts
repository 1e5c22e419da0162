import { msg, plural, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';
import { oneStop } from '@/utils/text';

export const RESTORE_WORDS = localised({
	action: msg`Restore from backup`,
	actionLine: msg`Adds to what is here.`,
	introduction: msg`You see what a backup will change before anything is done.`,
	choose: msg`Choose a file`,
	chooseAnother: msg`Choose another file`,
	checking: { working: msg`Checking the file`, failed: msg`Couldn't read that file.` },
	restoring: {
		working: msg`Restoring your journal`,
		failed: msg`Couldn't restore the backup, so your journal is as it was. This device may be short of room.`,
	},
	refused: msg`Nothing was restored`,
	needsKey: msg`This backup is encrypted. Enter the recovery key that it was made with.`,
	madeOn: (when: string): string => oneStop(t`This backup was made on ${when}.`),
	verb: msg({ message: 'Restore', context: 'from a backup' }),
	done: msg`Your backup is restored`,
	doneLine: msg`Its words are in your journal now.`,
	doneWithDamage: msg`Some of your journal still can't be read. Another backup may hold it.`,
});

export const PREVIEW_WORDS = localised({
	nothingNew: msg`Everything in it is already here.`,
	added: msg({ message: 'It will add', comment: 'Said of the restore, above a list.' }),
	updated: msg({ message: 'It will update', comment: 'Said of the restore, above a list.' }),
	rows: {
		matters: (count: number): string => plural(count, { one: '# matter', other: '# matters' }),
		drafts: (count: number): string => plural(count, { one: '# draft', other: '# drafts' }),
		entries: (count: number): string =>
			plural(count, { one: '# daily entry', other: '# daily entries' }),
		events: (count: number): string =>
			plural(count, { one: '# line of History', other: '# lines of History' }),
	},
	focus: msg`Which matter is in Focus`,
	promoted: (count: number): string =>
		plural(count, {
			one: '# draft that became a matter',
			other: '# drafts that became matters',
		}),
	promotedLine: (count: number): string =>
		count === 1
			? t({
					message: 'It leaves Drafts. Its words are in the matter or its History.',
					comment: 'Said of a draft.',
				})
			: t`They leave Drafts. Their words are in those matters or their History.`,
	undone: (count: number): string =>
		plural(count, { one: '# day that was undone', other: '# days that were undone' }),
	undoneLine: (count: number): string =>
		count === 1
			? t({
					message: 'It leaves the daily log, and stays in History.',
					comment: 'Said of a day.',
				})
			: t`They leave the daily log, and stay in History.`,
	twoWordings: msg`Kept in two wordings`,
	twoWordingsLine: (count: number): string =>
		count === 1
			? t`This draft is worded differently in the backup. Both wordings will be in Drafts.`
			: plural(count, {
					one: 'This # draft is worded differently in the backup. Both wordings will be in Drafts.',
					other: 'These # drafts are worded differently in the backup. Both wordings of each will be in Drafts.',
				}),
	showMore: (count: number): string =>
		plural(count, { one: 'Show # more', other: 'Show # more' }),
	removesNothing: msg`Nothing on this device is removed.`,
	losesNoWords: msg`No wording is lost, from either side.`,
	damage: {
		mended: {
			title: msg`It mends what can't be read`,
			line: msg`What you have written since stays too.`,
		},
		replaced: {
			title: msg`It replaces what can't be read`,
			line: msg`The corrupt database is removed, with anything written since this backup. This can't be undone.`,
		},
		remains: {
			title: msg`Some damage will remain`,
			line: msg`This backup may not hold all that can't be read, so that part is kept as it is.`,
		},
	},
});
