import { router } from 'expo-router';
import type { JSX } from 'react';

import { HistoryRow } from '@/components/history/history-row';
import { Labelled, RowCard } from '@/components/ui/group';
import { LinkRow } from '@/components/ui/rows';
import { TaskStatus } from '@/components/ui/task-status';
import { HISTORY_WORDS } from '@/constants/words/history';
import { useHistory } from '@/hooks/use-history';

const SHOWN = 8;

interface RecentHistoryProps {
	readonly matterId: string;
}

export function RecentHistory({ matterId }: RecentHistoryProps): JSX.Element {
	const { events, ...status } = useHistory(matterId, SHOWN + 1);
	return (
		<Labelled label={HISTORY_WORDS.title}>
			<TaskStatus {...status} />
			<RowCard>
				{events.slice(0, SHOWN).map((event) => (
					<HistoryRow key={event.id} event={event} />
				))}
				{events.length > SHOWN && (
					<LinkRow
						title={HISTORY_WORDS.all}
						onPress={() => router.navigate(`/matter/history?id=${matterId}`)}
					/>
				)}
			</RowCard>
		</Labelled>
	);
}
