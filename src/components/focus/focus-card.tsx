import { router } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type JSX, memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { RowCard } from '@/components/ui/group';
import { Touchable } from '@/components/ui/touchable';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { FIELD_NAMES } from '@/constants/words/writing';
import type { Matter } from '@/types/journal';

interface FocusCardProps {
	readonly matter: Matter;
}

export const FocusCard = memo(function FocusCard({ matter }: FocusCardProps): JSX.Element {
	return (
		<RowCard>
			<Touchable
				onPress={() => router.navigate(`/matter?id=${matter.id}`)}
				className="gap-3 p-4"
			>
				<AppText kind="book" className="text-xl leading-[2rem]">
					{matter.title}
				</AppText>
				{matter.firstStep ? (
					<View className="gap-1">
						<AppText kind="label">{FIELD_NAMES.firstStep}</AppText>
						<AppText kind="bookRow">{matter.firstStep}</AppText>
					</View>
				) : null}
			</Touchable>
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
