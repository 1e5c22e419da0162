import { msg } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const LANGUAGE_WORDS = localised({
	title: msg`Language`,
	line: msg`The translations are model-made, by an AI, and not yet reviewed by native speakers. What you write is never translated.`,
	system: msg`Same as this device`,
	unloaded: msg`Couldn't open that language. Close Setdown, open it again, and try once more.`,
});
