import { counted } from '@/constants/words/common';

export const COPY_WORDS = {
	action: 'Make a readable copy',
	actionLine: 'To keep, or to show someone.',
	title: 'A readable copy',
	line: "Anyone who has it can read it. It isn't a backup.",
	matters: 'Which matters',
	allMatters: 'All matters',
	noMatters: 'None',
	someMatters: (count: number): string => counted(count, 'matter'),
	selectAll: 'Select all',
	selectNone: 'Select none',
	period: 'Which period',
	periods: {
		all: 'All time',
		week: 'The last week',
		month: 'The last month',
		since: 'Since a day',
	},
	since: (day: string): string => `Since ${day}`,
	drafts: 'Include drafts',
	history: 'Include History',
	historyLine: 'It can hold earlier wording.',
	toFolderLine: 'In a folder that you choose.',
	preview: 'Preview',
	previewLine: 'This is all that will go.',
	periodLine:
		'This is all that will go. An older matter shows only its title, its status and what happened in this period.',
	loading: 'Preparing the preview',
	unread: "Couldn't prepare the preview. Your journal is unchanged.",
	empty: 'Nothing would go in this copy. You can choose other matters, a longer period or drafts.',
	savePdf: 'Save as PDF',
	saveMarkdown: 'Save as Markdown',
} as const;

/** What the copy itself says. */
export const DOCUMENT_WORDS = {
	title: 'Setdown journal',
	asOf: (day: string): string => `As of ${day}`,
	span: (first: string, last: string): string => (first === last ? last : `${first} to ${last}`),
	began: (day: string): string => `Set down ${day}`,
	closed: (day: string): string => `Closed ${day}`,
	finishedSteps: 'Finished steps',
	closingWords: 'How it turned out',
	draft: 'Draft',
	untitled: 'Untitled',
} as const;
