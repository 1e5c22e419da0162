import { getCalendars, getLocales } from 'expo-localization';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import memoize from 'lodash/memoize';

import { readWeekStart } from '@/services/week-start';
import type { Region, Zone } from '@/types/region';

const FIXED_OFFSET = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;

/** The regions that put the month before the day. */
const MONTH_FIRST = /-(US|CA|PH|CN|TW|JP|KR|MN|HU|LT)\b/;

function isKnownToIntl(locale: string, timeZone?: string): boolean {
	return !isError(attempt(() => new Intl.DateTimeFormat(locale, { timeZone })));
}

/** A phone may report a bare offset, such as GMT+08:00, or a name that `Intl` would throw on. */
const toZone = memoize((name: string | null): Zone => {
	const [, sign, hours, minutes = 0] = FIXED_OFFSET.exec(name ?? '') ?? [];
	if (!sign) return { timeZone: name && isKnownToIntl('en', name) ? name : undefined, offset: 0 };
	return { timeZone: 'UTC', offset: Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) };
});

/** Dates are in the interface's language, in the order of the device's region. */
const habitsOf = memoize((reported: string) => {
	// A browser may report a locale that isn't one, such as C.
	const deviceLocale = isKnownToIntl(reported) ? reported.replace(/-u-.*/, '') : 'en';
	const english = MONTH_FIRST.test(deviceLocale) ? 'en-US' : 'en-GB';
	const { hour12 } = new Intl.DateTimeFormat(deviceLocale, { hour: 'numeric' }).resolvedOptions();
	return { deviceLocale, locale: /^en\b/.test(deviceLocale) ? deviceLocale : english, hour12 };
});

/** Asks the system each time: Hermes caches its zone, so `Date` goes stale after travel. */
export function readZone(): Zone {
	return toZone(getCalendars()[0].timeZone);
}

export function readRegion(): Region {
	const { uses24hourClock, timeZone } = getCalendars()[0];
	const { deviceLocale, locale, hour12 } = habitsOf(getLocales()[0].languageTag);
	return {
		...toZone(timeZone),
		locale,
		hourCycle: (uses24hourClock ?? !hour12) ? 'h23' : 'h12',
		weekStart: readWeekStart(deviceLocale),
	};
}
