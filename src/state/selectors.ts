import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { entryOn, findMatter } from '@/rules/open-journal';
import { mattersIn, orderDrafts, orderEntries } from '@/rules/views/lists';
import type { RootState } from '@/state/store';
import type { DailyEntry, Matter, Segment } from '@/types/journal';
import { createDateFormats } from '@/utils/date-format';
import { daysFrom, shiftDays } from '@/utils/local-date';

const RECENT_DAYS = 14;

const select = createSelector.withTypes<RootState>();

export const selectDateFormats = select([(state) => state.clock], (clock) =>
	createDateFormats(clock, clock.today),
);

export const selectDrafts = select([(state) => state.journal.drafts], orderDrafts);

export const selectMatter = select(
	[(state) => state.journal.matters, (_state, id: string | null) => id],
	findMatter,
);

export function selectFocusedMatter(state: RootState): Matter | undefined {
	return selectMatter(state, state.journal.focusMatterId);
}

export function selectIsInFocus(state: RootState, matterId: string): boolean {
	return state.journal.focusMatterId === matterId;
}

export const selectSegment = select(
	[
		(state) => state.journal.matters,
		(_state, segment: Segment) => segment,
		(state) => state.journal.focusMatterId,
	],
	mattersIn,
);

/** A day's entry changes one year, so the others aren't searched again. */
const entriesOf = weakMapMemoize((ofYear: readonly DailyEntry[], matterId: string) =>
	ofYear.filter((entry) => entry.matterId === matterId),
);

/** Newest first. */
export const selectEntriesOf = select(
	[(state) => state.journal.entriesByYear, (_state, matterId: string) => matterId],
	(entriesByYear, matterId) =>
		orderEntries(Object.values(entriesByYear).flatMap((ofYear) => entriesOf(ofYear, matterId))),
);

const selectRecentDates = select([(state) => state.clock.today], (today) =>
	daysFrom(shiftDays(today, 1 - RECENT_DAYS), RECENT_DAYS),
);

/** The last 14 days, ending today, each with the matter's entry if it has one. */
export const selectRecentDays = select(
	[
		(state) => state.journal.entriesByYear,
		selectRecentDates,
		(_state, matterId: string) => matterId,
	],
	(entriesByYear, dates, matterId) =>
		dates.map((date) => ({
			date,
			entry: entryOn({ entriesByYear }, matterId, date),
		})),
);
