import { type JSX, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RowSeparator } from '@/components/ui/group';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { LOG_WORDS } from '@/constants/words/log';
import type { CalendarPaging } from '@/hooks/log/use-calendar';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { LocalDate } from '@/types/journal';
import { classNames } from '@/utils/class-names';
import { digits } from '@/utils/digits';
import { isFarDate, monthsOfYear, yearOf } from '@/utils/local-date';

interface ChoiceProps extends TouchableProps {
	readonly text: string;
	readonly isChosen: boolean;
	readonly isEmpty?: boolean;
}

function Choice({ text, isChosen, isEmpty, ...props }: ChoiceProps): JSX.Element {
	return (
		<Touchable
			className={classNames(
				'w-1/4 min-w-[2.8rem] items-center justify-center',
				isChosen && 'bg-default',
				props.disabled && 'opacity-30',
			)}
			{...props}
		>
			<AppText
				kind="secondary"
				maxFontSizeMultiplier={1.7}
				className={classNames(!isEmpty && 'font-medium text-foreground')}
			>
				{text}
			</AppText>
		</Touchable>
	);
}

interface MonthPickerProps extends Pick<CalendarPaging, 'month' | 'months'> {
	readonly onPick: (month: LocalDate) => void;
}

/** Offers only the years that hold something, so a date from a wrong clock adds just one. */
export function MonthPicker({ month, months, onPick }: MonthPickerProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const [year, setYear] = useState(yearOf(month));
	const known = [...months, month].sort();
	const [first = month, last = month] = [known[0], known.at(-1)];
	const years = [...new Set(known.map(yearOf))];

	return (
		<View className="gap-2 pt-2">
			{years.length > 1 && (
				<>
					<View
						role="radiogroup"
						aria-label={LOG_WORDS.years}
						className="flex-row flex-wrap"
					>
						{years.map((other) => (
							<Choice
								key={other}
								role="radio"
								aria-checked={other === year}
								text={isFarDate(other) ? other : digits(Number(other))}
								isChosen={other === year}
								onPress={() => setYear(other)}
							/>
						))}
					</View>
					<RowSeparator />
				</>
			)}
			<View className="flex-row flex-wrap">
				{monthsOfYear(year).map((other) => (
					<Choice
						key={other}
						text={dates.part(other, 'monthName')}
						isChosen={other === month}
						isEmpty={!months.includes(other)}
						disabled={other < first || other > last}
						onPress={() => onPick(other)}
					/>
				))}
			</View>
		</View>
	);
}
