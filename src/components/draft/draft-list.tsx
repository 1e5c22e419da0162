import PenLine from 'lucide-react-native/icons/pen-line';
import { type JSX, useMemo } from 'react';
import { View } from 'react-native';

import { DamageNotice } from '@/components/damage/damage-notice';
import { DraftCard } from '@/components/draft/draft-card';
import { PromotionResult } from '@/components/draft/promotion-result';
import { SelectButton } from '@/components/draft/select-button';
import { SelectionActions } from '@/components/draft/selection-actions';
import { LongList } from '@/components/layout/long-list';
import { CLEAR_OF_PLUS, TabTitle } from '@/components/layout/tab-page';
import { NoMatch } from '@/components/ui/no-match';
import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { SearchBox } from '@/components/ui/search-box';
import { DRAFT_WORDS } from '@/constants/words/drafts';
import { LIST_WORDS } from '@/constants/words/list-import';
import type { DraftSelection } from '@/hooks/draft/use-draft-selection';
import { usePickFileFor } from '@/hooks/file/use-file-picker';
import { useSearch } from '@/hooks/ui/use-search';
import { searchDrafts } from '@/rules/views/search';
import type { Draft } from '@/types/journal';

interface DraftListProps {
	readonly drafts: readonly Draft[];
	readonly selection: DraftSelection;
}

export function DraftList({ drafts, selection }: DraftListProps): JSX.Element {
	const { ticked, outcome, tickOnly, toggle, close } = selection;
	const startListImport = usePickFileFor('/settings/list');
	const { query, searchFor } = useSearch();
	const found = useMemo(() => searchDrafts(drafts, query), [drafts, query]);

	const header = (
		<>
			<TabTitle title={DRAFT_WORDS.title}>
				{drafts.length > 0 && (
					<SelectButton
						isSelecting={Boolean(ticked)}
						onPress={ticked ? close : () => tickOnly([])}
					/>
				)}
			</TabTitle>
			<DamageNotice />
			{(drafts.length > 0 || query !== '') && (
				<SearchBox label={DRAFT_WORDS.search} onSearch={searchFor} />
			)}
		</>
	);
	const empty =
		drafts.length > 0 ? (
			<NoMatch />
		) : (
			<View className={outcome ? undefined : 'min-[360px]:pt-30'}>
				<QuietNotice icon={PenLine} title={DRAFT_WORDS.none} line={DRAFT_WORDS.noneLine}>
					<PillButton
						variant="tertiary"
						label={LIST_WORDS.action}
						onPress={startListImport}
					/>
				</QuietNotice>
			</View>
		);

	return (
		// The actions are under the list but come first, so that Tab needn't pass every row.
		<View className="flex-1 flex-col-reverse">
			{ticked && <SelectionActions shown={found} selection={selection} />}
			{outcome && <PromotionResult outcome={outcome} onClose={close} />}
			<LongList
				rows={found}
				renderRow={(draft) => (
					<DraftCard
						draft={draft}
						query={query}
						isTicked={ticked?.has(draft.id)}
						stayReason={outcome?.stayed.get(draft)}
						onSelect={toggle}
					/>
				)}
				header={header}
				footer={<View className={CLEAR_OF_PLUS}>{found.length === 0 && empty}</View>}
			/>
		</View>
	);
}
