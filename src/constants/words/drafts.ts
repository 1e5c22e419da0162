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
	askDiscardExcess: {
		title: 'Leave without the rest?',
		body: "The part that fits is in your draft. The part past the limit isn't, and would be lost.",
		verb: COMMON_WORDS.discard,
	},
} as const;
