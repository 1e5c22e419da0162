import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';

import { DayDot, GridText } from '@/components/log/day-dot';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { LOG_WORDS } from '@/constants/words/log';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { LocalDate, Outcome } from '@/types/journal';
import { classNames } from '@/utils/class-names';
import { digits } from '@/utils/digits';
import { toUtcDate } from '@/utils/local-date';

const CELL = 'min-h-12 min-w-0 items-center justify-center gap-1 rounded-2xl';
const MARK = 'h-3.5 justify-center';

const numberOf = (date: LocalDate): string => digits(toUtcDate(date).getDate());

interface BlankDayProps {
	readonly date: LocalDate;
	readonly since?: LocalDate;
}

/** A day to come, or one before the beginning, is a bare number: it could have had no entry. */
export function BlankDay({ date, since = date }: BlankDayProps): JSX.Element {
	const day = useAppSelector(selectDateFormats).day(date, 'long');
	const isInSpan = useAppSelector(({ clock }) => date >= since && date <= clock.today);
	return (
		<View
			accessible
			role="img"
			aria-label={isInSpan ? LOG_WORDS.dots.none(day) : day}
			className={CELL}
		>
			<GridText text={numberOf(date)} />
			<View className={MARK}>{isInSpan && <DayDot outcome={undefined} />}</View>
		</View>
	);
}

interface CalendarDayProps extends TouchableProps {
	readonly date: LocalDate;
	readonly outcome?: Outcome;
	/** Stands in for the dot, on a day that holds something other than an answer. */
	readonly mark?: ReactNode;
	readonly isChosen: boolean;
}

export function CalendarDay({
	date,
	outcome,
	mark,
	isChosen,
	...props
}: CalendarDayProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	return (
		<Touchable
			aria-label={LOG_WORDS.dots[outcome ?? 'none'](dates.day(date, 'long'))}
			className={classNames(CELL, isChosen && 'bg-default')}
			{...props}
		>
			<GridText isStrong text={numberOf(date)} />
			<View className={MARK}>{mark ?? <DayDot outcome={outcome} />}</View>
		</Touchable>
	);
}
