import { router } from 'expo-router';
import { type JSX, useState } from 'react';
import { View } from 'react-native';

import { ClosingWords } from '@/components/matter/closing-words';
import type { MatterProps } from '@/components/matter/routed-matter';
import { AppText, Heading } from '@/components/ui/app-text';
import { RowCard } from '@/components/ui/group';
import { LinkRow } from '@/components/ui/rows';
import { ENDING_WORDS } from '@/constants/words/ending';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import { unbroken } from '@/utils/text';

interface MatterEndingProps extends MatterProps {
	readonly isInFocus: boolean;
}

export function MatterEnding({ matter, isInFocus }: MatterEndingProps): JSX.Element | null {
	const { status, statusBeforeArchive, createdAt, closedAt } = matter;
	const dates = useAppSelector(selectDateFormats);
	const hasChoice = useAppSelector(
		({ journal }) =>
			journal.focusMatterId === null &&
			journal.matters.some((other) => other.status === 'active'),
	);
	// Closing a matter takes it out of Focus, so this holds what was so just before.
	const [wasInFocus, setWasInFocus] = useState(isInFocus);
	if (closedAt === null && wasInFocus !== isInFocus) setWasInFocus(isInFocus);
	if (closedAt === null) return null;

	return (
		<RowCard>
			<View className="gap-5 p-4">
				<View className="gap-1 px-1 pt-1">
					<Heading kind="modest">
						{(statusBeforeArchive ?? status) === 'ended'
							? ENDING_WORDS.ended
							: ENDING_WORDS.completed}
					</Heading>
					<AppText kind="secondary">
						{ENDING_WORDS.span(
							unbroken(dates.dayOf(createdAt)),
							unbroken(dates.dayOf(closedAt)),
						)}
					</AppText>
				</View>
				<ClosingWords matter={matter} />
			</View>
			{wasInFocus && hasChoice && (
				<LinkRow
					title={FOCUS_WORDS.choose}
					line={ENDING_WORDS.nextFocus}
					onPress={() => router.navigate('/picker')}
					className="ps-5"
				/>
			)}
		</RowCard>
	);
}
