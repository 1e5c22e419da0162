import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type JSX, memo, useState } from 'react';
import { View } from 'react-native';

import { DamageNotice } from '@/components/damage/damage-notice';
import { TabTitle } from '@/components/layout/tab-page';
import { SortChoices } from '@/components/matter/sort-choices';
import { IconButton } from '@/components/ui/icon-button';
import { SearchBox } from '@/components/ui/search-box';
import { Segments } from '@/components/ui/segments';
import { MATTER_WORDS } from '@/constants/words/matters';
import { SORT_WORDS } from '@/constants/words/sort';
import { useLanguage } from '@/hooks/ui/use-language';
import type { MatterOrder } from '@/rules/views/lists';
import type { Segment } from '@/types/journal';

interface MatterListControlsProps {
	readonly segment: Segment;
	readonly order: MatterOrder;
	readonly onSegment: (segment: Segment) => void;
	readonly onOrder: (order: MatterOrder) => void;
	readonly onSearch: (typed: string) => void;
}

export const MatterListControls = memo(function MatterListControls({
	segment,
	order,
	onSegment,
	onOrder,
	onSearch,
}: MatterListControlsProps): JSX.Element {
	useLanguage();
	const [isSorting, setIsSorting] = useState(false);

	function handleOrder(chosen: MatterOrder): void {
		onOrder(chosen);
		setIsSorting(false);
	}

	return (
		<>
			<TabTitle title={MATTER_WORDS.title} />
			<DamageNotice />
			<View className="flex-row gap-1">
				<View className="flex-1">
					<SearchBox label={MATTER_WORDS.search} onSearch={onSearch} />
				</View>
				<IconButton
					icon={ArrowUpDown}
					label={SORT_WORDS.action}
					aria-expanded={isSorting}
					onPress={() => setIsSorting(!isSorting)}
					className={order === 'newest' ? undefined : 'bg-default'}
				/>
			</View>
			{isSorting && <SortChoices order={order} onChoose={handleOrder} />}
			<Segments
				label={MATTER_WORDS.filter}
				names={MATTER_WORDS.segments}
				value={segment}
				onChange={onSegment}
			/>
		</>
	);
});
