import { msg, plural, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const COPY_WORDS = localised({
	action: msg`Make a readable copy`,
	actionLine: msg`To keep, or to show someone.`,
	title: msg`A readable copy`,
	line: msg`Anyone who has it can read it. It isn't a backup.`,
	matters: msg`Which matters`,
	allMatters: msg`All matters`,
	noMatters: msg({ message: 'None', context: 'no matters' }),
	someMatters: (count: number): string => plural(count, { one: '# matter', other: '# matters' }),
	period: msg`Which period`,
	periods: {
		all: msg`All time`,
		week: msg({ message: 'The last week', comment: 'The past seven days.' }),
		month: msg({ message: 'The last month', comment: 'The past thirty days or so.' }),
		since: msg`Since a day`,
	},
	since: (day: string): string => t`Since ${day}`,
	drafts: msg`Include drafts`,
	history: msg`Include History`,
	historyLine: msg`It can hold earlier wording.`,
	toFolderLine: msg`In a folder that you choose.`,
	preview: msg`Preview`,
	previewLine: msg`This is all that will go.`,
	periodLine: msg`This is all that will go. An older matter shows only its title, its status and what happened in this period.`,
	loading: msg`Preparing the preview`,
	unread: msg`Couldn't prepare the preview. Your journal is unchanged.`,
	empty: msg`Nothing would go in this copy. You can choose other matters, a longer period or drafts.`,
	savePdf: msg`Save as PDF`,
	saveMarkdown: msg`Save as Markdown`,
});

/** What the copy itself says. */
export const DOCUMENT_WORDS = localised({
	title: msg`Setdown journal`,
	asOf: (day: string): string => t`As of ${day}`,
	span: (first: string, last: string): string =>
		first === last ? last : t({ message: `${first} to ${last}`, comment: 'Two dates.' }),
	began: (day: string): string => t`Set down ${day}`,
	closed: (day: string): string => t`Closed ${day}`,
	finishedSteps: msg`Finished steps`,
	closingWords: msg`How it turned out`,
	draft: msg`Draft`,
	untitled: msg`Untitled`,
});
