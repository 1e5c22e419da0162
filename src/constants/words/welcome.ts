import { msg } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const WELCOME_WORDS = localised({
	line: msg({ message: 'Set it down. Take one step.', comment: 'The motto of the app.' }),
	setDown: msg`Write a worry down as it comes.`,
	choose: msg`Choose one matter to focus on.`,
	answer: msg`Each day, take a step or skip.`,
	privacy: msg`Your words stay on this device.`,
});
