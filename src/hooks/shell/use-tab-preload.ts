import { type NavigationState, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { afterPaint } from '@/utils/async';

interface TabNavigation {
	readonly getState: () => NavigationState;
	readonly preload: (name: string) => void;
}

/** Adds a neighbouring tab to the navigator once the caller is on screen, so that launch doesn't wait. */
export function useTabPreload(name: string): void {
	const navigation = useNavigation<TabNavigation>();

	useEffect(() => {
		void afterPaint().then(() => {
			if (!navigation.getState().routes.some((route) => route.name === name))
				navigation.preload(name);
		});
	}, [navigation, name]);
}
