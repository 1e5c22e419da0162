import memoize from 'lodash/memoize';

import { COMMON_WORDS } from '@/constants/words/common';
import type { Instant, LocalDate } from '@/types/journal';
import type { Region, Zone } from '@/types/region';
import { isFarDate, toUtcDate, yearOf } from '@/utils/local-date';
import { formatPersianDay } from '@/utils/persian-dates';
import { formatter, localDateOf, MINUTE_MS } from '@/utils/time-zone';

type Options = Intl.DateTimeFormatOptions;

const DAY_STYLES = {
	short: { day: 'numeric', month: 'short' },
	long: { day: 'numeric', month: 'long' },
	full: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Options>;

const DAY_PARTS = {
	month: { month: 'long', year: 'numeric' },
	monthName: { month: 'short' },
	initial: { weekday: 'narrow' },
} satisfies Record<string, Options>;

const DAY_OPTIONS = { ...DAY_STYLES, ...DAY_PARTS };

export interface DateFormats {
	/** "3 Apr", "3 April" or "Saturday 3 April", with the year when it is not this one. */
	readonly day: (date: LocalDate, style: keyof typeof DAY_STYLES) => string;
	readonly part: (date: LocalDate, part: keyof typeof DAY_PARTS) => string;
	readonly dayOf: (at: Instant) => string;
	/** "3 Apr, 09:12" */
	readonly dayAndTime: (at: Instant) => string;
}

/**
 * Without `today`, as in a file that is read later, every date has its year.
 *
 * A far date is shown as it is stored, in UTC: "0027-04-03". `Intl` would write "3 Apr 27", which
 * reads as 2027, and west of Greenwich it would move the first hours of the year 1 to its last day.
 */
export function createDateFormats(
	{ locale, hourCycle, ...zone }: Region,
	today: LocalDate = '',
): DateFormats {
	const writerFor = memoize(
		(name: keyof typeof DAY_OPTIONS, hasYear: boolean): ((date: Date) => string) => {
			const options: Options = { ...(hasYear && { year: 'numeric' }), ...DAY_OPTIONS[name] };
			if (/^fa\b/.test(locale)) return (date) => formatPersianDay(date, options);
			const format = formatter(locale, { ...options, timeZone: 'UTC' });
			return (date) => format.format(date);
		},
		(name, hasYear) => `${name} ${hasYear}`,
	);
	const day: DateFormats['day'] = (date, style) =>
		isFarDate(date) ? date : writerFor(style, yearOf(date) !== yearOf(today))(toUtcDate(date));
	const dayOf: DateFormats['dayOf'] = (at) => day(localDateOf(new Date(at), zone), 'short');
	const timeOf = (at: Instant): string => {
		const { timeZone, offset = 0 }: Zone = isFarDate(at) ? { timeZone: 'UTC' } : zone;
		// With `timeStyle`, Hermes ignores the hour cycle on iOS, and starts a day at 24:00 on Android.
		const hour = hourCycle === 'h12' ? 'numeric' : '2-digit';
		return formatter(locale, { hour, minute: '2-digit', timeZone, hourCycle }).format(
			Date.parse(at) + offset * MINUTE_MS,
		);
	};

	return {
		day,
		dayOf,
		part: (date, part) =>
			part === 'month' && isFarDate(date)
				? date.slice(0, -'-01'.length)
				: writerFor(part, false)(toUtcDate(date)),
		dayAndTime: (at) => COMMON_WORDS.dayAndTime(dayOf(at), timeOf(at)),
	};
}
