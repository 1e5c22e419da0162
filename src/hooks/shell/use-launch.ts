import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { GoogleSansFlex_400Regular } from '@expo-google-fonts/google-sans-flex/400Regular';
import { GoogleSansFlex_500Medium } from '@expo-google-fonts/google-sans-flex/500Medium';
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAppliedLanguage } from '@/hooks/shell/use-applied-language';
import { useAppStateChange } from '@/hooks/ui/use-app-state-change';
import { useIsSlow } from '@/hooks/ui/use-is-slow';
import { checkRegion } from '@/state/clock-slice';
import { launch } from '@/state/launch';
import { type RootState, useAppDispatch, useAppSelector } from '@/state/store';

const FONTS = {
	DMSerifDisplay_400Regular,
	GoogleSansFlex_400Regular,
	GoogleSansFlex_500Medium,
	LibreBaskerville_400Regular,
};

/** Opens the journal behind the splash screen, which gives way to progress if that is slow. */
export function useLaunch(): RootState['launch']['phase'] | 'splash' {
	const dispatch = useAppDispatch();
	const phase = useAppSelector((state) => state.launch.phase);
	const [hasFonts, fontError] = useFonts(FONTS);
	const hasLanguage = useAppliedLanguage();
	const isSlow = useIsSlow(phase === 'opening');

	useEffect(() => void dispatch(launch()), [dispatch]);
	useAppStateChange((isInForeground) => isInForeground && dispatch(checkRegion()));

	// The system's fonts will do if ours fail to load.
	const isShown =
		hasLanguage && (hasFonts || fontError !== null) && (phase !== 'opening' || isSlow);
	useEffect(() => {
		if (isShown) hideSplash();
	}, [isShown]);

	return isShown ? phase : 'splash';
}
