import type { JSX } from 'react';

import { DraftList } from '@/components/draft/draft-list';
import { TabPage } from '@/components/layout/tab-page';
import { useDraftSelection } from '@/hooks/draft/use-draft-selection';
import { useLanguage } from '@/hooks/ui/use-language';
import { useTimesGrown } from '@/hooks/ui/use-times-grown';
import { useAppSelector } from '@/state/store';

export default function DraftsRoute(): JSX.Element {
	useLanguage();
	const timesGrown = useTimesGrown(useAppSelector((state) => state.journal.drafts.length));
	const selection = useDraftSelection();
	return (
		<TabPage hasPlus={!selection.ticked && !selection.outcome}>
			{/* A new draft clears the search, and shows at the top. */}
			<DraftList key={timesGrown} selection={selection} />
		</TabPage>
	);
}
