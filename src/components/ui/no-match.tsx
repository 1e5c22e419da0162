import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { JSX } from 'react';

import { QuietNotice } from '@/components/ui/quiet-notice';
import { SEARCH_WORDS } from '@/constants/words/search';

interface NoMatchProps {
	/** The names of the other lists that do match. */
	readonly elsewhere?: readonly string[];
}

export function NoMatch({ elsewhere: [first, second] = [] }: NoMatchProps): JSX.Element {
	const notice = first
		? { icon: Search, title: SEARCH_WORDS.foundIn(first, second), line: SEARCH_WORDS.notHere }
		: { icon: SearchX, title: SEARCH_WORDS.noMatch, line: SEARCH_WORDS.noMatchLine };
	return <QuietNotice isAnnounced {...notice} />;
}
