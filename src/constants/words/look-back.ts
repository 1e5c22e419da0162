import { msg, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const LOOK_BACK_WORDS = localised({
	title: msg`Look back`,
	search: msg`Search your journal`,
	lines: {
		stepped: msg`Took a step`,
		skipped: msg`Skipped`,
		began: msg({
			message: 'Set down',
			comment: 'What happened to a matter on this day: it was written down.',
		}),
		finished: msg`Finished a step`,
		completed: msg({ message: 'Completed', context: 'status of a matter' }),
		ended: msg`Ended and let go`,
		note: msg`Note`,
		closingWords: msg`How it turned out`,
	},
	setDownOn: (day: string): string => t`Set down ${day}`,
	moreMatches: msg`Show earlier matches`,
	loading: msg`Looking through your steps`,
	stepsUnread: msg`Your finished steps couldn't be read just now. Everything else is here.`,
	nothingYet: msg`Nothing to look back on yet`,
	nothingYetLine: msg`Your matters, notes and steps will gather here, day by day.`,
	quietMonth: msg`A quiet month`,
	quietMonthLine: msg`Choose another month to see what you wrote then.`,
});
