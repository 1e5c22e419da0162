import CircleDot from 'lucide-react-native/icons/circle-dot';
import Layers from 'lucide-react-native/icons/layers';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { JSX } from 'react';

import type { Tab } from '@/components/layout/tab-bar';
import { TabSet } from '@/components/layout/tab-set';
import { DRAFT_WORDS } from '@/constants/words/drafts';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { MATTER_WORDS } from '@/constants/words/matters';
import { useLanguage } from '@/hooks/ui/use-language';

export default function SectionTabs(): JSX.Element {
	useLanguage();
	const sections: readonly Tab[] = [
		{ name: 'index', label: FOCUS_WORDS.title, icon: CircleDot },
		{ name: 'matters', label: MATTER_WORDS.title, icon: Layers },
		{ name: 'drafts', label: DRAFT_WORDS.title, icon: PenLine },
	];

	return <TabSet tabs={sections} />;
}
