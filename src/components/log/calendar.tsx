import { Surface } from 'heroui-native/surface';
import { type JSX, type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BlankDay } from '@/components/log/calendar-day';
import { GridText } from '@/components/log/day-dot';
import { MonthBar } from '@/components/log/month-bar';
import { MonthPicker } from '@/components/log/month-picker';
import type { CalendarPaging } from '@/hooks/log/use-calendar';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { LocalDate } from '@/types/journal';
import { firstOfMonth, weeksOfMonth } from '@/utils/local-date';

interface CalendarProps extends PropsWithChildren {
	readonly paging: CalendarPaging;
	/** The first day that could have had an entry. */
	readonly since?: LocalDate;
	/** Gives nothing for a day that holds nothing. */
	readonly renderDay: (date: LocalDate) => ReactNode;
}

/** A month as a card. Its children follow the last week. */
export function Calendar({ paging, since, renderDay, children }: CalendarProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const weekStart = useAppSelector((state) => state.clock.weekStart);
	const [isPicking, setIsPicking] = useState(false);
	const { month, months } = paging;
	const weeks = weeksOfMonth(month, weekStart);

	function handlePick(picked: LocalDate): void {
		paging.turnTo(picked);
		setIsPicking(false);
	}

	return (
		<Surface className="mb-1 p-0">
			<View className="p-2">
				<MonthBar
					paging={paging}
					isPicking={isPicking}
					onToggle={() => setIsPicking(!isPicking)}
				/>
				{isPicking ? (
					<MonthPicker key={month} month={month} months={months} onPick={handlePick} />
				) : (
					<>
						<View aria-hidden className="flex-row py-2">
							{weeks[0]?.map((date) => (
								<View key={date} className="flex-1">
									<GridText text={dates.part(date, 'initial')} />
								</View>
							))}
						</View>
						{weeks.map((week) => (
							<View key={week[0]} className="flex-row">
								{week.map((date) => (
									<View key={date} className="flex-1">
										{firstOfMonth(date) === month &&
											(renderDay(date) ?? (
												<BlankDay date={date} since={since} />
											))}
									</View>
								))}
							</View>
						))}
					</>
				)}
			</View>
			{!isPicking && children}
		</Surface>
	);
}
