import { COMMON_WORDS } from '@/constants/words/common';

export const ASK_DISCARD_TEXT = {
	title: 'Discard what you typed?',
	body: "Anything that was saved earlier stays. This can't be undone.",
	verb: COMMON_WORDS.discard,
} as const;
