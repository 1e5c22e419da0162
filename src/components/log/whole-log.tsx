import type { JSX } from 'react';

import { ListPage } from '@/components/layout/list-page';
import { LogRow } from '@/components/log/log-row';
import type { MatterProps } from '@/components/matter/routed-matter';
import { LOG_WORDS } from '@/constants/words/log';
import { selectEntriesOf } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

export function WholeLog({ matter }: MatterProps): JSX.Element {
	const entries = useAppSelector((state) => selectEntriesOf(state, matter.id));
	return (
		<ListPage
			title={LOG_WORDS.title}
			line={matter.title}
			rows={entries}
			renderRow={(entry) => <LogRow entry={entry} />}
		/>
	);
}
