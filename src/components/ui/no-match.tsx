import SearchX from 'lucide-react-native/icons/search-x';
import type { JSX } from 'react';

import { QuietNotice } from '@/components/ui/quiet-notice';
import { SEARCH_WORDS } from '@/constants/words/search';

export function NoMatch(): JSX.Element {
	return (
		<QuietNotice icon={SearchX} title={SEARCH_WORDS.noMatch} line={SEARCH_WORDS.noMatchLine} />
	);
}
