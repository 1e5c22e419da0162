import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RowSeparator } from '@/components/ui/group';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { selectDateFormats, selectEntriesOf } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

interface LastNoteProps {
	readonly matterId: string;
}

/** Where the person left off. Today's note is in its own field already. */
export function LastNote({ matterId }: LastNoteProps): JSX.Element | null {
	const dates = useAppSelector(selectDateFormats);
	const entry = useAppSelector((state) =>
		selectEntriesOf(state, matterId).find(
			({ note, localDate }) => note && localDate < state.clock.today,
		),
	);
	if (!entry) return null;

	return (
		<>
			<RowSeparator />
			<View accessible className="gap-1 p-4">
				<AppText kind="caption">
					{FOCUS_WORDS.lastNote(dates.day(entry.localDate, 'full'))}
				</AppText>
				<AppText kind="bookRow">{entry.note}</AppText>
			</View>
		</>
	);
}
