import { msg } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

const SAME_FOCUS = msg`Your focus wasn't changed.`;

export const ACTION_WORDS = localised({
	title: msg`Actions`,
	focus: { name: msg`Set as Focus`, done: msg`This is now your focus`, notDone: SAME_FOCUS },
	unfocus: {
		name: msg`Remove from Focus`,
		done: msg`This is no longer your focus`,
		notDone: SAME_FOCUS,
	},
	complete: {
		name: msg({
			message: 'Complete',
			comment: 'A verb, on a narrow tile: the worry is resolved.',
		}),
		line: msg`It's resolved`,
		notDone: msg`The matter wasn't completed.`,
	},
	end: {
		name: msg({
			message: 'End',
			comment:
				'A verb, on a narrow tile: the person lets the worry go, unresolved. It is no failure.',
		}),
		line: msg`I'm letting it go`,
		notDone: msg`The matter wasn't ended.`,
	},
	reopen: {
		name: msg`Reopen`,
		done: msg`Moved to Active`,
		notDone: msg`The matter wasn't reopened.`,
	},
	archive: {
		name: msg({ message: 'Archive', comment: 'A verb, on a narrow tile.' }),
		done: msg`Moved to the archive`,
		notDone: msg`The matter wasn't archived.`,
	},
	restore: {
		name: msg({ message: 'Restore', context: 'from the archive' }),
		done: msg`Moved out of the archive`,
		notDone: msg`The matter wasn't restored.`,
	},
	delete: {
		name: msg`Delete`,
		done: msg`Matter deleted`,
		notDone: msg`The matter wasn't deleted.`,
	},
	askDelete: {
		title: msg`Delete this matter?`,
		body: msg`Its steps, daily log and History go with it. This can't be undone.`,
		verb: msg`Delete`,
	},
});
