import { msg, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';
import { oneStop } from '@/utils/text';

export const ENDING_WORDS = localised({
	completed: msg`This is resolved`,
	ended: msg`You let this go`,
	span: (first: string, last: string): string =>
		first === last
			? oneStop(t`Set down and closed on ${last}.`)
			: oneStop(t`Set down on ${first}, closed on ${last}.`),
	question: msg`How did it turn out?`,
	prompt: msg`A few words, if you like`,
	save: msg`Save closing words`,
	saved: msg`Closing words saved`,
	change: msg`Change closing words`,
	nextFocus: msg`Nothing is in focus now. There is no hurry.`,
});
