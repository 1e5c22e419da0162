import { getCalendars } from 'expo-localization';

/** expo-localization counts from Sunday as 1. */
export function readWeekStart(_locale: string): number {
	return (getCalendars()[0].firstWeekday ?? 2) - 1;
}
