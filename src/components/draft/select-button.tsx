import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { JSX } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { PillButton } from '@/components/ui/pill-button';
import { COMMON_WORDS } from '@/constants/words/common';
import { SELECTION_WORDS } from '@/constants/words/drafts';
import { widthInEms } from '@/utils/script';

const WIDEST_WORD_IN_EMS = 3.5;

interface SelectButtonProps {
	readonly isSelecting: boolean;
	readonly onPress: () => void;
}

/** It is an icon in a language whose word would crowd the title beside it. */
export function SelectButton({ isSelecting, onPress }: SelectButtonProps): JSX.Element {
	const label = isSelecting ? COMMON_WORDS.done : SELECTION_WORDS.start;
	if (widthInEms(SELECTION_WORDS.start) > WIDEST_WORD_IN_EMS)
		return (
			<IconButton icon={isSelecting ? Check : ListChecks} label={label} onPress={onPress} />
		);
	return <PillButton variant="ghost" label={label} onPress={onPress} className="px-3" />;
}
