import { useState } from 'react';

import { useAppSelector } from '@/state/store';
import type { DailyEntry, LocalDate } from '@/types/journal';
import { firstOfMonth, shiftMonths, weeksOfMonth, yearOf } from '@/utils/local-date';

interface Calendar {
	readonly month: LocalDate;
	readonly weeks: readonly (readonly LocalDate[])[];
	/** The month's entries, by date. */
	readonly days: ReadonlyMap<LocalDate | null, DailyEntry>;
	readonly hasEarlier: boolean;
	readonly hasLater: boolean;
	readonly turn: (direction: 1 | -1) => void;
}

/** Skips whole years with no entry. One made under a wrong clock can be centuries from the rest. */
function monthBeside(
	month: LocalDate,
	direction: 1 | -1,
	entries: readonly DailyEntry[],
): LocalDate {
	const months = entries.map(({ localDate }) => firstOfMonth(localDate));
	const nearest =
		direction > 0
			? months.findLast((other) => other > month)
			: months.find((other) => other < month);
	const isYearsAway = nearest && Math.abs(Number(yearOf(nearest)) - Number(yearOf(month))) > 1;
	return isYearsAway ? nearest : shiftMonths(month, direction);
}

/** Pages from the month of the newest entry back to that of the first. `entries` are newest first. */
export function useCalendar(entries: readonly DailyEntry[]): Calendar {
	const { today, weekStart } = useAppSelector((state) => state.clock);
	const [turnedTo, setTurnedTo] = useState<LocalDate | null>(null);

	const latest = firstOfMonth(entries[0]?.localDate ?? today);
	const month = turnedTo ?? latest;
	const inMonth = entries.filter(({ localDate }) => firstOfMonth(localDate) === month);

	return {
		month,
		weeks: weeksOfMonth(month, weekStart),
		days: new Map(inMonth.map((entry) => [entry.localDate, entry])),
		hasEarlier: month > (entries.at(-1)?.localDate ?? today),
		hasLater: month < latest,
		turn: (direction) => setTurnedTo(monthBeside(month, direction, entries)),
	};
}
