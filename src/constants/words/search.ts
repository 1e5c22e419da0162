import { counted } from '@/constants/words/common';

export const SEARCH_WORDS = {
	clear: 'Clear search',
	noMatch: 'Nothing matches',
	noMatchLine: 'Try fewer words, or different ones.',
	tooLong: (limit: number): string => `A search can be up to ${limit} characters.`,
	matchesIn: (count: number, segment: string): string =>
		`${counted(count, 'match', 'matches')} in ${segment}`,
} as const;
