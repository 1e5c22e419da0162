import { useState } from 'react';

import { useAppSelector } from '@/state/store';
import type { LocalDate } from '@/types/journal';
import { firstOfMonth, shiftMonths, yearOf } from '@/utils/local-date';

export interface CalendarPaging {
	readonly month: LocalDate;
	/** The months that hold something, newest first. */
	readonly months: readonly LocalDate[];
	readonly hasEarlier: boolean;
	readonly hasLater: boolean;
	readonly turn: (direction: 1 | -1) => void;
	readonly turnTo: (month: LocalDate) => void;
}

/** Skips whole years with no entry. One made under a wrong clock can be centuries from the rest. */
function monthBeside(month: LocalDate, direction: 1 | -1, months: readonly LocalDate[]): LocalDate {
	const nearest =
		direction > 0
			? months.findLast((other) => other > month)
			: months.find((other) => other < month);
	const isYearsAway = nearest && Math.abs(Number(yearOf(nearest)) - Number(yearOf(month))) > 1;
	return isYearsAway ? nearest : shiftMonths(month, direction);
}

/** Pages between the newest of `months`, which comes first, and the oldest. */
export function useCalendar(months: readonly LocalDate[], opening = months[0]): CalendarPaging {
	const today = useAppSelector((state) => state.clock.today);
	const [turnedTo, turnTo] = useState<LocalDate | null>(null);
	const month = turnedTo ?? opening ?? firstOfMonth(today);

	return {
		month,
		months,
		hasEarlier: month > (months.at(-1) ?? month),
		hasLater: month < (months[0] ?? month),
		turn: (direction) => turnTo(monthBeside(month, direction, months)),
		turnTo,
	};
}
