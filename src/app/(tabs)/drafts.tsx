import type { JSX } from 'react';

import { DraftList } from '@/components/draft/draft-list';
import { DeferredWhileHidden } from '@/components/layout/deferred-while-hidden';
import { TabPage } from '@/components/layout/tab-page';
import { useDraftSelection } from '@/hooks/draft/use-draft-selection';
import { useLanguage } from '@/hooks/ui/use-language';
import { useTimesGrown } from '@/hooks/ui/use-times-grown';
import { selectDrafts } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

export default function DraftsRoute(): JSX.Element {
	useLanguage();
	const drafts = useAppSelector(selectDrafts);
	const timesGrown = useTimesGrown(drafts.length);
	const selection = useDraftSelection();
	return (
		<DeferredWhileHidden>
			<TabPage hasPlus={!selection.ticked && !selection.outcome}>
				{/* A new draft clears the search, and shows at the top. */}
				<DraftList key={timesGrown} drafts={drafts} selection={selection} />
			</TabPage>
		</DeferredWhileHidden>
	);
}
