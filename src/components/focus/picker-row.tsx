import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { View } from 'react-native';

import { MatterMark } from '@/components/matter/matter-colour';
import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { RowSeparator } from '@/components/ui/group';
import { Touchable } from '@/components/ui/touchable';
import { NoteExcerpt } from '@/components/writing/note-excerpt';
import { MATTER_WORDS } from '@/constants/words/matters';
import { matchExcerpt } from '@/rules/views/excerpt';
import { selectIsInFocus } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { Matter } from '@/types/journal';

interface PickerRowProps {
	readonly matter: Matter;
	readonly query: string;
	readonly isFirst: boolean;
	readonly onPress: () => void;
}

export function PickerRow({ matter, query, isFirst, onPress }: PickerRowProps): JSX.Element {
	const isInFocus = useAppSelector((state) => selectIsInFocus(state, matter.id));
	return (
		<View className="px-2">
			{!isFirst && <RowSeparator />}
			<Touchable onPress={onPress} className="flex-row items-center gap-3 p-4">
				<MatterMark matterId={matter.id} />
				<View className="flex-1">
					<AppText kind="bookRow">{matter.title}</AppText>
					{matter.firstStep ? (
						<AppText kind="secondary" numberOfLines={2}>
							{matter.firstStep}
						</AppText>
					) : null}
					<NoteExcerpt
						excerpt={query && matchExcerpt(matter.note, query, matter.title)}
					/>
				</View>
				{isInFocus && (
					<View collapsable={false} role="img" aria-label={MATTER_WORDS.inFocus}>
						<Glyph icon={Check} colour="foreground" />
					</View>
				)}
			</Touchable>
		</View>
	);
}
