import compact from 'lodash/compact';

import { PERSIAN_MONTHS } from '@/constants/persian-months';
import { digits } from '@/utils/digits';
import { formatter } from '@/utils/time-zone';

/** Android's Hermes writes any date in Persian by the Solar Hijri calendar, whatever it is asked. */
export function formatPersianDay(
	date: Date,
	{ weekday, day, month, year }: Intl.DateTimeFormatOptions,
): string {
	return compact([
		weekday && formatter('fa', { weekday, timeZone: 'UTC' }).format(date),
		day && digits(date.getDate()),
		month && PERSIAN_MONTHS[date.getMonth()],
		year && digits(date.getFullYear()),
	]).join(' ');
}
