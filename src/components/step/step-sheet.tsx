import { type JSX, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { InlineField } from '@/components/matter/inline-field';
import type { MatterProps } from '@/components/matter/routed-matter';
import { FinishedMark } from '@/components/step/finished-mark';
import { AppText } from '@/components/ui/app-text';
import { PillButton } from '@/components/ui/pill-button';
import { RouteSheet } from '@/components/ui/sheet';
import { LeaveGuard } from '@/components/writing/leave-guard';
import { LIMITS } from '@/constants/limits';
import { STEP_WORDS } from '@/constants/words/steps';
import { stepName } from '@/constants/words/writing';
import { useStepForm } from '@/hooks/step/use-step-form';

export function StepSheet(props: MatterProps): JSX.Element {
	// As it was on opening, so that the sheet never offers to finish the step that it has just saved.
	const [matter] = useState(props.matter);
	const { field, exit, close } = useStepForm(matter);
	const { form } = field;
	const isFinishing = matter.firstStep !== null;

	return (
		<RouteSheet title={isFinishing ? STEP_WORDS.askNext : STEP_WORDS.add} onClose={close}>
			<LeaveGuard
				form={form}
				exit={exit}
				isGuarded={() => form.edits.isPending}
				mayLeave={form.keepNow}
			/>
			<ScrollView
				keyboardShouldPersistTaps="handled"
				className="grow-0"
				contentContainerClassName="gap-4 px-5 pt-2 pb-1"
			>
				{isFinishing && (
					<View className="flex-row gap-3 px-1">
						<FinishedMark matterId={matter.id} />
						<AppText kind="bookRow" numberOfLines={2} className="flex-1 text-muted">
							{matter.firstStep}
						</AppText>
					</View>
				)}
				<InlineField
					field={field}
					label={stepName({ hasFinishedStep: isFinishing || matter.hasFinishedStep })}
					placeholder={STEP_WORDS.prompt}
					hint={isFinishing && STEP_WORDS.optional}
					limit={LIMITS.firstStep}
					autoFocus
					blurOnSubmit
					enterKeyHint="done"
					onSubmitEditing={field.save}
				/>
			</ScrollView>
			<View className="px-5 pt-3 pb-4">
				<PillButton label={STEP_WORDS.save} onPress={field.save} />
			</View>
		</RouteSheet>
	);
}
