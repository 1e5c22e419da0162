import { getCalendars, getLocales } from 'expo-localization';

import { readWeekStart } from '@/services/week-start';
import type { Moment } from '@/types/journal';
import type { Region } from '@/types/region';
import { localDateOf } from '@/utils/date-format';

/** Asks the system each time: Hermes caches its zone, so `Date` goes stale after travel. */
function readTimeZone(): string | undefined {
	return getCalendars()[0].timeZone ?? undefined;
}

export function readClock(): Moment {
	const now = new Date();
	return { at: now.toISOString(), localDate: localDateOf(now, readTimeZone()) };
}

export function readRegion(): Region {
	const { uses24hourClock } = getCalendars()[0];
	const hourCycle = uses24hourClock ? 'h23' : 'h12';
	return {
		locale: getLocales()[0].languageTag,
		timeZone: readTimeZone(),
		hourCycle: uses24hourClock === null ? undefined : hourCycle,
		weekStart: readWeekStart(),
	};
}
