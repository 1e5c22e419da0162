import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import Wind from 'lucide-react-native/icons/wind';
import { type JSX, memo } from 'react';
import { Platform, View } from 'react-native';

import { DayDot } from '@/components/log/day-dot';
import { MarginRow, MatterLink } from '@/components/look-back/matter-link';
import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { LOOK_BACK_WORDS } from '@/constants/words/look-back';
import type { Anchor } from '@/hooks/look-back/use-jump';
import type { MatterDay, PastDay } from '@/rules/views/past';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { LocalDate } from '@/types/journal';
import { classNames } from '@/utils/class-names';

const MARKS = {
	began: <Glyph icon={PenLine} size={16} />,
	stepped: <DayDot outcome="stepped" />,
	skipped: <DayDot outcome="skipped" />,
	finished: <Glyph icon={Check} size={16} colour="foreground" />,
	completed: <Glyph icon={CircleCheck} size={16} colour="foreground" />,
	ended: <Glyph icon={Wind} size={16} colour="foreground" />,
};

function DayCard({ matter, happenings }: MatterDay): JSX.Element {
	const title = (
		<AppText numberOfLines={2} className="font-medium text-sm">
			{matter.title}
		</AppText>
	);
	return (
		<MatterLink matterId={matter.id} title={title}>
			{happenings.map(({ kind, text }, index) => (
				<MarginRow key={index} mark={MARKS[kind]}>
					<AppText kind="secondary">{LOOK_BACK_WORDS.lines[kind]}</AppText>
					{text ? <AppText kind="bookRow">{text}</AppText> : null}
				</MarginRow>
			))}
		</MatterLink>
	);
}

interface DaySectionProps {
	readonly day: PastDay;
	readonly isChosen: boolean;
	/** Where each day leaves its heading, for the calendar to lead to. */
	readonly anchors: Map<LocalDate, Anchor | null>;
}

export const DaySection = memo(function DaySection({
	day,
	isChosen,
	anchors,
}: DaySectionProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	return (
		<View className="mt-2 gap-2">
			<View
				ref={(anchor) => void anchors.set(day.date, anchor)}
				accessible
				role="heading"
				aria-level={2}
				tabIndex={Platform.OS === 'web' ? -1 : undefined}
				className="px-1"
			>
				<AppText kind="label" className={classNames(isChosen && 'text-foreground')}>
					{dates.day(day.date, 'full')}
				</AppText>
			</View>
			{day.matters.map((ofMatter) => (
				<DayCard key={ofMatter.matter.id} {...ofMatter} />
			))}
		</View>
	);
});
