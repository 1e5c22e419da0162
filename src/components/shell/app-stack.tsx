import { Stack } from 'expo-router';
import type { JSX } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenFrame } from '@/components/shell/screen-frame';
import { useColour } from '@/hooks/use-colour';

export function AppStack(): JSX.Element {
	const backgroundColor = useColour('background');
	const isStill = useReducedMotion();

	return (
		<Stack
			screenOptions={{
				headerShown: false,
				animation: isStill ? 'none' : 'default',
				contentStyle: { backgroundColor },
			}}
			screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
		>
			<Stack.Screen name="(tabs)" />
			<Stack.Screen name="capture" options={{ presentation: 'modal' }} />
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
