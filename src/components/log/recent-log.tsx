import { router } from 'expo-router';
import type { JSX } from 'react';

import { LogRow } from '@/components/log/log-row';
import { Labelled, RowCard } from '@/components/ui/group';
import { LinkRow } from '@/components/ui/rows';
import { LOG_WORDS } from '@/constants/words/log';
import { selectEntriesOf } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

const SHOWN = 3;

interface RecentLogProps {
	readonly matterId: string;
}

export function RecentLog({ matterId }: RecentLogProps): JSX.Element | null {
	const entries = useAppSelector((state) => selectEntriesOf(state, matterId));
	if (entries.length === 0) return null;

	return (
		<Labelled label={LOG_WORDS.title}>
			<RowCard>
				{entries.slice(0, SHOWN).map((entry) => (
					<LogRow key={entry.id} entry={entry} />
				))}
				<LinkRow
					title={LOG_WORDS.all}
					onPress={() => router.navigate(`/matter/log?id=${matterId}`)}
				/>
			</RowCard>
		</Labelled>
	);
}
