import type { JSX } from 'react';

import { RowCard } from '@/components/ui/group';
import { RadioRow } from '@/components/ui/rows';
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
				<RadioRow
					key={choice}

					isChosen={choice === order}
					title={SORT_WORDS.orders[choice]}

					onPress={() => onChoose(choice)}
				/>
			))}
		</RowCard>
	);
}
