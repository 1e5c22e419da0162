import groupBy from 'lodash/groupBy';
import { type JSX, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Calendar } from '@/components/log/calendar';
import { CalendarDay } from '@/components/log/calendar-day';
import { LogRow } from '@/components/log/log-row';
import { RowSeparator } from '@/components/ui/group';
import { useCalendar } from '@/hooks/log/use-calendar';
import type { DailyEntry, LocalDate } from '@/types/journal';
import { firstOfMonth } from '@/utils/local-date';

interface MonthCalendarProps {
	/** Newest first. */
	readonly entries: readonly DailyEntry[];
	/** The day on which the matter began. */
	readonly since?: LocalDate;
}

/** One matter's calendar. A day opens its entry beneath the weeks. */
export function MonthCalendar({ entries, since }: MonthCalendarProps): JSX.Element {
	const byMonth = useMemo(
		() => groupBy(entries, ({ localDate }) => firstOfMonth(localDate)),
		[entries],
	);
	const paging = useCalendar(Object.keys(byMonth));
	const [openDate, setOpenDate] = useState<LocalDate | null>(null);

	const entryOn = (date: LocalDate | null): DailyEntry | undefined =>
		byMonth[paging.month]?.find(({ localDate }) => localDate === date);
	const openEntry = entryOn(openDate);

	function renderDay(date: LocalDate): JSX.Element | null {
		const entry = entryOn(date);
		if (!entry) return null;
		const isOpen = date === openDate;
		return (
			<CalendarDay
				date={date}
				outcome={entry.outcome}
				isChosen={isOpen}
				aria-expanded={isOpen}
				accessibilityHint={entry.note}
				onPress={() => setOpenDate(isOpen ? null : date)}
			/>
		);
	}

	return (
		<Calendar paging={paging} since={since} renderDay={renderDay}>
			<View role="status">
				{openEntry && (
					<>
						<RowSeparator />
						<LogRow entry={openEntry} />
					</>
				)}
			</View>
		</Calendar>
	);
}
