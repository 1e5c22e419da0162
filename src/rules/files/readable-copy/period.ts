import type { CopyPeriod } from '@/types/copy';
import type { Instant, WholeJournal, LocalDate } from '@/types/journal';
import type { Zone } from '@/types/region';
import { firstOfMonth, shiftDays, shiftMonths } from '@/utils/local-date';
import { localDateOf, localMonthOf } from '@/utils/time-zone';

export interface Span {
	/** Null where the period is all time. */
	readonly firstDay: LocalDate | null;
	readonly hasDay: (day: LocalDate) => boolean;
	readonly hasInstant: (at: Instant) => boolean;
}

function firstDayOf(period: CopyPeriod, today: LocalDate): LocalDate | null {
	switch (period.kind) {
		case 'all':
			return null;
		case 'week':
			return shiftDays(today, -6);
		case 'month':
			return shiftDays(shiftMonths(today, -1), 1);
		case 'since':
			return period.day;
	}
}

/** The days that a period covers. It ends with today. */
export function spanOf(period: CopyPeriod, today: LocalDate, zone: Zone): Span {
	const firstDay = firstDayOf(period, today);
	if (firstDay === null) return { firstDay, hasDay: () => true, hasInstant: () => true };

	const hasDay = (day: LocalDate): boolean => day >= firstDay && day <= today;
	// Finding a local date is slow, and no zone is a whole day from UTC.
	const eve = shiftDays(firstDay, -1);
	return {
		firstDay,
		hasDay,
		hasInstant: (at) => at >= eve && hasDay(localDateOf(new Date(at), zone)),
	};
}

/** This month, and each earlier one in which something was written. Newest first. */
export function monthsWritten(
	{ matters, drafts, entries }: WholeJournal,
	today: LocalDate,
	zone: Zone,
): LocalDate[] {
	const months = new Set([
		...[...matters, ...drafts].map(({ createdAt }) => localMonthOf(createdAt, zone)),
		...entries.map(({ localDate }) => firstOfMonth(localDate)),
		firstOfMonth(today),
	]);
	return [...months]
		.filter((month) => month <= today)
		.sort()
		.reverse();
}
