import { msg, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const MATTER_WORDS = localised({
	title: msg({
		message: 'Matters',
		comment: 'A tab, and its large title. A matter is something that weighs on a person.',
	}),
	search: msg`Search matters`,
	filter: msg`Status`,
	segments: {
		active: msg({ message: 'Active', context: 'list of matters' }),
		done: msg({ message: 'Done', context: 'list of matters' }),
		archived: msg({ message: 'Archived', context: 'list of matters' }),
	},
	none: {
		active: msg`No active matters.`,
		done: msg`Nothing rests here yet.`,
		archived: msg`No archived matters.`,
	},
	noneLine: {
		active: msg`Save a draft as a matter, and it appears here.`,
		done: msg`What you complete or let go of comes here.`,
		archived: msg`What you put away is kept here.`,
	},
	statuses: {
		active: msg({ message: 'Active', context: 'status of a matter' }),
		completed: msg({ message: 'Completed', context: 'status of a matter' }),
		ended: msg({ message: 'Ended', context: 'status of a matter' }),
		archived: msg({ message: 'Archived', context: 'status of a matter' }),
	},
	inFocus: msg`In focus`,
	created: (day: string): string => t`Created ${day}`,
	lastChanged: (day: string): string => t`Last changed ${day}`,
	edit: msg`Edit`,
	editorTitle: msg`Edit matter`,
	editorLine: msg`Earlier wording stays in History.`,
	resumedLine: msg`You began these changes earlier. They aren't saved yet.`,
	save: msg`Save`,
	askDiscard: {
		title: msg`Discard your changes?`,
		body: msg`The matter stays as it was.`,
		verb: msg`Discard`,
	},
});
