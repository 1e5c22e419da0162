import { type JSX, memo } from 'react';
import { View } from 'react-native';

import { DayDot, GridText } from '@/components/log/day-dot';
import { Labelled } from '@/components/ui/group';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { LOG_WORDS } from '@/constants/words/log';
import { selectDateFormats, selectRecentDays } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import { classNames } from '@/utils/class-names';

interface RecentDaysProps {
	readonly matterId: string;
}

export const RecentDays = memo(function RecentDays({ matterId }: RecentDaysProps): JSX.Element {
	const days = useAppSelector((state) => selectRecentDays(state, matterId));
	const dates = useAppSelector(selectDateFormats);

	return (
		<Labelled label={FOCUS_WORDS.recentDays}>
			<View className="flex-row">
				{days.map(({ date, entry }, index) => {
					const isToday = index === days.length - 1;
					return (
						<View
							key={date}
							accessible
							role="img"
							aria-label={LOG_WORDS.dot(dates.day(date, 'long'), entry?.outcome)}
							className={classNames(
								'flex-1 items-center gap-2 rounded-full py-2',
								isToday && 'bg-surface shadow-surface',
							)}
						>
							<DayDot outcome={entry?.outcome} />
							<GridText isStrong={isToday} text={dates.part(date, 'initial')} />
						</View>
					);
				})}
			</View>
		</Labelled>
	);
});
