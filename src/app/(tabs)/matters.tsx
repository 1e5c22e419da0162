import type { JSX } from 'react';

import { DeferredWhileHidden } from '@/components/layout/deferred-while-hidden';
import { TabPage } from '@/components/layout/tab-page';
import { MatterList } from '@/components/matter/matter-list';
import { useLanguage } from '@/hooks/ui/use-language';
import { useTimesGrown } from '@/hooks/ui/use-times-grown';
import { useAppSelector } from '@/state/store';

export default function MattersRoute(): JSX.Element {
	useLanguage();
	const matters = useAppSelector((state) => state.journal.matters);
	const focusMatterId = useAppSelector((state) => state.journal.focusMatterId);
	const timesGrown = useTimesGrown(matters.length);
	return (
		<DeferredWhileHidden>
			<TabPage>
				{/* A new matter clears the search, and shows at the top of Active. */}
				<MatterList key={timesGrown} matters={matters} focusMatterId={focusMatterId} />
			</TabPage>
		</DeferredWhileHidden>
	);
}
