import type { JSX } from 'react';
import { Text } from 'react-native';

import { MarginRow, MatterLink } from '@/components/look-back/matter-link';
import { alignmentOf, AppText } from '@/components/ui/app-text';
import { LOOK_BACK_WORDS as WORDS } from '@/constants/words/look-back';
import { stepName } from '@/constants/words/writing';
import { markMatches, type TextPart } from '@/rules/views/marked-text';
import type { Match } from '@/rules/views/past-search';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import { classNames } from '@/utils/class-names';

function drawPart({ kind, text }: TextPart, index: number): JSX.Element | string {
	if (kind !== 'match') return text;
	return (
		<Text key={index} className="bg-foreground/15 underline">
			{text}
		</Text>
	);
}

interface MatchCardProps {
	readonly match: Match;
	readonly query: string;
}

export function MatchCard({ match, query }: MatchCardProps): JSX.Element {
	const { id, matter, date, lines } = match;
	const day = useAppSelector(selectDateFormats).day(date, 'long');
	const title = (
		<AppText className={classNames('font-medium text-sm', alignmentOf(matter.title))}>
			{markMatches(matter.title, query).map(drawPart)}
		</AppText>
	);

	return (
		<MatterLink matterId={matter.id} title={title}>
			{lines.map(({ kind, text }) => {
				const parts = markMatches(text, query);
				if (!parts.some((part) => part.kind === 'match')) return null;
				return (
					<MarginRow key={kind}>
						<AppText kind="secondary">
							{kind === 'step' ? stepName(matter) : WORDS.lines[kind]}
						</AppText>
						<AppText kind="bookRow" className={alignmentOf(text)}>
							{parts.map(drawPart)}
						</AppText>
					</MarginRow>
				);
			})}
			<MarginRow>
				<AppText kind="caption">{id === matter.id ? WORDS.setDownOn(day) : day}</AppText>
			</MarginRow>
		</MatterLink>
	);
}
