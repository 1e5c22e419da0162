import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type JSX, useMemo } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { DamageNotice } from '@/components/damage/damage-notice';
import { Page, TopBar } from '@/components/layout/page';
import { PageTitle } from '@/components/layout/page-title';
import { Matches } from '@/components/look-back/matches';
import { PastMonth } from '@/components/look-back/past-month';
import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { SearchBox } from '@/components/ui/search-box';
import { COMMON_WORDS } from '@/constants/words/common';
import { LOOK_BACK_WORDS as WORDS } from '@/constants/words/look-back';
import { useCalendar } from '@/hooks/log/use-calendar';
import { useJump } from '@/hooks/look-back/use-jump';
import { usePastRows } from '@/hooks/look-back/use-past-rows';
import { usePastSearch } from '@/hooks/look-back/use-past-search';
import { useSearch } from '@/hooks/ui/use-search';
import { arrangePast } from '@/rules/views/past';
import { termsOf } from '@/rules/views/search';
import { useAppSelector } from '@/state/store';

export function LookBackPage(): JSX.Element {
	const clock = useAppSelector((state) => state.clock);
	const { rows, stepsStatus, retry } = usePastRows();
	const { query, searchFor } = useSearch();
	const find = usePastSearch(rows, clock);
	const { scrollRef, contentRef, jumpTo } = useJump();
	const past = useMemo(() => arrangePast(rows, clock), [rows, clock]);
	const latestLived = past.months.find((month) => month <= clock.today);
	const paging = useCalendar(past.months, latestLived);

	const journal = (
		<>
			<SearchBox label={WORDS.search} onSearch={searchFor} />
			{stepsStatus === 'failed' && (
				<View className="items-start gap-2 px-1">
					<Message isProblem text={WORDS.stepsUnread} />
					<PillButton variant="tertiary" label={COMMON_WORDS.retry} onPress={retry} />
				</View>
			)}
			{termsOf(query).length > 0 ? (
				<Matches find={find} query={query} isReading={stepsStatus === 'reading'} />
			) : (
				<PastMonth past={past} paging={paging} onJump={jumpTo} />
			)}
		</>
	);
	const nothingYet = (
		<QuietNotice icon={CalendarDays} title={WORDS.nothingYet} line={WORDS.nothingYetLine} />
	);

	return (
		<Page>
			<TopBar />
			<ScrollView
				ref={scrollRef}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
				contentContainerClassName="grow"
			>
				<View ref={contentRef} collapsable={false} className="grow gap-3 px-4 pb-8">
					<PageTitle title={WORDS.title} />
					<DamageNotice />
					{rows.matters.length > 0 || query ? journal : nothingYet}
				</View>
			</ScrollView>
		</Page>
	);
}
