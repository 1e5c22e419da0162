import { router } from 'expo-router';
import { type JSX, memo } from 'react';

import { AppText } from '@/components/ui/app-text';
import { SwipeCard } from '@/components/ui/swipe-card';
import { NoteExcerpt } from '@/components/writing/note-excerpt';
import { DRAFT_WORDS, SELECTION_WORDS } from '@/constants/words/drafts';
import { SEARCH_WORDS } from '@/constants/words/search';
import { useDraftDeletion } from '@/hooks/draft/use-draft-deletion';
import type { StayReason } from '@/hooks/draft/use-draft-selection';
import { matchExcerpt } from '@/rules/views/excerpt';
import { draftHeadline } from '@/rules/writing';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { Draft } from '@/types/journal';

interface DraftCardProps {
	readonly draft: Draft;
	readonly query: string;
	readonly isTicked?: boolean;
	readonly stayReason?: StayReason;
	readonly onSelect: (id: string) => void;
}

export const DraftCard = memo(function DraftCard({
	draft,
	query,
	isTicked,
	stayReason,
	onSelect,
}: DraftCardProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const confirmAndDelete = useDraftDeletion(draft.id);
	const headline = draftHeadline(draft);

	return (
		<SwipeCard
			deleteLabel={DRAFT_WORDS.delete}
			selectLabel={SELECTION_WORDS.start}
			isTicked={isTicked}
			onSelect={() => onSelect(draft.id)}
			onDelete={confirmAndDelete}
			onPress={() => router.navigate(`/draft?id=${draft.id}`)}
		>
			<AppText
				kind="bookRow"
				// A match may lie past the second line.
				numberOfLines={query ? undefined : 2}
				className={headline ? undefined : 'text-muted'}
			>
				{headline || DRAFT_WORDS.empty}
			</AppText>
			<NoteExcerpt excerpt={query && matchExcerpt(draft.note, query, headline)} />
			<NoteExcerpt
				excerpt={query && matchExcerpt(draft.firstStep, query, headline)}
				caption={SEARCH_WORDS.inFirstStep}
			/>
			{stayReason && (
				<AppText className="font-medium text-sm">
					{SELECTION_WORDS.whyItStayed[stayReason]}
				</AppText>
			)}
			<AppText kind="caption">
				{DRAFT_WORDS.edited(dates.dayAndTime(draft.updatedAt))}
			</AppText>
		</SwipeCard>
	);
});
