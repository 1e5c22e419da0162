import type { JSX } from 'react';

import { ListPage } from '@/components/layout/list-page';
import { LogRow } from '@/components/log/log-row';
import { MonthCalendar } from '@/components/log/month-calendar';
import type { MatterProps } from '@/components/matter/routed-matter';
import { AppText } from '@/components/ui/app-text';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { LOG_WORDS } from '@/constants/words/log';
import { useFirstDay } from '@/hooks/log/use-first-day';
import { selectEntriesOf } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

export function WholeLog({ matter }: MatterProps): JSX.Element {
	const entries = useAppSelector((state) => selectEntriesOf(state, matter.id));
	const firstDay = useFirstDay(matter);
	return (
		<ListPage
			title={LOG_WORDS.title}
			line={matter.title}
			rows={entries}
			renderRow={(entry) => <LogRow entry={entry} />}
		>
			<MonthCalendar entries={entries} since={firstDay} />
			{entries.length === 0 && (
				<AppText kind="secondary" className="px-1">
					{FOCUS_WORDS.noDays}
				</AppText>
			)}
		</ListPage>
	);
}
