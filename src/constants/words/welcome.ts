export const WELCOME_WORDS = {
	line: 'Set it down. Take one step.',
	setDown: 'Write a worry down as it comes.',
	choose: 'Choose one matter to focus on.',
	answer: 'Each day, take a step or skip.',
	privacy: 'Your words stay on this device.',
} as const;
