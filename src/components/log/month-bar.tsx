import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { LOG_WORDS } from '@/constants/words/log';
import type { CalendarPaging } from '@/hooks/log/use-calendar';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

interface MonthBarProps {
	readonly paging: CalendarPaging;
	readonly isPicking: boolean;
	readonly onToggle: () => void;
}

export function MonthBar({ paging, isPicking, onToggle }: MonthBarProps): JSX.Element {
	const { month, hasEarlier, hasLater, turn } = paging;
	const name = useAppSelector(selectDateFormats).part(month, 'month');
	const title = (
		<AppText aria-live="polite" kind="strong" className="max-w-full text-center">
			{name}
		</AppText>
	);

	return (
		<View className="flex-row items-center">
			<IconButton
				isRepeatable
				icon={ChevronLeft}
				label={LOG_WORDS.earlier}
				disabled={!hasEarlier}
				onPress={() => turn(-1)}
			/>
			<View className="flex-1">
				{hasEarlier || hasLater || isPicking ? (
					<Touchable
						aria-label={LOG_WORDS.chooseMonth(name)}
						aria-expanded={isPicking}
						onPress={onToggle}
						className="flex-row flex-wrap content-center items-center justify-center gap-x-1"
					>
						{title}
						<Glyph icon={isPicking ? ChevronUp : ChevronDown} size={16} />
					</Touchable>
				) : (
					title
				)}
			</View>
			<IconButton
				isRepeatable
				icon={ChevronRight}
				label={LOG_WORDS.later}
				disabled={!hasLater}
				onPress={() => turn(1)}
			/>
		</View>
	);
}
