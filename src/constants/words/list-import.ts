import { msg, plural, t } from '@lingui/core/macro';

import { digits } from '@/utils/digits';
import { localised } from '@/utils/localised';

export const LIST_WORDS = localised({
	action: msg`Bring in a list`,
	actionLine: msg`From a text file or another app.`,
	introduction: msg`Choose a text, Markdown or CSV file, or an export from Todoist, TickTick, Google Keep, Google Tasks or Simplenote.`,
	reading: { working: msg`Reading the list`, failed: msg`Couldn't read that file.` },
	readingLine: msg`You see what it holds before anything is added.`,
	refused: msg`Nothing was brought in`,
	found: (count: number): string =>
		plural(count, { one: 'This file holds # item.', other: 'This file holds # items.' }),
	none: msg`Nothing to bring in`,
	noneLine: msg`This file holds no items that could be drafts.`,
	leftOut: {
		unreadable: (count: number): string =>
			plural(count, {
				one: "# file in the zip couldn't be read.",
				other: "# files in the zip couldn't be read.",
			}),
		trashed: (count: number): string =>
			plural(count, {
				one: '# trashed item was left out.',
				other: '# trashed items were left out.',
			}),
		empty: (count: number): string =>
			plural(count, {
				one: '# empty item was left out.',
				other: '# empty items were left out.',
			}),
		attachments: (count: number): string =>
			plural(count, {
				one: '# attachment was left out.',
				other: '# attachments were left out.',
			}),
	},
	reasons: {
		done: msg`Marked as done`,
		cancelled: msg`Marked as cancelled`,
		archived: msg`Marked as archived`,
		draft: msg`Already in Drafts`,
		matter: msg`Already a matter`,
	},
	ticked: (count: number): string =>
		count === 0
			? t`Nothing is ticked.`
			: plural(count, { one: '# item is ticked.', other: '# items are ticked.' }),
	add: msg`Add to Drafts`,
	adding: {
		working: msg`Adding your drafts`,
		failed: msg`Nothing was added. This device may be short of room, so try fewer items.`,
	},
	added: (count: number): string =>
		plural(count, { one: '# draft added', other: '# drafts added' }),
});

export const COLUMN_WORDS = localised({
	title: msg`Which columns?`,
	line: msg`Each row of this table can be a draft. Columns that you don't choose are left out.`,
	titles: msg`Column for titles`,
	notes: msg`Column for notes`,
	noNotes: msg`No notes`,
	unnamed: (position: number): string => t`Column ${{ position: digits(position) }}`,
	firstRow: msg`If the first item is only the name of its column, untick it.`,
	change: msg`Change columns`,
});
