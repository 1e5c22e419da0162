import { Stack } from 'expo-router';
import type { JSX } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Scene } from '@/components/layout/scene';
import { JournalGate } from '@/components/shell/journal-gate';
import { ScreenFrame } from '@/components/shell/screen-frame';
import { useColour } from '@/hooks/ui/use-colour';
import { selectUnreadableReason } from '@/state/launch-error';
import { useAppSelector } from '@/state/store';

/**
 * Keeps the screens beneath laid out. Any other presentation collapses them in a browser, and a long
 * list whose rows measure as nothing draws every one of them.
 */
const IN_BROWSER = Platform.OS === 'web' ? 'transparentModal' : undefined;

const SHEETS = ['picker', 'step'];

export function AppStack(): JSX.Element {
	const backgroundColor = useColour('background');
	const isStill = useReducedMotion();
	const isOpen = useAppSelector(selectUnreadableReason) === null;

	return (
		<Stack
			screenOptions={{
				headerShown: false,
				presentation: IN_BROWSER,
				animation: isStill ? 'none' : 'default',
				contentStyle: { backgroundColor },
			}}
			screenLayout={({ route, children }) => (
				<Scene routeKey={route.key} seeThrough={isOpen ? SHEETS : undefined}>
					<ScreenFrame>
						<JournalGate routeName={route.name}>{children}</JournalGate>
					</ScreenFrame>
				</Scene>
			)}
		>
			<Stack.Screen name="(tabs)" />
			<Stack.Screen name="capture" options={{ presentation: IN_BROWSER ?? 'modal' }} />
			{SHEETS.map((name) => (
				<Stack.Screen
					key={name}
					name={name}
					options={{
						presentation: 'transparentModal',
						animation: isStill ? 'none' : 'fade',
						contentStyle: { backgroundColor: 'transparent' },
					}}
				/>
			))}
		</Stack>
	);
}
