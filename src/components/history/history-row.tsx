import { type JSX, memo } from 'react';
import { View } from 'react-native';

import { TextEdit } from '@/components/history/text-edit';
import { AppText } from '@/components/ui/app-text';
import { EDIT_WORDS } from '@/constants/words/history-edits';
import { describeEvent, needsMarks } from '@/rules/views/history';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { ChangeEvent } from '@/types/journal';
import { isolate } from '@/utils/direction';
import { separator } from '@/utils/language';
import { unbroken } from '@/utils/text';

interface HistoryRowProps {
	readonly event: ChangeEvent;
}

export const HistoryRow = memo(function HistoryRow({ event }: HistoryRowProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const isMarked = needsMarks(event);

	return (
		<View className="gap-2 p-4">
			<AppText className="text-sm">
				{isMarked
					? EDIT_WORDS[event.field ?? 'note'].edited()
					: describeEvent(event, dates)}
				<AppText kind="secondary">
					{separator()}
					{isolate(unbroken(dates.dayAndTime(event.at)))}
				</AppText>
			</AppText>
			{isMarked && (
				<TextEdit key={event.id} before={event.before ?? ''} after={event.after ?? ''} />
			)}
		</View>
	);
});
