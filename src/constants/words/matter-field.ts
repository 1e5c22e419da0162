import { msg } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const ASK_DISCARD_TEXT = localised({
	title: msg`Discard what you typed?`,
	body: msg`Anything that was saved earlier stays. This can't be undone.`,
	verb: msg`Discard`,
});
