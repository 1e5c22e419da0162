import { msg, t } from '@lingui/core/macro';

import { localised, verbatim } from '@/utils/localised';

export const COMMON_WORDS = localised({
	back: msg`Back`,
	cancel: msg`Cancel`,
	capture: msg({
		message: 'Set something down',
		comment: 'The + button. To write a worry down, and to put a weight down.',
	}),
	close: msg`Close`,
	continue: msg`Continue`,
	delete: msg`Delete`,
	discard: msg`Discard`,
	done: msg({ message: 'Done', context: 'button' }),
	retry: msg`Try again`,
	sections: msg({ message: 'Sections', comment: 'What a screen reader calls the tab bar.' }),
	selectAll: msg`Select all`,
	selectNone: msg`Select none`,
	sentences: (first: string, second: string): string =>
		t({
			message: `${{ first: verbatim(first) }} ${{ second: verbatim(second) }}`,
			comment: 'Two whole sentences, each with its own full stop.',
		}),
	dayAndTime: (day: string, time: string): string => t`${day}, ${time}`,
});
