import { createStandardRouterNavigator, type NavigatorContentProps, TabRouter } from 'expo-router';
import type { JSX } from 'react';

import { Scenes } from '@/components/layout/scenes';
import { TabBar, type TabsProps } from '@/components/layout/tab-bar';

type TabbedScenesProps = NavigatorContentProps<object, Record<string, never>, TabsProps>;

function TabbedScenes({ state, descriptors, actions, tabs }: TabbedScenesProps): JSX.Element {
	return (
		<>
			<Scenes state={state} descriptors={descriptors} />
			<TabBar
				tabs={tabs}
				current={state.routes[state.index]?.name}
				onChoose={actions.navigate}
			/>
		</>
	);
}

export const TabSet = createStandardRouterNavigator(TabbedScenes, TabRouter);
