import { Stack } from 'expo-router';
import type { JSX } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Scene } from '@/components/layout/scene';
import { ScreenFrame } from '@/components/shell/screen-frame';
import { useColour } from '@/hooks/use-colour';

/**
 * Keeps the screens beneath laid out. Any other presentation collapses them in a browser, and a long
 * list whose rows measure as nothing draws every one of them.
 */
const IN_BROWSER = Platform.OS === 'web' ? 'transparentModal' : undefined;

export function AppStack(): JSX.Element {
	const backgroundColor = useColour('background');
	const isStill = useReducedMotion();

	return (
		<Stack
			screenOptions={{
				headerShown: false,
				presentation: IN_BROWSER,
				animation: isStill ? 'none' : 'default',
				contentStyle: { backgroundColor },
			}}
			screenLayout={({ route, children }) => (
				<Scene routeKey={route.key} seeThrough="picker">
					<ScreenFrame>{children}</ScreenFrame>
				</Scene>
			)}
		>
			<Stack.Screen name="(tabs)" />
			<Stack.Screen name="capture" options={{ presentation: IN_BROWSER ?? 'modal' }} />
			<Stack.Screen
				name="picker"
				options={{
					presentation: 'transparentModal',
					animation: isStill ? 'none' : 'fade',
					contentStyle: { backgroundColor: 'transparent' },
				}}
			/>
		</Stack>
	);
}
