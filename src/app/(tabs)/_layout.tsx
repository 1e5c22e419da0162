import { Tabs } from 'expo-router/js-tabs';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Layers from 'lucide-react-native/icons/layers';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { JSX } from 'react';

import { Scene } from '@/components/layout/scene';
import { type Tab, TabBar } from '@/components/layout/tab-bar';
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

	return (
		<Tabs
			screenOptions={{ headerShown: false }}
			screenLayout={({ route, children }) => <Scene routeKey={route.key}>{children}</Scene>}
			tabBar={(props) => <TabBar tabs={sections} {...props} />}
		>
			{sections.map(({ name }) => (
				<Tabs.Screen key={name} name={name} options={{ lazy: name !== 'matters' }} />
			))}
		</Tabs>
	);
}
