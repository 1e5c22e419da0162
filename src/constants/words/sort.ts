export const SORT_WORDS = {
	action: 'Sort',
	orders: { newest: 'Newest', oldest: 'Oldest', changed: 'Last changed', title: 'Title' },
} as const;
