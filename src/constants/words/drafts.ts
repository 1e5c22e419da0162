import { msg, plural, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const DRAFT_WORDS = localised({
	title: msg({ message: 'Drafts', comment: 'A tab, and its large title.' }),
	editorTitle: msg`Draft`,
	search: msg`Search drafts`,
	none: msg`No drafts.`,
	noneLine: msg`Half-formed is fine. It can wait here.`,
	empty: msg`Empty draft`,
	edited: (when: string): string => t`Edited ${when}`,
	keep: msg`Keep as draft`,
	kept: msg`Draft kept`,
	keepAndAdd: msg`Keep and add another`,
	keepMany: (count: number): string =>
		plural(count, { one: 'Keep as # draft', other: 'Keep as # drafts' }),
	keptMany: (count: number): string =>
		plural(count, { one: '# draft kept', other: '# drafts kept' }),
	notKeptAsMany: msg`The lines weren't made into separate drafts.`,
	autosaves: msg`Kept as you type`,
	promote: msg`Save as matter`,
	delete: msg`Delete draft`,
	deleting: { done: msg`Draft deleted`, notDone: msg`The draft wasn't deleted.` },
	askDelete: {
		title: msg`Delete this draft?`,
		body: msg`This can't be undone.`,
		verb: msg`Delete`,
	},
	askDiscardUnsaved: {
		title: msg`Discard what isn't saved?`,
		body: msg`Anything that was saved earlier stays in Drafts.`,
		verb: msg`Discard`,
	},
	askAboutExcess: {
		title: msg`This is more than one draft holds`,
		body: msg`You can keep all of it. If you discard the rest, the draft stays as it was last saved.`,
		offer: msg`Keep the rest as another draft`,
		verb: msg`Discard`,
	},
	splitting: { done: msg`All of it is in Drafts` },
});

export const SELECTION_WORDS = localised({
	start: msg`Select`,
	stop: msg`Stop selecting`,
	count: (count: number): string => plural(count, { one: '# selected', other: '# selected' }),
	promote: msg`Save as matters`,
	notPromoted: msg`Your drafts are as they were.`,
	delete: msg`Delete selected drafts`,
	askDelete: (count: number): string =>
		plural(count, { one: 'Delete # draft?', other: 'Delete # drafts?' }),
	deleted: (count: number): string =>
		plural(count, { one: '# draft deleted', other: '# drafts deleted' }),
	notDeleted: msg`Nothing was deleted.`,
	promoted: (count: number): string =>
		count === 0
			? t`Nothing became a matter yet`
			: plural(count, { one: '# draft is now a matter', other: '# drafts are now matters' }),
	stayed: {
		untitled: (count: number): string =>
			plural(count, {
				one: '# draft stayed here, because a matter needs a title.',
				other: '# drafts stayed here, because a matter needs a title.',
			}),
		'too-long': (count: number): string =>
			plural(count, {
				one: '# draft stayed here, with more text than a matter holds.',
				other: '# drafts stayed here, with more text than a matter holds.',
			}),
	},
	whyItStayed: {
		untitled: msg`It needs a title.`,
		'too-long': msg`It is more than a matter holds.`,
	},
	moreStayed: (count: number): string =>
		t({
			message: `${plural(count, { one: 'The list marks # more.', other: 'The list marks # more.' })}`,
			comment:
				'Three drafts that stayed are named above this. The others are marked in the list.',
		}),
	seeMatters: msg`See your matters`,
});
