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
import { useLanguage } from '@/hooks/ui/use-language';
import { selectDateFormats, selectRecentDays } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { LocalDate, Outcome } from '@/types/journal';
import { classNames } from '@/utils/class-names';
import type { DateFormats } from '@/utils/date-format';
import { tapProps } from '@/utils/presses';

interface RecentDayProps {
	readonly date: LocalDate;
	readonly outcome: Outcome | undefined;
	/** Whether the matter had been set down by then. */
	readonly hasBegun: boolean;
	readonly isToday: boolean;
	readonly dates: DateFormats;
}

const RecentDay = memo(function RecentDay({
	date,
	outcome,
	hasBegun,
	isToday,
	dates,
}: RecentDayProps): JSX.Element {
	return (
		<View
			accessible
			role="img"
			aria-label={LOG_WORDS.dots[outcome ?? 'none'](dates.day(date, 'long'))}
			className={classNames(
				'flex-1 items-center justify-end gap-2 rounded-full py-2',
				isToday && 'bg-default',
			)}
		>
			{(outcome || hasBegun) && <DayDot outcome={outcome} />}
			<GridText isStrong={isToday} text={dates.part(date, 'initial')} />
		</View>
	);
});

function Dots({ matter }: MatterProps): JSX.Element[] {
	const days = useAppSelector((state) => selectRecentDays(state, matter.id));
	const dates = useAppSelector(selectDateFormats);
	const firstDay = useFirstDay(matter);

	return days.map(({ date, entry }, index) => (
		<RecentDay
			key={date}
			date={date}
			outcome={entry?.outcome}
			hasBegun={date >= firstDay}
			isToday={index === days.length - 1}
			dates={dates}
		/>
	));
}

export const RecentDays = memo(function RecentDays({ matter }: MatterProps): JSX.Element {
	useLanguage();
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
				<Dots matter={matter} />
			</View>
			<LastNote matterId={matter.id} />
		</Surface>
	);
});
