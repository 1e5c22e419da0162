import { Fragment, type JSX, useMemo } from 'react';
import { View } from 'react-native';

import { alignmentOf, AppText } from '@/components/ui/app-text';
import { HISTORY_WORDS } from '@/constants/words/history';
import { describeChanges } from '@/rules/views/history';
import { separator } from '@/utils/language';
import { diffWording, partsByLine } from '@/utils/word-diff';

const MARKS = {
	kept: 'text-muted',
	added: 'bg-default underline',
	removed: 'text-muted line-through',
};

/** Enough to explain the marks, which show the rest. A screen reader hears every one. */
const MOST_SPACING_SENTENCES = 3;

export interface ChangedWordsProps {
	readonly before: string;
	readonly after: string;
}

/** What was added is underlined, and what was removed is struck out. */
export function ChangedWords({ before, after }: ChangedWordsProps): JSX.Element {
	const parts = useMemo(() => diffWording(before, after), [before, after]);
	const spoken = describeChanges(parts);
	const spacing = describeChanges(parts.filter((part) => part.spacing));
	if (spoken.length === 0) return <AppText kind="secondary">{HISTORY_WORDS.spacingOnly}</AppText>;

	return (
		<View accessible role="group" aria-label={spoken.join(separator())} className="gap-1">
			{partsByLine(parts).map((line, lineIndex) => (
				<AppText
					key={lineIndex}
					kind="bookRow"
					className={alignmentOf(line.map(({ text }) => text).join(''))}
				>
					{line.map(({ kind, text }, index) => (
						<Fragment key={index}>
							<AppText kind="bookRow" className={MARKS[kind]}>
								{text.trim()}
							</AppText>
							{text.endsWith(' ') && ' '}
						</Fragment>
					))}
				</AppText>
			))}
			{spacing.slice(0, MOST_SPACING_SENTENCES).map((sentence, index) => (
				<AppText key={index} kind="caption">
					{sentence}
				</AppText>
			))}
		</View>
	);
}
