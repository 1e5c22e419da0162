import type { JSX } from 'react';
import { View } from 'react-native';

import { FinishedMark } from '@/components/step/finished-mark';
import { AppText } from '@/components/ui/app-text';
import { STEP_WORDS } from '@/constants/words/steps';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { ChangeEvent } from '@/types/journal';
import { classNames } from '@/utils/class-names';

interface FinishedStepProps {
	readonly step: ChangeEvent;
	/** Draws the path on to the step below. */
	readonly isFollowed?: boolean;
}

export function FinishedStep({ step, isFollowed }: FinishedStepProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	return (
		<View accessible className="flex-row gap-3">
			<View className="items-center">
				<FinishedMark matterId={step.matterId} />
				{isFollowed && <View className="my-1 w-0.5 flex-1 rounded-full bg-separator" />}
			</View>
			<View className={classNames('flex-1', isFollowed && 'pb-4')}>
				<AppText kind="bookRow">{step.before}</AppText>
				<AppText kind="caption">{STEP_WORDS.finishedOn(dates.dayOf(step.at))}</AppText>
			</View>
		</View>
	);
}
