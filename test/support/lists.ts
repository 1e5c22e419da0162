import { randomUUID } from 'node:crypto';

import { EMPTY_JOURNAL } from '@/constants/empty-journal';

export const numbered = (count) =>
	Array.from({ length: count }, (_, index) => `Worry ${index + 1}.`);

function rowOf(fields, index) {
	const at = new Date(Date.UTC(2027, 0, 1) - index * 60_000).toISOString();
	return {
		id: randomUUID(),
		title: '',
		note: '',
		firstStep: '',
		createdAt: at,
		updatedAt: at,
		...(typeof fields === 'string' ? { title: fields } : fields),
	};
}

const matterOf = (row) => ({
	...row,
	firstStep: row.firstStep || null,
	status: 'active',
	statusBeforeArchive: null,
	closedAt: null,
	sourceDraftId: randomUUID(),
});

/** A journal whose lists show these drafts and active matters, in this order. A text is a title. */
export const journalOf = ({ drafts = [], matters = [] }) => ({
	...EMPTY_JOURNAL,
	drafts: drafts.map(rowOf).reverse(),
	matters: matters.map(rowOf).map(matterOf).reverse(),
});
