import { useState } from 'react';

import { useAppSelector } from '@/state/store';
import type { DailyEntry, LocalDate } from '@/types/journal';
import { firstOfMonth, shiftMonths, weeksOfMonth } from '@/utils/local-date';

interface Calendar {
	readonly month: LocalDate;
	readonly weeks: readonly (readonly LocalDate[])[];
	/** The month's entries, by date. */
	readonly days: ReadonlyMap<LocalDate | null, DailyEntry>;
	readonly hasEarlier: boolean;
	readonly hasLater: boolean;
	readonly turn: (months: number) => void;
}

/** Pages from the month of the newest entry back to that of the first. `entries` are newest first. */
export function useCalendar(entries: readonly DailyEntry[]): Calendar {
	const { today, weekStart } = useAppSelector((state) => state.clock);
	const [turnedTo, setTurnedTo] = useState<LocalDate | null>(null);

	const latest = firstOfMonth(entries[0]?.localDate ?? today);
	const month = turnedTo ?? latest;
	const next = shiftMonths(month, 1);
	const inMonth = entries.filter(({ localDate }) => localDate >= month && localDate < next);

	return {
		month,
		weeks: weeksOfMonth(month, weekStart),
		days: new Map(inMonth.map((entry) => [entry.localDate, entry])),
		hasEarlier: month > (entries.at(-1)?.localDate ?? today),
		hasLater: month < latest,
		turn: (months) => setTurnedTo(shiftMonths(month, months)),
	};
}
