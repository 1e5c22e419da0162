import { msg } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const SORT_WORDS = localised({
	action: msg`Sort`,
	orders: {
		newest: msg({ message: 'Newest', context: 'sort order' }),
		oldest: msg({ message: 'Oldest', context: 'sort order' }),
		changed: msg({ message: 'Last changed', context: 'sort order' }),
		title: msg({ message: 'Title', context: 'sort order' }),
	},
});
