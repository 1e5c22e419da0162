import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { JSX } from 'react';

import { DamageNotice } from '@/components/damage/damage-notice';
import { AnswerPanel } from '@/components/focus/answer-panel';
import { EarlierNotes } from '@/components/focus/earlier-notes';
import { FocusCard } from '@/components/focus/focus-card';
import { ChoosePrompt, NothingYet } from '@/components/focus/no-focus';
import { RecentDays } from '@/components/focus/recent-days';
import { PageBody } from '@/components/layout/page';
import { TabPage, TabTitle } from '@/components/layout/tab-page';
import { IconButton } from '@/components/ui/icon-button';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { useTabPreload } from '@/hooks/shell/use-tab-preload';
import { useLanguage } from '@/hooks/ui/use-language';
import { useScreenEvent } from '@/hooks/ui/use-screen-event';
import { checkClock } from '@/state/clock-slice';
import { selectDateFormats, selectFocusedMatter, selectSegment } from '@/state/selectors';
import { useAppDispatch, useAppSelector } from '@/state/store';

export default function FocusRoute(): JSX.Element {
	useLanguage();
	useTabPreload('matters');
	const dispatch = useAppDispatch();
	const matter = useAppSelector(selectFocusedMatter);
	const hasActive = useAppSelector(
		(state) => matter !== undefined || selectSegment(state, 'active').length > 0,
	);
	const today = useAppSelector((state) => state.clock.today);
	const dates = useAppSelector(selectDateFormats);

	useScreenEvent('focus', () => dispatch(checkClock()));

	return (
		<TabPage hasPlus={false}>
			<PageBody className="gap-5">
				<TabTitle
					title={FOCUS_WORDS.title}
					line={dates.day(today, 'full')}
					hasPlus={hasActive}
				>
					<IconButton
						icon={CalendarDays}
						label={FOCUS_WORDS.lookBack}
						onPress={() => router.navigate('/look-back')}
					/>
				</TabTitle>
				<DamageNotice />
				{matter && (
					<>
						<FocusCard matter={matter} />
						<AnswerPanel key={matter.id + today} matterId={matter.id} today={today} />
						<RecentDays matter={matter} />
					</>
				)}
				<EarlierNotes />
				{!matter && (hasActive ? <ChoosePrompt /> : <NothingYet />)}
			</PageBody>
		</TabPage>
	);
}
