import { router } from 'expo-router';
import { type JSX, useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { PickerRow } from '@/components/focus/picker-row';
import { LongList } from '@/components/layout/long-list';
import { AppText } from '@/components/ui/app-text';
import { NoMatch } from '@/components/ui/no-match';
import { SearchBox } from '@/components/ui/search-box';
import { RouteSheet } from '@/components/ui/sheet';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { MATTER_WORDS } from '@/constants/words/matters';
import { useFocusChoice } from '@/hooks/focus/use-focus-choice';
import { useLanguage } from '@/hooks/ui/use-language';
import { useSearch } from '@/hooks/ui/use-search';
import { searchMatters } from '@/rules/views/search';
import { selectSegment } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { Matter } from '@/types/journal';

const LONGEST_WITHOUT_SEARCH = 7;

export default function PickerRoute(): JSX.Element {
	useLanguage();
	const matters = useAppSelector((state) => selectSegment(state, 'active'));
	const { query, searchFor } = useSearch();
	const choose = useFocusChoice();
	const found = useMemo(() => searchMatters(matters, query), [matters, query]);
	const isLong = matters.length > LONGEST_WITHOUT_SEARCH;

	const renderRow = (matter: Matter, index: number): JSX.Element => (
		<PickerRow
			key={matter.id}
			matter={matter}
			query={query}
			isFirst={index === 0}
			onPress={() => choose(matter.id)}
		/>
	);

	return (
		<RouteSheet title={FOCUS_WORDS.choose} isTall={isLong} onClose={router.back}>
			{isLong ? (
				<LongList
					rows={found}
					renderRow={renderRow}
					header={
						<View className="px-2 pt-2">
							<SearchBox
								variant="secondary"
								label={MATTER_WORDS.search}
								onSearch={searchFor}
							/>
						</View>
					}
					footer={found.length === 0 && <NoMatch />}
				/>
			) : (
				<ScrollView className="grow-0" contentContainerClassName="pb-4">
					{matters.map(renderRow)}
					{matters.length === 0 && (
						<AppText className="px-6 py-4 text-muted">
							{MATTER_WORDS.none.active}
						</AppText>
					)}
				</ScrollView>
			)}
		</RouteSheet>
	);
}
