import { COMMON_WORDS } from '@/constants/words/common';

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
