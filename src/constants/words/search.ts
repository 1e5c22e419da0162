import { counted } from '@/constants/words/common';

export const SEARCH_WORDS = {
	clear: 'Clear search',
	noMatch: 'Nothing matches',
	noMatchLine: 'Try fewer words, or different ones.',
	foundIn: (first: string, second?: string): string =>
		second ? `Found in ${first} and ${second}` : `Found in ${first}`,
	notHere: 'Nothing in this list has those words.',
	inFirstStep: 'In the first step',
	tooLong: (limit: number): string => `A search can be up to ${limit} characters.`,
	matchesIn: (count: number, segment: string): string =>
		`${counted(count, 'match', 'matches')} in ${segment}`,
} as const;
