import Leaf from 'lucide-react-native/icons/leaf';
import { type JSX, useDeferredValue, useMemo, useState } from 'react';

import { Calendar } from '@/components/log/calendar';
import { CalendarDay } from '@/components/log/calendar-day';
import { DaySection } from '@/components/look-back/day-section';
import { MatterMark } from '@/components/matter/matter-colour';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { LOG_WORDS } from '@/constants/words/log';
import { LOOK_BACK_WORDS as WORDS } from '@/constants/words/look-back';
import type { CalendarPaging } from '@/hooks/log/use-calendar';
import type { Anchor } from '@/hooks/look-back/use-jump';
import { outcomeOf, type Past } from '@/rules/views/past';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { LocalDate } from '@/types/journal';

interface PastMonthProps {
	readonly past: Past;
	readonly paging: CalendarPaging;
	readonly onJump: (anchor: Anchor) => void;
}

export function PastMonth({ past, paging, onJump }: PastMonthProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const days = useMemo(() => past.daysOf(paging.month), [past, paging.month]);
	// The list trails the calendar, so that neither opening nor paging waits for it.
	const listed = useDeferredValue(days, days.slice(0, 1));
	const [anchors] = useState(() => new Map<LocalDate, Anchor | null>());
	const [chosen, setChosen] = useState<LocalDate | null>(null);

	function handleChoose(date: LocalDate): void {
		setChosen(date);
		const anchor = anchors.get(date);
		if (anchor) onJump(anchor);
	}

	function renderDay(date: LocalDate): JSX.Element | null {
		const day = days.find((other) => other.date === date);
		const latest = day?.matters[0]?.happenings.at(-1);
		if (!day || !latest) return null;

		const props = { date, isChosen: date === chosen, onPress: () => handleChoose(date) };
		const outcome = outcomeOf(day);
		if (outcome) return <CalendarDay outcome={outcome} {...props} />;
		return (
			<CalendarDay
				aria-label={LOG_WORDS.dots[latest.kind](dates.day(date, 'long'))}
				mark={<MatterMark matterId={latest.matterId} />}
				{...props}
			/>
		);
	}

	return (
		<>
			<Calendar paging={paging} since={past.since} renderDay={renderDay} />
			{listed.map((day) => (
				<DaySection
					key={day.date}
					day={day}
					isChosen={day.date === chosen}
					anchors={anchors}
				/>
			))}
			{listed.length === 0 && (
				<QuietNotice icon={Leaf} title={WORDS.quietMonth} line={WORDS.quietMonthLine} />
			)}
		</>
	);
}
