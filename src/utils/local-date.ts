import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { YEARS } from '@/constants/limits';
import type { Instant, LocalDate } from '@/types/journal';

/** Days are reckoned in UTC, where no change of clocks can skip or repeat one. */
export function toUtcDate(date: LocalDate): Date {
	return new UTCDateMini(date);
}

/** Dates are cut from the end, here and below, since a year past 9999 is written longer. */
export function utcDayOf(date: Date): LocalDate {
	return date.toISOString().slice(0, -'T00:00:00.000Z'.length);
}

export function isRealDate(date: string): boolean {
	return new Date(date).toJSON()?.startsWith(date) ?? false;
}

/** Whether it is outside the years that any real clock gives. */
export function isFarDate(date: LocalDate | Instant): boolean {
	const year = parseInt(date, 10);
	return year < YEARS.first || year > YEARS.last;
}

export function yearOf(date: LocalDate): string {
	return date.slice(0, -'-01-01'.length);
}

export function firstOfMonth(date: LocalDate): LocalDate {
	return `${date.slice(0, -'-01'.length)}-01`;
}

export function shiftDays(date: LocalDate, days: number): LocalDate {
	return utcDayOf(addDays(toUtcDate(date), days));
}

export function shiftMonths(date: LocalDate, months: number): LocalDate {
	return utcDayOf(addMonths(toUtcDate(date), months));
}

export function daysFrom(first: LocalDate, length: number): LocalDate[] {
	return Array.from({ length }, (_, index) => shiftDays(first, index));
}

/** The first day of each. */
export function monthsOfYear(year: string): LocalDate[] {
	return Array.from({ length: 12 }, (_, index) => shiftMonths(`${year}-01-01`, index));
}

/** The whole weeks that cover a month. `weekStart` counts from Sunday, which is 0. */
export function weeksOfMonth(first: LocalDate, weekStart: number): LocalDate[][] {
	const lead = (toUtcDate(first).getDay() - weekStart + 7) % 7;
	const length = Math.ceil((lead + getDaysInMonth(toUtcDate(first))) / 7);
	return Array.from({ length }, (_, week) => daysFrom(shiftDays(first, week * 7 - lead), 7));
}
