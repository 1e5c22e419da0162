import { router } from 'expo-router';
import { useEffect } from 'react';

declare global {
	interface Window {
		readonly launchQueue?: {
			setConsumer(onLaunch: (launch: { readonly targetURL?: string }) => void): void;
		};
	}
}

/**
 * A second window could only wait for the journal, so the manifest sends a launch to the window
 * that is open. This follows the icon's shortcut there, without reloading under someone's words.
 */
export function useCaptureShortcut(isReady: boolean): void {
	useEffect(() => {
		if (!isReady) return;
		window.launchQueue?.setConsumer(({ targetURL }) => {
			if (targetURL?.endsWith('/capture')) router.navigate('/capture');
		});
	}, [isReady]);
}
