import { useNavigationState } from 'expo-router/react-navigation';
import type { JSX, PropsWithChildren } from 'react';
import { View } from 'react-native';

import { classNames } from '@/utils/class-names';

interface TabSceneProps extends PropsWithChildren {
	readonly routeKey: string | undefined;
}

/** In a browser, the tabs behind the current one would stay within a keyboard's reach. */
export function TabScene({ routeKey, children }: TabSceneProps): JSX.Element {
	const isBehind = useNavigationState((state) => state.routes[state.index]?.key !== routeKey);
	return (
		<View aria-hidden={isBehind} className={classNames('flex-1', isBehind && 'web:invisible')}>
			{children}
		</View>
	);
}
