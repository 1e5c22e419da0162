import { router } from 'expo-router';
import { Surface } from 'heroui-native/surface';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type JSX, memo } from 'react';
import { View } from 'react-native';

import { LastNote } from '@/components/focus/last-note';
import { DayDot, GridText } from '@/components/log/day-dot';
import type { MatterProps } from '@/components/matter/routed-matter';
import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { Touchable } from '@/components/ui/touchable';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { LOG_WORDS } from '@/constants/words/log';
import { useFirstDay } from '@/hooks/log/use-first-day';
import { selectDateFormats, selectRecentDays } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import { classNames } from '@/utils/class-names';
import { tapProps } from '@/utils/presses';

export const RecentDays = memo(function RecentDays({ matter }: MatterProps): JSX.Element {
	const days = useAppSelector((state) => selectRecentDays(state, matter.id));
	const dates = useAppSelector(selectDateFormats);
	const firstDay = useFirstDay(matter);
	const openLog = (): void => router.navigate(`/matter/log?id=${matter.id}`);

	return (
		<Surface className="p-0">
			<Touchable
				accessibilityHint={LOG_WORDS.all}
				onPress={openLog}
				className="flex-row items-center gap-3 px-4"
			>
				<AppText kind="label" className="flex-1">
					{FOCUS_WORDS.recentDays}
				</AppText>
				<Glyph icon={ChevronRight} size={16} />
			</Touchable>
			{/* Outside the button, whose contents a screen reader wouldn't visit one by one. */}
			<View className="flex-row px-2 pb-3 web:cursor-pointer" {...tapProps(openLog)}>
				{days.map(({ date, entry }, index) => {
					const isToday = index === days.length - 1;
					return (
						<View
							key={date}
							accessible
							role="img"
							aria-label={LOG_WORDS.dots[entry?.outcome ?? 'none'](
								dates.day(date, 'long'),
							)}
							className={classNames(
								'flex-1 items-center justify-end gap-2 rounded-full py-2',
								isToday && 'bg-default',
							)}
						>
							{(entry || date >= firstDay) && <DayDot outcome={entry?.outcome} />}
							<GridText isStrong={isToday} text={dates.part(date, 'initial')} />
						</View>
					);
				})}
			</View>
			<LastNote matterId={matter.id} />
		</Surface>
	);
});
