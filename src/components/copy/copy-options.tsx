import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Layers from 'lucide-react-native/icons/layers';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { JSX, PropsWithChildren } from 'react';

import { RowCard } from '@/components/ui/group';
import { LinkRow } from '@/components/ui/rows';
import { SwitchRow } from '@/components/ui/switch-row';
import { COPY_WORDS } from '@/constants/words/copy';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { CopyChoices } from '@/types/copy';
import type { Matter } from '@/types/journal';

interface CopyOptionsProps extends PropsWithChildren {
	readonly choices: CopyChoices;
	readonly isDisabled: boolean;
	readonly onChange: (change: Partial<CopyChoices>) => void;
	readonly onOpen: (sheet: 'matters' | 'period') => void;
}

function describeMatters(matters: readonly Matter[], chosenIds: ReadonlySet<string>): string {
	const chosen = matters.filter(({ id }) => chosenIds.has(id));
	if (chosen.length <= 1) return chosen[0]?.title ?? COPY_WORDS.noMatters;
	return chosen.length === matters.length
		? COPY_WORDS.allMatters
		: COPY_WORDS.someMatters(chosen.length);
}

export function CopyOptions({
	choices: { matterIds, period, hasDrafts, hasHistory },
	isDisabled,
	onChange,
	onOpen,
	children,
}: CopyOptionsProps): JSX.Element {
	const matters = useAppSelector((state) => state.journal.matters);
	const dates = useAppSelector(selectDateFormats);

	return (
		<RowCard>
			<LinkRow
				icon={Layers}
				title={COPY_WORDS.matters}
				line={describeMatters(matters, matterIds)}
				disabled={isDisabled || matters.length === 0}
				onPress={() => onOpen('matters')}
			/>
			<LinkRow
				icon={CalendarRange}
				title={COPY_WORDS.period}
				line={
					period.kind === 'since'
						? COPY_WORDS.since(dates.day(period.day, 'long'))
						: COPY_WORDS.periods[period.kind]
				}
				disabled={isDisabled}
				onPress={() => onOpen('period')}
			/>
			<SwitchRow
				icon={PenLine}
				title={COPY_WORDS.drafts}
				isOn={hasDrafts}
				disabled={isDisabled}
				onChange={(isOn) => onChange({ hasDrafts: isOn })}
			/>
			<SwitchRow
				icon={ScrollText}
				title={COPY_WORDS.history}
				line={COPY_WORDS.historyLine}
				isOn={hasHistory}
				disabled={isDisabled}
				onChange={(isOn) => onChange({ hasHistory: isOn })}
			/>
			{children}
		</RowCard>
	);
}
