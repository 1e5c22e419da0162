import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';

import { Glyph } from '@/components/ui/glyph';
import { RowCard } from '@/components/ui/group';
import { ActionRow } from '@/components/ui/rows';
import { SORT_WORDS } from '@/constants/words/sort';
import { type MatterOrder, MATTER_ORDERS } from '@/rules/views/lists';

interface SortChoicesProps {
	readonly order: MatterOrder;
	readonly onChoose: (order: MatterOrder) => void;
}

export function SortChoices({ order, onChoose }: SortChoicesProps): JSX.Element {
	return (
		<RowCard role="radiogroup" aria-label={SORT_WORDS.action}>
			{MATTER_ORDERS.map((choice) => (
				<ActionRow
					key={choice}
					role="radio"
					aria-checked={choice === order}
					title={SORT_WORDS.orders[choice]}
					trailing={choice === order && <Glyph icon={Check} colour="foreground" />}
					onPress={() => onChoose(choice)}
				/>
			))}
		</RowCard>
	);
}
