import { Surface } from 'heroui-native/surface';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type JSX, useState } from 'react';
import { View } from 'react-native';

import { CalendarDay } from '@/components/log/calendar-day';
import { GridText } from '@/components/log/day-dot';
import { LogRow } from '@/components/log/log-row';
import { AppText } from '@/components/ui/app-text';
import { RowSeparator } from '@/components/ui/group';
import { IconButton } from '@/components/ui/icon-button';
import { LOG_WORDS } from '@/constants/words/log';
import { useCalendar } from '@/hooks/log/use-calendar';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { DailyEntry, LocalDate } from '@/types/journal';
import { firstOfMonth } from '@/utils/local-date';

interface MonthCalendarProps {
	readonly entries: readonly DailyEntry[];
}

export function MonthCalendar({ entries }: MonthCalendarProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const { month, weeks, days, hasEarlier, hasLater, turn } = useCalendar(entries);
	const [openDate, setOpenDate] = useState<LocalDate | null>(null);
	const openEntry = days.get(openDate);

	return (
		<Surface className="mb-1 p-0">
			<View className="p-2">
				<View className="flex-row items-center">
					<IconButton
						isRepeatable
						icon={ChevronLeft}
						label={LOG_WORDS.earlier}
						disabled={!hasEarlier}
						onPress={() => turn(-1)}
					/>
					<AppText aria-live="polite" kind="strong" className="flex-1 text-center">
						{dates.part(month, 'month')}
					</AppText>
					<IconButton
						isRepeatable
						icon={ChevronRight}
						label={LOG_WORDS.later}
						disabled={!hasLater}
						onPress={() => turn(1)}
					/>
				</View>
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
								{firstOfMonth(date) === month && (
									<CalendarDay
										date={date}
										entry={days.get(date)}
										isOpen={date === openDate}
										onPress={() => setOpenDate(date === openDate ? null : date)}
									/>
								)}
							</View>
						))}
					</View>
				))}
			</View>
			<View role="status">
				{openEntry && (
					<>
						<RowSeparator />
						<LogRow entry={openEntry} />
					</>
				)}
			</View>
		</Surface>
	);
}
