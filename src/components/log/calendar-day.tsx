import type { JSX } from 'react';
import { View } from 'react-native';

import { DayDot, GridText } from '@/components/log/day-dot';
import { Touchable } from '@/components/ui/touchable';
import { LOG_WORDS } from '@/constants/words/log';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { DailyEntry, LocalDate } from '@/types/journal';
import { classNames } from '@/utils/class-names';
import { toUtcDate } from '@/utils/local-date';

const CELL = 'min-h-12 min-w-0 items-center justify-center gap-1 rounded-2xl';

interface CalendarDayProps {
	readonly date: LocalDate;
	readonly entry: DailyEntry | undefined;
	readonly isOpen: boolean;
	readonly onPress: () => void;
}

export function CalendarDay({ date, entry, isOpen, onPress }: CalendarDayProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const label = LOG_WORDS.dot(dates.day(date, 'long'), entry?.outcome);
	const face = (
		<>
			<GridText isStrong={entry !== undefined} text={String(toUtcDate(date).getDate())} />
			<DayDot outcome={entry?.outcome} />
		</>
	);

	if (!entry)
		return (
			<View accessible role="img" aria-label={label} className={CELL}>
				{face}
			</View>
		);
	return (
		<Touchable
			aria-label={label}
			aria-expanded={isOpen}
			accessibilityHint={entry.note}
			onPress={onPress}
			className={classNames(CELL, isOpen && 'bg-default')}
		>
			{face}
		</Touchable>
	);
}
