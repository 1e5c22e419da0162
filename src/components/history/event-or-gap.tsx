import { router } from 'expo-router';
import type { JSX } from 'react';

import { HistoryRow } from '@/components/history/history-row';
import { LinkRow } from '@/components/ui/rows';
import { DAMAGE_WORDS } from '@/constants/words/damage';
import { describePeriod, type HistoryLine } from '@/rules/views/damage';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

interface EventOrGapProps {
	readonly line: HistoryLine;
}

export function EventOrGap({ line }: EventOrGapProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	if (!('gap' in line)) return <HistoryRow event={line} />;
	return (
		<LinkRow
			title={DAMAGE_WORDS.gap}
			line={describePeriod(line.gap, dates)}
			onPress={() => router.navigate('/damage')}
		/>
	);
}
