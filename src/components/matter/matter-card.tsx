import { Surface } from 'heroui-native/surface';
import { type JSX, memo } from 'react';
import { View } from 'react-native';

import { MatterMark } from '@/components/matter/matter-colour';
import { StatusMarks } from '@/components/matter/status-marks';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { NoteExcerpt } from '@/components/writing/note-excerpt';
import { useOpenMatter } from '@/hooks/matter/use-open-matter';
import { listedAt, type MatterOrder } from '@/rules/views/lists';
import { selectDateFormats, selectIsInFocus } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { Matter } from '@/types/journal';

interface MatterCardProps {
	readonly matter: Matter;
	/** Not the search itself, each key of which would redraw every card. */
	readonly excerpt: string | null;
	readonly order: MatterOrder;
}

export const MatterCard = memo(function MatterCard({
	matter,
	excerpt,
	order,
}: MatterCardProps): JSX.Element {
	const open = useOpenMatter(matter.id);
	const isInFocus = useAppSelector((state) => selectIsInFocus(state, matter.id));
	const dates = useAppSelector(selectDateFormats);
	const line = matter.closingWords ?? matter.firstStep;
	return (
		<Surface className="mx-4 mb-3 p-0">
			<Touchable onPress={open} className="gap-3 p-4">
				<View className="gap-1">
					<AppText kind="bookRow">{matter.title}</AppText>
					{line ? (
						<AppText kind="secondary" numberOfLines={matter.closingWords ? 2 : 1}>
							{line}
						</AppText>
					) : null}
					<NoteExcerpt excerpt={excerpt} />
				</View>
				<View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
					<MatterMark matterId={matter.id} />
					<AppText kind="caption" className="grow">
						{dates.dayOf(listedAt(matter, order))}
					</AppText>
					<StatusMarks status={matter.status} isInFocus={isInFocus} />
				</View>
			</Touchable>
		</Surface>
	);
});
