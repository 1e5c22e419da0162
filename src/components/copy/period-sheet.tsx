import { type JSX, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { DayPicker } from '@/components/copy/day-picker';
import { RadioRow } from '@/components/ui/rows';
import { ChoiceSheet } from '@/components/ui/sheet';
import { COPY_WORDS } from '@/constants/words/copy';
import type { CopyPeriod } from '@/types/copy';

const KINDS = ['all', 'week', 'month', 'since'] as const;

interface PeriodSheetProps {
	readonly period: CopyPeriod;
	readonly onClose: (chosen: CopyPeriod) => void;
}

export function PeriodSheet({ period, onClose }: PeriodSheetProps): JSX.Element {
	const [isPickingDay, setIsPickingDay] = useState(false);
	return (
		<ChoiceSheet
			title={isPickingDay ? COPY_WORDS.periods.since : COPY_WORDS.period}
			onClose={() => onClose(period)}
		>
			<ScrollView className="grow-0" contentContainerClassName="px-2 pb-4">
				{isPickingDay ? (
					<DayPicker
						chosen={period.kind === 'since' ? period.day : null}
						onPick={(day) => onClose({ kind: 'since', day })}
					/>
				) : (
					<View role="radiogroup" aria-label={COPY_WORDS.period}>
						{KINDS.map((kind) => (
							<RadioRow
								key={kind}

								isChosen={kind === period.kind}
								title={COPY_WORDS.periods[kind]}

								onPress={() =>
									kind === 'since' ? setIsPickingDay(true) : onClose({ kind })
								}
							/>
						))}
					</View>
				)}
			</ScrollView>
		</ChoiceSheet>
	);
}
