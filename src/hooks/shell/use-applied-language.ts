import { useEffect, useState } from 'react';

import { LANGUAGE_WORDS } from '@/constants/words/language';
import { useDeviceLanguage } from '@/hooks/settings/use-device-language';
import { useShowToast } from '@/providers/toast';
import { loadLanguage } from '@/services/language';
import { markPageLanguage } from '@/services/page-language';
import { checkRegion } from '@/state/clock-slice';
import { useAppDispatch, useAppSelector } from '@/state/store';

/** Follows Settings, or else the device. It is true once the first language has loaded or failed to. */
export function useAppliedLanguage(): boolean {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	const ofDevice = useDeviceLanguage();
	const chosen = useAppSelector(({ preferences, launch }) =>
		preferences.areRead || launch.phase !== 'opening' ? preferences.language : null,
	);
	const language = chosen === 'system' ? ofDevice : chosen;
	const [isSettled, setIsSettled] = useState(false);

	useEffect(() => {
		if (!language) return undefined;
		let isWanted = true;
		loadLanguage(language)
			.then((activate) => {
				if (!isWanted) return;
				activate();
				markPageLanguage(language);
				dispatch(checkRegion());
			})
			.catch(() => showToast(LANGUAGE_WORDS.unloaded))
			.finally(() => setIsSettled(true));
		return () => void (isWanted = false);
	}, [dispatch, showToast, language]);

	return isSettled;
}
