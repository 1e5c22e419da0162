import { getCalendars, getLocales } from 'expo-localization';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import memoize from 'lodash/memoize';

import type { Language } from '@/constants/languages';
import { readWeekStart } from '@/services/week-start';
import type { Region, Zone } from '@/types/region';
import { currentLanguage } from '@/utils/language';

const FIXED_OFFSET = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;

/** The regions that put the month before the day. */
const MONTH_FIRST = /-(US|CA|PH|CN|TW|JP|KR|MN|HU|LT)\b/;

const REGION = /-([A-Z]{2}|\d{3})\b/;

function isKnownToIntl(locale: string, timeZone?: string): boolean {
	return !isError(attempt(() => new Intl.DateTimeFormat(locale, { timeZone })));
}

/** A phone may report a bare offset, such as GMT+08:00, or a name that `Intl` would throw on. */
const toZone = memoize((name: string | null): Zone => {
	const [, sign, hours, minutes = 0] = FIXED_OFFSET.exec(name ?? '') ?? [];
	if (!sign) return { timeZone: name && isKnownToIntl('en', name) ? name : undefined, offset: 0 };
	return { timeZone: 'UTC', offset: Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) };
});

const habitsOf = memoize((reported: string) => {
	// A browser may report a locale that isn't one, such as C.
	const deviceLocale = isKnownToIntl(reported) ? reported.replace(/-u-.*/, '') : 'en';
	const { hour12 } = new Intl.DateTimeFormat(deviceLocale, { hour: 'numeric' }).resolvedOptions();
	return { deviceLocale, hour12 };
});

function inRegionOf(deviceLocale: string, language: Language): string {
	if (language.startsWith('en')) {
		if (/^en\b/.test(deviceLocale)) return deviceLocale;
		return MONTH_FIRST.test(deviceLocale) ? 'en-US' : 'en-GB';
	}
	const locale = language.replace(REGION, '') + (REGION.exec(deviceLocale)?.[0] ?? '');
	// Android would give Saudi dates by the Hijri calendar. Kuwait's are the same in all else.
	return locale === 'ar-SA' ? 'ar-KW' : locale;
}

/** Dates and numbers are in the interface's language, as the device's region writes it. */
export function localeFor(language: Language): string {
	return inRegionOf(habitsOf(getLocales()[0].languageTag).deviceLocale, language);
}

/** Asks the system each time: Hermes caches its zone, so `Date` goes stale after travel. */
export function readZone(): Zone {
	return toZone(getCalendars()[0].timeZone);
}

export function readRegion(): Region {
	const { uses24hourClock, timeZone } = getCalendars()[0];
	const { deviceLocale, hour12 } = habitsOf(getLocales()[0].languageTag);
	return {
		...toZone(timeZone),
		locale: inRegionOf(deviceLocale, currentLanguage()),
		hourCycle: (uses24hourClock ?? !hour12) ? 'h23' : 'h12',
		weekStart: readWeekStart(deviceLocale),
	};
}
