import PenLine from 'lucide-react-native/icons/pen-line';
import { type JSX, useMemo } from 'react';
import { View } from 'react-native';

import { DamageNotice } from '@/components/damage/damage-notice';
import { DraftCard } from '@/components/draft/draft-card';
import { LongList } from '@/components/layout/long-list';
import { CLEAR_OF_PLUS, TabPage, TabTitle } from '@/components/layout/tab-page';
import { NoMatch } from '@/components/ui/no-match';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { SearchBox } from '@/components/ui/search-box';
import { DRAFT_WORDS } from '@/constants/words/drafts';
import { useSearch } from '@/hooks/ui/use-search';
import { search } from '@/rules/views/search';
import { selectDrafts } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

export default function DraftsRoute(): JSX.Element {
	const { typed, query, setTyped } = useSearch();
	const drafts = useAppSelector(selectDrafts);
	const found = useMemo(() => search(drafts, query), [drafts, query]);

	const header = (
		<>
			<TabTitle title={DRAFT_WORDS.title} />
			<DamageNotice />
			{(drafts.length > 0 || typed !== '') && (
				<SearchBox label={DRAFT_WORDS.search} text={typed} onEdit={setTyped} />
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
		<TabPage>
			<LongList
				rows={found}
				// Keyed, or a row that the list reuses would stay swiped open.
				renderRow={(draft) => <DraftCard key={draft.id} draft={draft} query={query} />}
				header={header}
				footer={<View className={CLEAR_OF_PLUS}>{found.length === 0 && empty}</View>}
			/>
		</TabPage>
	);
}
