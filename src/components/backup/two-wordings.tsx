import { type JSX, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Labelled, RowCard } from '@/components/ui/group';
import { ActionRow } from '@/components/ui/rows';
import { DRAFT_WORDS } from '@/constants/words/drafts';
import { PREVIEW_WORDS } from '@/constants/words/restore';
import { draftHeadline } from '@/rules/writing';
import type { Draft } from '@/types/journal';

const SHOWN_FIRST = 5;
const SHOWN_PER_PRESS = 50;

interface TwoWordingsProps {
	readonly drafts: readonly Draft[];
}

export function TwoWordings({ drafts }: TwoWordingsProps): JSX.Element {
	const [shown, setShown] = useState(SHOWN_FIRST);
	const more = Math.min(drafts.length - shown, SHOWN_PER_PRESS);

	return (
		<Labelled label={PREVIEW_WORDS.twoWordings}>
			<AppText kind="secondary" className="px-1">
				{PREVIEW_WORDS.twoWordingsLine(drafts.length)}
			</AppText>
			<RowCard>
				{drafts.slice(0, shown).map((draft) => (
					<View key={draft.id} className="p-4">
						<AppText kind="bookRow" numberOfLines={2}>
							{draftHeadline(draft) || DRAFT_WORDS.empty}
						</AppText>
					</View>
				))}
				{more > 0 && (
					<ActionRow
						title={PREVIEW_WORDS.showMore(more)}
						onPress={() => setShown(shown + more)}
					/>
				)}
			</RowCard>
		</Labelled>
	);
}
