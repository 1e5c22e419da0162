import { msg, plural, t } from '@lingui/core/macro';

import { MOST_EXCESS_COUNTED } from '@/constants/limits';
import type { Matter } from '@/types/journal';
import { digits } from '@/utils/digits';
import { localised } from '@/utils/localised';

export const FIELD_NAMES = localised({
	title: msg`Title`,
	note: msg`Note`,
	firstStep: msg`First step`,
});

/** What the step at hand is called. */
export function stepName({ hasFinishedStep }: Pick<Matter, 'hasFinishedStep'>): string {
	return hasFinishedStep ? t`Next step` : FIELD_NAMES.firstStep;
}

export const FIELD_PROMPTS = localised({
	title: msg`What's on your mind?`,
	note: msg`Anything more, if you like`,
	firstStep: msg`One small thing you could do, if any`,
});

export const WRITING_WORDS = localised({
	count: (count: number, limit: number): string =>
		t({
			message: `${{ count: digits(count) }} of ${{ limit: digits(limit) }}`,
			comment: 'Characters used, under a field.',
		}),
	over(excess: number, most: number): string {
		const limit = digits(most);
		return excess < MOST_EXCESS_COUNTED
			? plural(excess, {
					one: `# character over the limit of ${limit}.`,
					other: `# characters over the limit of ${limit}.`,
				})
			: plural(excess, {
					one: `At least # character over the limit of ${limit}.`,
					other: `At least # characters over the limit of ${limit}.`,
				});
	},
	pasteRefused: msg`That text is far over the limit, so it wasn't added. What was here is unchanged.`,
	restCanBeKept: msg`When you leave, the rest can become another draft.`,
	titleNeeded: msg`A matter needs a title.`,
	titleOffered: msg`This title comes from your note. Change it if you like, then save again.`,
	titleSpills: msg`That's more than a title holds, so the rest goes to the start of the note.`,
	notSaved: msg`Not saved`,
	notDiscarded: msg`That text couldn't be cleared from storage, so you may see it again.`,
});
