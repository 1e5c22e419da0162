import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type JSX, useState } from 'react';
import { View } from 'react-native';

import { ChangedWords, type ChangedWordsProps } from '@/components/history/changed-words';
import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { Touchable } from '@/components/ui/touchable';
import { HISTORY_WORDS } from '@/constants/words/history';
import { classNames } from '@/utils/class-names';

/** What an edit changed. It opens to both wordings in full. */
export function TextEdit(wordings: ChangedWordsProps): JSX.Element {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<View>
			<ChangedWords {...wordings} />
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
				<View className="gap-4 border-s-2 border-separator ps-3">
					{(['before', 'after'] as const).map((side) => (
						<View key={side} className="gap-1">
							<AppText kind="label">{HISTORY_WORDS[side]}</AppText>
							<AppText selectable kind={wordings[side] ? 'bookRow' : 'secondary'}>
								{wordings[side] || HISTORY_WORDS.noNote}
							</AppText>
						</View>
					))}
				</View>
			)}
		</View>
	);
}
