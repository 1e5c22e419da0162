import { COMMON_WORDS, counted } from '@/constants/words/common';

export const DRAFT_WORDS = {
	title: 'Drafts',
	editorTitle: 'Draft',
	search: 'Search drafts',
	none: 'No drafts.',
	noneLine: 'Half-formed is fine. It can wait here.',
	empty: 'Empty draft',
	edited: (when: string): string => `Edited ${when}`,
	keep: 'Keep as draft',
	kept: 'Draft kept',
	keepAndAdd: 'Keep and add another',
	keepMany: (count: number): string => `Keep as ${counted(count, 'draft')}`,
	keptMany: (count: number): string => `${counted(count, 'draft')} kept`,
	notKeptAsMany: "The lines weren't made into separate drafts.",
	autosaves: 'Kept as you type',
	promote: 'Save as matter',
	delete: 'Delete draft',
	deleting: { done: 'Draft deleted', notDone: "The draft wasn't deleted." },
	askDelete: {
		title: 'Delete this draft?',
		body: "This can't be undone.",
		verb: COMMON_WORDS.delete,
	},
	askDiscardUnsaved: {
		title: "Discard what isn't saved?",
		body: 'Anything that was saved earlier stays in Drafts.',
		verb: COMMON_WORDS.discard,
	},
	askAboutExcess: {
		title: 'This is more than one draft holds',
		body: 'You can keep all of it. If you discard the rest, the draft stays as it was last saved.',
		offer: 'Keep the rest as another draft',
		verb: COMMON_WORDS.discard,
	},
	splitting: { done: 'All of it is in Drafts' },
} as const;

export const SELECTION_WORDS = {
	start: 'Select',
	stop: 'Stop selecting',
	all: 'Select all',
	none: 'Select none',
	count: (count: number): string => `${count.toLocaleString('en')} selected`,
	promote: 'Save as matters',
	notPromoted: 'Your drafts are as they were.',
	delete: 'Delete selected drafts',
	askDelete: (count: number): string => `Delete ${counted(count, 'draft')}?`,
	deleted: (count: number): string => `${counted(count, 'draft')} deleted`,
	notDeleted: 'Nothing was deleted.',
	promoted: (count: number): string =>
		count === 0
			? 'Nothing became a matter yet'
			: counted(count, 'draft is now a matter', 'drafts are now matters'),
	stayed: {
		untitled: (count: number): string =>
			`${counted(count, 'draft')} stayed here, because a matter needs a title.`,
		'too-long': (count: number): string =>
			`${counted(count, 'draft')} stayed here, with more text than a matter holds.`,
	},
	whyItStayed: { untitled: 'It needs a title.', 'too-long': 'It is more than a matter holds.' },
	moreStayed: (count: number): string => `The list marks ${count.toLocaleString('en')} more.`,
	seeMatters: 'See your matters',
} as const;
