import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { InfoRow } from '@/components/ui/rows';
import { DAMAGE_WORDS } from '@/constants/words/damage';
import { describeContents, describePeriod } from '@/rules/views/damage';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { DamagedValue } from '@/types/damage';

const MOST_NAMED = 3;

interface DamagedPartProps {
	readonly value: DamagedValue;
}

export function DamagedPart({ value }: DamagedPartProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const matters = useAppSelector((state) => state.journal.matters);
	const affected = matters.filter(({ id }) => value.historyOf.includes(id));

	return (
		<View>
			<InfoRow title={describeContents(value)} line={describePeriod(value, dates)} />
			{affected.length > 0 && (
				<View className="-mt-2 gap-1 px-4 pb-4">
					<AppText kind="secondary">{DAMAGE_WORDS.historyOf}</AppText>
					{affected.slice(0, MOST_NAMED).map(({ id, title }) => (
						<AppText key={id} kind="bookRow">
							{title}
						</AppText>
					))}
					{affected.length > MOST_NAMED && (
						<AppText kind="secondary">
							{DAMAGE_WORDS.moreMatters(affected.length - MOST_NAMED)}
						</AppText>
					)}
				</View>
			)}
		</View>
	);
}
