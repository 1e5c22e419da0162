import { msg, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const LOG_WORDS = localised({
	title: msg`Daily log`,
	all: msg`See the whole log`,
	outcomes: { stepped: msg`Took a step`, skipped: msg`Skipped` },
	/** What a screen reader says for a day's dot. */
	dots: {
		stepped: (day: string): string =>
			t({
				message: `${day}, stepped`,
				comment: 'This and the next six are spoken for a day in a calendar.',
			}),
		skipped: (day: string): string => t`${day}, skipped`,
		none: (day: string): string => t`${day}, no entry`,
		began: (day: string): string => t`${day}, set down`,
		finished: (day: string): string => t`${day}, finished a step`,
		completed: (day: string): string => t`${day}, completed`,
		ended: (day: string): string => t`${day}, ended and let go`,
	},
	chooseMonth: (month: string): string => t`${month}, choose a month`,
	years: msg`Year`,
	earlier: msg`Previous month`,
	later: msg`Next month`,
});
