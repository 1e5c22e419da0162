import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect } from 'react';
import { Uniwind } from 'uniwind';

import { LOCK_WORDS } from '@/constants/words/lock';
import { useColour } from '@/hooks/ui/use-colour';
import { useShowToast } from '@/providers/toast';
import { hideInSwitcher } from '@/services/app-switcher';
import { useAppSelector } from '@/state/store';

export function useAppliedPreferences(): void {
	const { appearance, isHiddenInSwitcher } = useAppSelector((state) => state.preferences);
	const areKnown = useAppSelector((state) => state.launch.phase !== 'opening');
	const background = useColour('background');
	const showToast = useShowToast();

	useLayoutEffect(() => {
		if (areKnown) Uniwind.setTheme(appearance);
	}, [areKnown, appearance]);

	// Android flashes white between screens without this.
	useEffect(() => void setBackgroundColorAsync(background), [background]);

	useEffect(() => {
		hideInSwitcher(isHiddenInSwitcher).catch(() => showToast(LOCK_WORDS.switcherFailed));
	}, [isHiddenInSwitcher, showToast]);
}
