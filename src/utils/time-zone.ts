import memoize from 'lodash/memoize';

import type { Instant, LocalDate } from '@/types/journal';
import type { Zone } from '@/types/region';
import { firstOfMonth, isFarDate, utcDayOf } from '@/utils/local-date';

/** Making a formatter costs far more than using one. */
export const formatter = memoize(
	(locale: string, options: Intl.DateTimeFormatOptions) =>
		// Hermes ignores the `calendar` option. iOS, whose English can have another one, heeds this.
		new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, options),
	(...key) => JSON.stringify(key),
);

const daysIn = memoize((timeZone: string | undefined) =>
	formatter('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
);

export const MINUTE_MS = 60_000;

export function localDateOf(instant: Date, { timeZone, offset = 0 }: Zone): LocalDate {
	const utcDay = utcDayOf(instant);
	if (isFarDate(utcDay)) return utcDay;

	const [month, day, year] = daysIn(timeZone)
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
