import { getCalendars } from 'expo-localization';
import memoize from 'lodash/memoize';

import type { LocalDate, Moment } from '@/types/journal';

const dayFormat = memoize(
	(timeZone: string | undefined) =>
		new Intl.DateTimeFormat('en-US', {
			timeZone,
			year: 'numeric',
			month: '2-digit',
			day: '2-digit',
		}),
);

/** Asks the system each time: Hermes caches its zone, so `Date` goes stale after travel. */
export function currentTimeZone(): string | undefined {
	return getCalendars()[0].timeZone ?? undefined;
}

export function localDateOf(instant: Date): LocalDate {
	const [month, day, year] = dayFormat(currentTimeZone()).format(instant).split('/');
	return `${year}-${month}-${day}`;
}

export function readClock(): Moment {
	const now = new Date();
	return { at: now.toISOString(), localDate: localDateOf(now) };
}
