export const ENDING_WORDS = {
	completed: 'This is resolved',
	ended: 'You let this go',
	span: (first: string, last: string): string =>
		first === last
			? `Set down and closed on ${last}.`
			: `Set down on ${first}, closed on ${last}.`,
	question: 'How did it turn out?',
	prompt: 'A few words, if you like',
	save: 'Save closing words',
	saved: 'Closing words saved',
	change: 'Change closing words',
	nextFocus: 'Nothing is in focus now. There is no hurry.',
} as const;
