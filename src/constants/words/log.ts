import type { Outcome } from '@/types/journal';

export const LOG_WORDS = {
	title: 'Daily log',
	all: 'See the whole log',
	outcomes: { stepped: 'Took a step', skipped: 'Skipped' },
	dot: (day: string, outcome?: Outcome): string => `${day}, ${outcome ?? 'no entry'}`,
	dayWith: (day: string, what: string): string => `${day}, ${what.toLowerCase()}`,
	chooseMonth: (month: string): string => `${month}, choose a month`,
	years: 'Year',
	earlier: 'Previous month',
	later: 'Next month',
} as const;
