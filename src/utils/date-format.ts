import memoize from 'lodash/memoize';

import type { Instant, LocalDate } from '@/types/journal';
import type { Region, Zone } from '@/types/region';
import { firstOfMonth, isFarDate, toUtcDate, utcDayOf, yearOf } from '@/utils/local-date';

type Options = Intl.DateTimeFormatOptions;

/** Making a formatter costs far more than using one. */
const formatter = memoize(
	(locale: string, options: Options) =>
		// Hermes ignores the `calendar` option. iOS, whose English can have another one, heeds this.
		new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, options),
	(...key) => JSON.stringify(key),
);

const MINUTE_MS = 60_000;

export function localDateOf(instant: Date, { timeZone, offset = 0 }: Zone): LocalDate {
	const utcDay = utcDayOf(instant);
	if (isFarDate(utcDay)) return utcDay;

	const [month, day, year] = formatter('en-US', {
		timeZone,
		year: 'numeric',
		month: '2-digit',
		day: '2-digit',
	})
		.format(instant.getTime() + offset * MINUTE_MS)
		.split('/');
	return `${year}-${month}-${day}`;
}

/** The first of the instant's month. Only a month's edge depends on the zone, which is slow to ask. */
export function localMonthOf(at: Instant, zone: Zone): LocalDate {
	const utcDay = at.slice(0, at.indexOf('T'));
	const isAtEdge = /-(01|02-2[89]|3[01])$/.test(utcDay);
	return firstOfMonth(isAtEdge ? localDateOf(new Date(at), zone) : utcDay);
}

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
	const format = (date: LocalDate, options: Options): string =>
		formatter(locale, { ...options, timeZone: 'UTC' }).format(toUtcDate(date));
	const day: DateFormats['day'] = (date, style) =>
		isFarDate(date)
			? date
			: format(date, {
					...DAY_STYLES[style],
					year: yearOf(date) === yearOf(today) ? undefined : 'numeric',
				});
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
				: format(date, DAY_PARTS[part]),
		dayAndTime: (at) => `${dayOf(at)}, ${timeOf(at)}`,
	};
}
