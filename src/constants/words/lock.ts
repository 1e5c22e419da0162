import { msg } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const LOCK_WORDS = localised({
	setting: msg`Lock Setdown`,
	settingLine: msg`Open it with your phone's face, fingerprint or passcode.`,
	switcher: msg`Hide in the app switcher`,
	switcherLine: msg`On Android this also blocks screenshots.`,
	switcherFailed: msg`Couldn't change how Setdown shows in the app switcher.`,
	title: msg`Setdown is locked`,
	line: msg`Everything is as you left it.`,
	unlock: msg`Unlock`,
	prompt: msg`Unlock Setdown`,
	/** The phone shows this itself: plugins/with-languages.ts puts it in the native project. */
	faceId: msg({ message: 'Setdown uses Face ID to unlock your journal.', context: 'Face ID' }),
	unconfirmed: msg`Your phone didn't confirm that it's you.`,
});
