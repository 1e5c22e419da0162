import type { JSX } from 'react';

import { EventOrGap } from '@/components/history/event-or-gap';
import { ListPage } from '@/components/layout/list-page';
import type { MatterProps } from '@/components/matter/routed-matter';
import { TaskStatus } from '@/components/ui/task-status';
import { HISTORY_WORDS } from '@/constants/words/history';
import { useHistory } from '@/hooks/history/use-history';

export function WholeHistory({ matter }: MatterProps): JSX.Element {
	const { lines, ...status } = useHistory(matter.id);
	return (
		<ListPage
			title={HISTORY_WORDS.title}
			line={matter.title}
			rows={lines}
			renderRow={(line) => <EventOrGap line={line} />}
			footer={<TaskStatus {...status} />}
		/>
	);
}
