import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, type JSX, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { Touchable } from '@/components/ui/touchable';
import { HISTORY_WORDS } from '@/constants/words/history';
import { classNames } from '@/utils/class-names';
import { isRightToLeft } from '@/utils/direction';
import { diffWording } from '@/utils/word-diff';

const MARKS = {
	kept: 'text-muted',
	added: 'bg-default underline',
	removed: 'text-muted line-through',
};

interface NoteEditProps {
	readonly before: string;
	readonly after: string;
}

function ChangedWords({ before, after }: NoteEditProps): JSX.Element {
	const parts = useMemo(() => diffWording(before, after), [before, after]);
	const spoken = parts.flatMap(({ kind, text }) =>
		kind === 'kept' ? [] : HISTORY_WORDS.spoken[kind](text.trim()),
	);
	if (spoken.length === 0) return <AppText kind="secondary">{HISTORY_WORDS.spacingOnly}</AppText>;

	return (
		<View accessible role="group" aria-label={spoken.join(' · ')}>
			<AppText
				kind="bookRow"
				className={classNames(isRightToLeft(after || before) && 'text-right')}
			>
				{parts.map(({ kind, text }, index) => (
					<Fragment key={index}>
						<AppText kind="bookRow" className={MARKS[kind]}>
							{text.trimEnd()}
						</AppText>
						{text.endsWith(' ') && ' '}
					</Fragment>
				))}
			</AppText>
		</View>
	);
}

/** Added words are underlined and removed ones struck out. It opens to both notes in full. */
export function NoteEdit(notes: NoteEditProps): JSX.Element {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<View>
			<ChangedWords {...notes} />
			<Touchable
				aria-expanded={isOpen}
				onPress={() => setIsOpen(!isOpen)}
				className={classNames('flex-row items-center gap-1 rounded-xl', !isOpen && '-mb-3')}
			>
				<AppText className="shrink font-medium text-sm">
					{isOpen ? HISTORY_WORDS.collapse : HISTORY_WORDS.expand}
				</AppText>
				<Glyph icon={isOpen ? ChevronUp : ChevronDown} size={16} />
			</Touchable>
			{isOpen && (
				<View className="gap-4 border-l-2 border-separator pl-3">
					{(['before', 'after'] as const).map((side) => (
						<View key={side} className="gap-1">
							<AppText kind="label">{HISTORY_WORDS[side]}</AppText>
							<AppText selectable kind={notes[side] ? 'bookRow' : 'secondary'}>
								{notes[side] || HISTORY_WORDS.noNote}
							</AppText>
						</View>
					))}
				</View>
			)}
		</View>
	);
}
