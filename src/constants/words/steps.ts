import { msg, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const STEP_WORDS = localised({
	title: msg`Steps`,
	finish: msg`This step is done`,
	add: msg`Add a step`,
	askNext: msg`What's next?`,
	prompt: msg`One small thing you could do`,
	optional: msg`Leave it blank if you don't know yet.`,
	save: msg`Save step`,
	saved: msg`Step saved`,
	begun: msg`You began writing a step. It isn't saved yet.`,
	finishedOn: (day: string): string =>
		t({ message: `Done ${day}`, comment: 'Under a finished step.' }),
	earlier: msg`See earlier steps`,
	finished: msg`Finished steps`,
	loading: msg`Opening the steps`,
});
