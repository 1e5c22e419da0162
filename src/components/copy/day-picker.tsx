import { type JSX, useMemo } from 'react';
import { View } from 'react-native';

import { Calendar } from '@/components/log/calendar';
import { CalendarDay } from '@/components/log/calendar-day';
import { useCalendar } from '@/hooks/log/use-calendar';
import { monthsWritten } from '@/rules/files/readable-copy/period';
import { toWholeJournal } from '@/rules/open-journal';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { LocalDate } from '@/types/journal';
import { firstOfMonth } from '@/utils/local-date';

interface DayPickerProps {
	readonly chosen: LocalDate | null;
	readonly onPick: (day: LocalDate) => void;
}

/** Offers every day from the journal's first month until today. */
export function DayPicker({ chosen, onPick }: DayPickerProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const journal = useAppSelector((state) => state.journal);
	const clock = useAppSelector((state) => state.clock);
	const months = useMemo(
		() => monthsWritten(toWholeJournal(journal), clock.today, clock),
		[journal, clock],
	);
	const paging = useCalendar(months, firstOfMonth(chosen ?? clock.today));

	const renderDay = (day: LocalDate): JSX.Element | null =>
		day > clock.today ? null : (
			<CalendarDay
				date={day}
				aria-label={dates.day(day, 'long')}
				mark={false}
				isChosen={day === chosen}
				onPress={() => onPick(day)}
			/>
		);

	return (
		// As tall as six weeks, so that the arrows stay under the finger.
		<View className="min-h-100 pt-1">
			<Calendar paging={paging} renderDay={renderDay} />
		</View>
	);
}
