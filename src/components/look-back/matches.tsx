import { type JSX, useMemo, useState } from 'react';
import { View } from 'react-native';

import { InViewFirst } from '@/components/layout/in-view-first';
import { MatchCard } from '@/components/look-back/match-card';
import { NoMatch } from '@/components/ui/no-match';
import { PillButton } from '@/components/ui/pill-button';
import { TaskStatus } from '@/components/ui/task-status';
import { LOOK_BACK_WORDS as WORDS } from '@/constants/words/look-back';
import type { PastSearch } from '@/rules/views/past-search';

const AT_A_TIME = 20;

interface MatchesProps {
	readonly find: PastSearch['find'];
	readonly query: string;
	/** The finished steps are yet to come, so it is too soon to say that nothing matches. */
	readonly isReading: boolean;
}

export function Matches({ find, query, isReading }: MatchesProps): JSX.Element {
	const [asked, setAsked] = useState({ query, most: AT_A_TIME });
	const most = asked.query === query ? asked.most : AT_A_TIME;
	const found = useMemo(() => find(query, most + 1), [find, query, most]);

	return (
		<View className="gap-3">
			<InViewFirst atATime={4}>
				{found.slice(0, most).map((match) => (
					<MatchCard key={match.id} match={match} query={query} />
				))}
			</InViewFirst>
			{found.length > most && (
				<PillButton
					variant="tertiary"
					label={WORDS.moreMatches}
					onPress={() => setAsked({ query, most: most + AT_A_TIME })}
					className="self-center"
				/>
			)}
			{isReading && <TaskStatus progress={WORDS.loading} failure={null} className="py-4" />}
			{!isReading && found.length === 0 && <NoMatch />}
		</View>
	);
}
