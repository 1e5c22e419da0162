import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import { type JSX, memo, useState } from 'react';
import { View } from 'react-native';

import { LongList } from '@/components/layout/long-list';
import { CLEAR_OF_PLUS } from '@/components/layout/tab-page';
import { MatterCard } from '@/components/matter/matter-card';
import { MatterListControls } from '@/components/matter/matter-list-controls';
import { NoMatch } from '@/components/ui/no-match';
import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { MATTER_WORDS } from '@/constants/words/matters';
import { SEARCH_WORDS } from '@/constants/words/search';
import { useMatterSearch } from '@/hooks/matter/use-matter-search';
import { useLanguage } from '@/hooks/ui/use-language';
import { useSearch } from '@/hooks/ui/use-search';
import { matchExcerpt } from '@/rules/views/excerpt';
import type { ListedMatters, MatterOrder } from '@/rules/views/lists';
import type { Segment } from '@/types/journal';

const ICONS = { active: Layers, done: CircleCheck, archived: Archive };

export const MatterList = memo(function MatterList(listed: ListedMatters): JSX.Element {
	useLanguage();
	const [segment, setSegment] = useState<Segment>('active');
	const [order, setOrder] = useState<MatterOrder>('newest');
	const { query, searchFor } = useSearch();
	const { found, elsewhere } = useMatterSearch(listed, segment, query, order);

	const header = (
		<>
			<MatterListControls
				segment={segment}
				order={order}
				onSegment={setSegment}
				onOrder={setOrder}
				onSearch={searchFor}
			/>
			{elsewhere.length > 0 && (
				<View className="flex-row flex-wrap gap-2">
					{elsewhere.map(([other, count]) => (
						<PillButton
							key={other}
							variant="outline"
							size="sm"
							label={SEARCH_WORDS.matchesIn(count, MATTER_WORDS.segments[other])}
							onPress={() => setSegment(other)}
							className="px-4"
						/>
					))}
				</View>
			)}
		</>
	);
	const empty = query ? (
		<NoMatch elsewhere={elsewhere.map(([other]) => MATTER_WORDS.segments[other])} />
	) : (
		<QuietNotice
			icon={ICONS[segment]}
			title={MATTER_WORDS.none[segment]}
			line={MATTER_WORDS.noneLine[segment]}
		/>
	);

	return (
		<LongList
			rows={found}
			renderRow={(matter) => (
				<MatterCard
					matter={matter}
					excerpt={(query && matchExcerpt(matter.note, query, matter.title)) || null}
					order={order}
				/>
			)}
			header={header}
			footer={<View className={CLEAR_OF_PLUS}>{found.length === 0 && empty}</View>}
		/>
	);
});
