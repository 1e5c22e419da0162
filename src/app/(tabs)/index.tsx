import { useFocusEffect } from 'expo-router';
import { type JSX, useCallback } from 'react';

import { DamageNotice } from '@/components/damage/damage-notice';
import { AnswerPanel } from '@/components/focus/answer-panel';
import { FocusCard } from '@/components/focus/focus-card';
import { ChoosePrompt, NothingYet } from '@/components/focus/no-focus';
import { RecentDays } from '@/components/focus/recent-days';
import { PageBody } from '@/components/layout/page';
import { CLEAR_OF_PLUS, TabPage, TabTitle } from '@/components/layout/tab-page';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { useUnsavedNotes } from '@/hooks/focus/use-unsaved-notes';
import { checkClock } from '@/state/clock-slice';
import { selectDateFormats, selectFocusedMatter, selectSegment } from '@/state/selectors';
import { useAppDispatch, useAppSelector } from '@/state/store';

export default function FocusRoute(): JSX.Element {
	const dispatch = useAppDispatch();
	const matter = useAppSelector(selectFocusedMatter);
	const hasActive = useAppSelector(
		(state) => matter !== undefined || selectSegment(state, 'active').length > 0,
	);
	const today = useAppSelector((state) => state.clock.today);
	const dates = useAppSelector(selectDateFormats);
	const unsavedNoteFor = useUnsavedNotes();

	useFocusEffect(useCallback(() => void dispatch(checkClock()), [dispatch]));

	return (
		<TabPage hasPlus={hasActive}>
			<PageBody className={`gap-5 ${CLEAR_OF_PLUS}`}>
				<TabTitle title={FOCUS_WORDS.title} line={dates.day(today, 'full')} />
				<DamageNotice />
				{matter && (
					<>
						<FocusCard matter={matter} />
						<AnswerPanel matterId={matter.id} unsaved={unsavedNoteFor(matter.id)} />
						<RecentDays matterId={matter.id} />
					</>
				)}
				{!matter && (hasActive ? <ChoosePrompt /> : <NothingYet />)}
			</PageBody>
		</TabPage>
	);
}
