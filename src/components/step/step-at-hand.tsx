import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { View } from 'react-native';

import type { MatterProps } from '@/components/matter/routed-matter';
import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { PillButton } from '@/components/ui/pill-button';
import { Touchable } from '@/components/ui/touchable';
import { STEP_WORDS } from '@/constants/words/steps';
import { stepName } from '@/constants/words/writing';
import { useUnsavedText } from '@/hooks/matter/use-matter-field';

function openSheet(matterId: string): void {
	router.navigate(`/step?id=${matterId}`);
}

export function StepAtHand({ matter }: MatterProps): JSX.Element {
	const isBegun = useUnsavedText(matter.id, 'nextStep') !== undefined;
	return (
		<>
			{matter.firstStep !== null && (
				<View className="gap-1">
					<AppText kind="label">{stepName(matter)}</AppText>
					<AppText selectable kind="bookRow">
						{matter.firstStep}
					</AppText>
				</View>
			)}
			{isBegun && matter.status === 'active' && (
				<AppText kind="caption">{STEP_WORDS.begun}</AppText>
			)}
		</>
	);
}

export function StepRing({ matter }: MatterProps): JSX.Element {
	return (
		<Touchable
			aria-label={STEP_WORDS.finish}
			onPress={() => openSheet(matter.id)}
			className="size-12 items-center justify-center"
		>
			<View className="size-9 items-center justify-center rounded-full border-[1.5px] border-muted">
				<Glyph icon={Check} size={16} />
			</View>
		</Touchable>
	);
}

export function StepButton({ matter }: MatterProps): JSX.Element {
	return (
		<PillButton
			variant="tertiary"
			size="sm"
			label={matter.firstStep ? STEP_WORDS.finish : STEP_WORDS.add}
			leading={<Glyph icon={matter.firstStep ? Check : Plus} size={16} colour="foreground" />}
			onPress={() => openSheet(matter.id)}
			className="self-start px-4"
		/>
	);
}
