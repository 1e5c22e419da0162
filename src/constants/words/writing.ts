import { MOST_EXCESS_COUNTED } from '@/constants/limits';
import { counted } from '@/constants/words/common';
import type { Matter } from '@/types/journal';

export const FIELD_NAMES = { title: 'Title', note: 'Note', firstStep: 'First step' } as const;

/** What the step at hand is called. */
export function stepName({ hasFinishedStep }: Pick<Matter, 'hasFinishedStep'>): string {
	return hasFinishedStep ? 'Next step' : FIELD_NAMES.firstStep;
}

export const FIELD_PROMPTS = {
	title: "What's on your mind?",
	note: 'Anything more, if you like',
	firstStep: 'One small thing you could do, if any',
} as const;

export const WRITING_WORDS = {
	count: (count: number, limit: number): string => `${count} of ${limit}`,
	over: (excess: number, limit: number): string =>
		`${excess < MOST_EXCESS_COUNTED ? '' : 'At least '}${counted(excess, 'character')} over the limit of ${limit}.`,
	pasteRefused:
		"That text is far over the limit, so it wasn't added. What was here is unchanged.",
	restCanBeKept: 'When you leave, the rest can become another draft.',
	titleNeeded: 'A matter needs a title.',
	titleOffered: 'This title comes from your note. Change it if you like, then save again.',
	titleSpills: "That's more than a title holds, so the rest goes to the start of the note.",
	notSaved: 'Not saved',
	notDiscarded: "That text couldn't be cleared from storage, so you may see it again.",
} as const;
