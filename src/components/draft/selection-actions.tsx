import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { View } from 'react-native';

import { ListPanel } from '@/components/draft/list-panel';
import { IconButton } from '@/components/ui/icon-button';
import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { COMMON_WORDS } from '@/constants/words/common';
import { SELECTION_WORDS } from '@/constants/words/drafts';
import type { DraftSelection } from '@/hooks/draft/use-draft-selection';
import { useSelectedDrafts } from '@/hooks/draft/use-selected-drafts';
import type { Draft } from '@/types/journal';

interface SelectionActionsProps {
	readonly shown: readonly Draft[];
	readonly selection: DraftSelection;
}

export function SelectionActions({ shown, selection }: SelectionActionsProps): JSX.Element {
	const { count, promote, confirmAndDelete } = useSelectedDrafts(shown, selection);
	const hasNone = count === 0;
	const hasAll = !hasNone && count === shown.length;

	const heading = (
		<>
			<Message text={SELECTION_WORDS.count(count)} className="shrink text-base" />
			<PillButton
				variant="ghost"
				label={hasAll ? COMMON_WORDS.selectNone : COMMON_WORDS.selectAll}
				onPress={() => selection.tickOnly(hasAll ? [] : shown)}
				className="-ms-3 px-3"
			/>
		</>
	);

	return (
		<ListPanel heading={heading} closeLabel={SELECTION_WORDS.stop} onClose={selection.close}>
			<View className="flex-row items-center gap-2">
				<IconButton
					icon={Trash}
					label={SELECTION_WORDS.delete}
					disabled={hasNone}
					onPress={confirmAndDelete}
					className="bg-default"
				/>
				<PillButton
					label={SELECTION_WORDS.promote}
					isDisabled={hasNone}
					onPress={promote}
					className="flex-1"
				/>
			</View>
		</ListPanel>
	);
}
