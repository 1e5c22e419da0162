import { Tabs } from 'expo-router/js-tabs';
import type { JSX } from 'react';

import { TabBar, type TabsProps } from '@/components/layout/tab-bar';

export function TabSet({ tabs }: TabsProps): JSX.Element {
	return (
		<Tabs
			screenOptions={{ headerShown: false }}
			tabBar={({ state: { routes, index }, navigateToTab }) => (
				<TabBar
					tabs={tabs}
					current={routes[index]?.name}
					onChoose={(chosen) =>
						navigateToTab(routes.find(({ name }) => name === chosen)?.key ?? chosen)
					}
				/>
			)}
		>
			{tabs.map(({ name }) => (
				<Tabs.Screen key={name} name={name} />
			))}
		</Tabs>
	);
}
