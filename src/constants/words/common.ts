export const COMMON_WORDS = {
	back: 'Back',
	cancel: 'Cancel',
	capture: 'Set something down',
	close: 'Close',
	continue: 'Continue',
	delete: 'Delete',
	discard: 'Discard',
	done: 'Done',
	retry: 'Try again',
	sections: 'Sections',
} as const;

/** "1 matter" or "3 matters". */
export function counted(count: number, one: string, many = `${one}s`): string {
	return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}
