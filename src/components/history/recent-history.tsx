import { router } from 'expo-router';
import type { JSX } from 'react';

import { EventOrGap } from '@/components/history/event-or-gap';
import { Labelled, RowCard } from '@/components/ui/group';
import { LinkRow } from '@/components/ui/rows';
import { TaskStatus } from '@/components/ui/task-status';
import { HISTORY_WORDS } from '@/constants/words/history';
import { useHistory } from '@/hooks/history/use-history';
import { RECENT_HISTORY } from '@/state/read-ahead';

interface RecentHistoryProps {
	readonly matterId: string;
}

export function RecentHistory({ matterId }: RecentHistoryProps): JSX.Element {
	const { lines, ...status } = useHistory(matterId, RECENT_HISTORY + 1);
	return (
		<Labelled label={HISTORY_WORDS.title}>
			<TaskStatus {...status} />
			<RowCard>
				{lines.slice(0, RECENT_HISTORY).map((line) => (
					<EventOrGap key={line.id} line={line} />
				))}
				{lines.length > RECENT_HISTORY && (
					<LinkRow
						title={HISTORY_WORDS.all}
						onPress={() => router.navigate(`/matter/history?id=${matterId}`)}
					/>
				)}
			</RowCard>
		</Labelled>
	);
}
