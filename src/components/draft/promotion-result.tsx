import { router } from 'expo-router';
import type { JSX } from 'react';
import { View } from 'react-native';

import { ListPanel } from '@/components/draft/list-panel';
import { AppText } from '@/components/ui/app-text';
import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { COMMON_WORDS } from '@/constants/words/common';
import { DRAFT_WORDS, SELECTION_WORDS } from '@/constants/words/drafts';
import { FOCUS_WORDS } from '@/constants/words/focus';
import type { PromotionOutcome, StayReason } from '@/hooks/draft/use-draft-selection';
import { draftHeadline } from '@/rules/writing';
import { useAppSelector } from '@/state/store';

const MOST_NAMED = 3;

interface StayedProps extends Pick<PromotionOutcome, 'stayed'> {
	readonly reason: StayReason;
}

function Stayed({ stayed, reason }: StayedProps): JSX.Element {
	const drafts = [...stayed.keys()].filter((draft) => stayed.get(draft) === reason);
	return (
		<View className="gap-1 px-1 pt-2">
			<Message text={SELECTION_WORDS.stayed[reason](drafts.length)} />
			{drafts.slice(0, MOST_NAMED).map((draft) => (
				<AppText key={draft.id} kind="bookRow" numberOfLines={2}>
					{draftHeadline(draft) || DRAFT_WORDS.empty}
				</AppText>
			))}
			{drafts.length > MOST_NAMED && (
				<AppText kind="secondary">
					{SELECTION_WORDS.moreStayed(drafts.length - MOST_NAMED)}
				</AppText>
			)}
		</View>
	);
}

interface PromotionResultProps {
	readonly outcome: PromotionOutcome;
	readonly onClose: () => void;
}

export function PromotionResult({ outcome, onClose }: PromotionResultProps): JSX.Element {
	const { promoted, stayed } = outcome;
	const hasFocus = useAppSelector((state) => state.journal.focusMatterId !== null);
	const heading = (
		<Message
			text={SELECTION_WORDS.promoted(promoted)}
			className="shrink font-medium text-base text-foreground"
		/>
	);

	return (
		<ListPanel heading={heading} closeLabel={COMMON_WORDS.close} onClose={onClose}>
			{promoted > 0 && (
				<PillButton
					label={hasFocus ? SELECTION_WORDS.seeMatters : FOCUS_WORDS.choose}
					onPress={() => router.navigate(hasFocus ? '/matters' : '/picker')}
				/>
			)}
			{[...new Set(stayed.values())].map((reason) => (
				<Stayed key={reason} stayed={stayed} reason={reason} />
			))}
		</ListPanel>
	);
}
