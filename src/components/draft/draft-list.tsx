import PenLine from 'lucide-react-native/icons/pen-line';
import { type JSX, useMemo } from 'react';
import { View } from 'react-native';

import { DamageNotice } from '@/components/damage/damage-notice';
import { DraftCard } from '@/components/draft/draft-card';
import { LongList } from '@/components/layout/long-list';
import { CLEAR_OF_PLUS, TabTitle } from '@/components/layout/tab-page';
import { NoMatch } from '@/components/ui/no-match';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { SearchBox } from '@/components/ui/search-box';
import { DRAFT_WORDS } from '@/constants/words/drafts';
import { useSearch } from '@/hooks/ui/use-search';
import { searchDrafts } from '@/rules/views/search';
import { selectDrafts } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

export function DraftList(): JSX.Element {
	const { query, searchFor } = useSearch();
	const drafts = useAppSelector(selectDrafts);
	const found = useMemo(() => searchDrafts(drafts, query), [drafts, query]);

	const header = (
		<>
			<TabTitle title={DRAFT_WORDS.title} />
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
			<View className="pt-30">
				<QuietNotice icon={PenLine} title={DRAFT_WORDS.none} line={DRAFT_WORDS.noneLine} />
			</View>
		);

	return (
		<LongList
			rows={found}
			renderRow={(draft) => <DraftCard draft={draft} query={query} />}
			header={header}
			footer={<View className={CLEAR_OF_PLUS}>{found.length === 0 && empty}</View>}
		/>
	);
}
