import { router } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type JSX, memo } from 'react';
import { View } from 'react-native';

import { MatterHills } from '@/components/matter/matter-colour';
import type { MatterProps } from '@/components/matter/routed-matter';
import { StepAtHand, StepButton, StepRing } from '@/components/step/step-at-hand';
import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { RowCard } from '@/components/ui/group';
import { Touchable } from '@/components/ui/touchable';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { useOpenMatter } from '@/hooks/matter/use-open-matter';
import { useLanguage } from '@/hooks/ui/use-language';

export const FocusCard = memo(function FocusCard({ matter }: MatterProps): JSX.Element {
	const open = useOpenMatter(matter.id);
	useLanguage();
	return (
		<RowCard>
			<View>
				<MatterHills matterId={matter.id} className="rounded-t-3xl" />
				<Touchable onPress={open} className="px-4 pt-3 pb-2">
					<AppText kind="book" className="text-xl leading-[2rem]">
						{matter.title}
					</AppText>
				</Touchable>
				<View className="flex-row items-center gap-2 pe-2.5 pb-3 ps-4">
					<View className="flex-1 gap-2">
						<StepAtHand matter={matter} />
						{matter.firstStep === null && <StepButton matter={matter} />}
					</View>
					{matter.firstStep !== null && <StepRing matter={matter} />}
				</View>
			</View>
			<Touchable
				onPress={() => router.navigate('/picker')}
				className="flex-row items-center gap-3 px-4 py-3"
			>
				<AppText kind="secondary" className="flex-1">
					{FOCUS_WORDS.chooseAnother}
				</AppText>
				<Glyph icon={ChevronsUpDown} size={16} />
			</Touchable>
		</RowCard>
	);
});
