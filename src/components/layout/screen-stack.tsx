import { Stack } from 'expo-router';
import type { JSX, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useColour } from '@/hooks/ui/use-colour';

export interface ScreenStackProps {
	/** The routes that rise from below, where the platform has such a thing. */
	readonly modals: readonly string[];
	/** The routes that leave the screen beneath them in view. */
	readonly sheets: readonly string[];
	/** Wraps each screen. */
	readonly screenLayout: (screen: {
		readonly route: { readonly name: string };
		readonly children: ReactElement;
	}) => ReactElement;
}

/** It declares no screens: any order but the router's own would draw them all twice at launch. */
export function ScreenStack({ modals, sheets, screenLayout }: ScreenStackProps): JSX.Element {
	const backgroundColor = useColour('background');
	const isStill = useReducedMotion();

	return (
		<Stack
			screenLayout={screenLayout}
			screenOptions={({ route }) =>
				sheets.includes(route.name)
					? {
							headerShown: false,
							presentation: 'transparentModal',
							animation: isStill ? 'none' : 'fade',
							contentStyle: { backgroundColor: 'transparent' },
						}
					: {
							headerShown: false,
							presentation: modals.includes(route.name) ? 'modal' : undefined,
							animation: isStill ? 'none' : 'default',
							contentStyle: { backgroundColor },
						}
			}
		/>
	);
}
