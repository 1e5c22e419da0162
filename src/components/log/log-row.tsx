import type { JSX } from 'react';
import { View } from 'react-native';

import { DayDot } from '@/components/log/day-dot';
import { AppText } from '@/components/ui/app-text';
import { LOG_WORDS } from '@/constants/words/log';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { DailyEntry } from '@/types/journal';

interface LogRowProps {
	readonly entry: DailyEntry;
}

export function LogRow({ entry }: LogRowProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	return (
		<View accessible className="gap-1 p-4">
			<View className="flex-row items-center gap-3">
				<DayDot outcome={entry.outcome} />
				<View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
					<AppText className="shrink font-medium text-sm">
						{dates.day(entry.localDate, 'full')}
					</AppText>
					<AppText kind="secondary">{LOG_WORDS.outcomes[entry.outcome]}</AppText>
				</View>
			</View>
			{entry.note ? (
				<AppText kind="bookRow" className="ps-6.5">
					{entry.note}
				</AppText>
			) : null}
		</View>
	);
}
