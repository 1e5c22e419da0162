import memoize from 'lodash/memoize';

import { searchMatters } from '@/rules/views/search';
import type {
	DailyEntry,
	Draft,
	Instant,
	WholeJournal,
	Matter,
	MatterStatus,
	Segment,
} from '@/types/journal';
import { currentLanguage } from '@/utils/language';

export const SEGMENTS: readonly Segment[] = ['active', 'done', 'archived'];

const SEGMENT_OF: Readonly<Record<MatterStatus, Segment>> = {
	active: 'active',
	completed: 'done',
	ended: 'done',
	archived: 'archived',
};

const ORDERED_BY: Readonly<Record<Segment, (matter: Matter) => Instant>> = {
	active: (matter) => matter.createdAt,
	done: (matter) => matter.closedAt ?? matter.updatedAt,
	archived: (matter) => matter.updatedAt,
};

/** Rows are held in order of writing, so reversing first settles ties and leaves little to sort. */
function newestFirst<Row>(rows: readonly Row[], timeOf: (row: Row) => string): Row[] {
	return [...rows].reverse().sort((left, right) => {
		const [a, b] = [timeOf(left), timeOf(right)];
		return Number(a < b) - Number(a > b);
	});
}

export function orderDrafts(drafts: readonly Draft[]): Draft[] {
	return newestFirst(drafts, (draft) => draft.updatedAt);
}

export function orderEntries(entries: readonly DailyEntry[]): DailyEntry[] {
	return newestFirst(entries, (entry) => entry.localDate);
}

/** Newest first, with the focused matter on top. */
export function mattersIn(
	matters: readonly Matter[],
	segment: Segment,
	focusMatterId: string | null,
): Matter[] {
	const listed = newestFirst(
		matters.filter((matter) => SEGMENT_OF[matter.status] === segment),
		ORDERED_BY[segment],
	);
	const focused = listed.findIndex((matter) => matter.id === focusMatterId);
	return focused > 0 ? [...listed.splice(focused, 1), ...listed] : listed;
}

export const MATTER_ORDERS = ['newest', 'oldest', 'changed', 'title'] as const;

export type MatterOrder = (typeof MATTER_ORDERS)[number];

/** The time by which a matter has its place in its list. */
export function listedAt(matter: Matter, order: MatterOrder): Instant {
	return order === 'changed' ? matter.updatedAt : ORDERED_BY[SEGMENT_OF[matter.status]](matter);
}

const alphabetOf = memoize((language: string) => new Intl.Collator(language, { numeric: true }));

const REORDER: Readonly<Record<MatterOrder, (newest: Matter[]) => Matter[]>> = {
	newest: (matters) => matters,
	oldest: (matters) => matters.reverse(),
	changed: (matters) => newestFirst(matters.reverse(), (matter) => matter.updatedAt),
	title(matters) {
		const alphabet = alphabetOf(currentLanguage());
		return matters.sort((left, right) => alphabet.compare(left.title, right.title));
	},
};

export type ListedMatters = Pick<WholeJournal, 'matters' | 'focusMatterId'>;

/** What the Matters screen shows, and what `JournalStore.listMatters` resolves to. */
export function listMatters(
	{ matters, focusMatterId }: ListedMatters,
	segment: Segment,
	query: string,
	order: MatterOrder = 'newest',
): readonly Matter[] {
	const found = searchMatters(
		matters.filter(({ status }) => SEGMENT_OF[status] === segment),
		query,
	);
	return REORDER[order](mattersIn(found, segment, order === 'newest' ? focusMatterId : null));
}
