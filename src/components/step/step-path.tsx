import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { JSX } from 'react';
import { View } from 'react-native';

import type { MatterProps } from '@/components/matter/routed-matter';
import { FinishedStep } from '@/components/step/finished-step';
import { StepAtHand, StepButton } from '@/components/step/step-at-hand';
import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { Labelled } from '@/components/ui/group';
import { TaskStatus } from '@/components/ui/task-status';
import { Touchable } from '@/components/ui/touchable';
import { STEP_WORDS } from '@/constants/words/steps';
import { useFinishedSteps } from '@/hooks/step/use-finished-steps';
import { classNames } from '@/utils/class-names';

const SHOWN = 5;

/** The latest finished steps, leading to the one at hand. */
export function StepPath({ matter }: MatterProps): JSX.Element | null {
	const { steps, failure } = useFinishedSteps(matter);
	const isActive = matter.status === 'active';
	const hasOpenEnd = isActive || matter.firstStep !== null;
	if (!hasOpenEnd && !matter.hasFinishedStep) return null;

	return (
		<Labelled label={STEP_WORDS.title}>
			<TaskStatus progress={null} failure={failure} />
			<View className="px-1 pt-2">
				{steps.length > SHOWN && (
					<Touchable
						onPress={() => router.navigate(`/matter/steps?id=${matter.id}`)}
						className="-mt-3 flex-row items-center gap-3 rounded-xl"
					>
						<Glyph icon={EllipsisVertical} size={24} />
						<AppText className="flex-1 font-medium text-sm">
							{STEP_WORDS.earlier}
						</AppText>
					</Touchable>
				)}
				{steps.slice(-SHOWN).map((step) => (
					<FinishedStep
						key={step.id}
						step={step}
						isFollowed={hasOpenEnd || step !== steps.at(-1)}
					/>
				))}
				{hasOpenEnd && (
					<View
						className={classNames(
							'flex-row gap-3',
							!matter.firstStep && 'items-center',
						)}
					>
						<View className="size-6 items-center justify-center rounded-full bg-default">
							<View className="size-2 rounded-full bg-muted" />
						</View>
						<View className={classNames('flex-1 gap-3', matter.firstStep && 'pt-1')}>
							<StepAtHand matter={matter} />
							{isActive && <StepButton matter={matter} />}
						</View>
					</View>
				)}
			</View>
		</Labelled>
	);
}
