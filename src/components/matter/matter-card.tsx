import { router } from 'expo-router';
import { Surface } from 'heroui-native/surface';
import { type JSX, memo } from 'react';
import { View } from 'react-native';

import { StatusMarks } from '@/components/matter/status-marks';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { NoteExcerpt } from '@/components/writing/note-excerpt';
import { selectIsInFocus } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { Matter } from '@/types/journal';

interface MatterCardProps {
	readonly matter: Matter;
	readonly query: string;
}

export const MatterCard = memo(function MatterCard({
	matter,
	query,
}: MatterCardProps): JSX.Element {
	const isInFocus = useAppSelector((state) => selectIsInFocus(state, matter.id));
	return (
		<Surface className="mx-4 mb-3 p-0">
			<Touchable
				onPress={() => router.navigate(`/matter?id=${matter.id}`)}
				className="gap-3 p-4"
			>
				<View className="gap-1">
					<AppText kind="bookRow">{matter.title}</AppText>
					{matter.firstStep ? (
						<AppText kind="secondary" numberOfLines={1}>
							{matter.firstStep}
						</AppText>
					) : null}
					<NoteExcerpt text={matter.note} query={query} title={matter.title} />
				</View>
				<StatusMarks status={matter.status} isInFocus={isInFocus} />
			</Touchable>
		</Surface>
	);
});
