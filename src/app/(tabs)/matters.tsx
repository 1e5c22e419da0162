import type { JSX } from 'react';

import { BuiltAhead } from '@/components/layout/built-ahead';
import { TabPage } from '@/components/layout/tab-page';
import { MatterList } from '@/components/matter/matter-list';
import { useLanguage } from '@/hooks/ui/use-language';
import { useTimesGrown } from '@/hooks/ui/use-times-grown';
import { useAppSelector } from '@/state/store';

export default function MattersRoute(): JSX.Element {
	useLanguage();
	const timesGrown = useTimesGrown(useAppSelector((state) => state.journal.matters.length));
	return (
		<BuiltAhead>
			<TabPage>
				{/* A new matter clears the search, and shows at the top of Active. */}
				<MatterList key={timesGrown} />
			</TabPage>
		</BuiltAhead>
	);
}
