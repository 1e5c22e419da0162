import type { ErrorBoundaryProps } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type JSX, useState } from 'react';
import { Provider } from 'react-redux';

import { AppProviders } from '@/components/shell/app-providers';
import { AppStack } from '@/components/shell/app-stack';
import { CrashPage } from '@/components/shell/crash-page';
import { LaunchGate, ThemedStatusBar } from '@/components/shell/launch-gate';
import { createJournalStore } from '@/services/create-journal-store';
import { createAppStore } from '@/state/store';

import '@/global.css';

void preventAutoHideAsync();

/** A link to any screen opens it above the tabs, so there is always somewhere to go back to. */
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashPage };

export function ErrorBoundary(props: ErrorBoundaryProps): JSX.Element {
	return (
		<AppProviders>
			<CrashPage {...props} />
		</AppProviders>
	);
}

export default function AppRoot(): JSX.Element {
	const [store] = useState(() => createAppStore(createJournalStore()));
	return (
		<Provider store={store}>
			<AppProviders>
				<ThemedStatusBar />
				<LaunchGate>
					<AppStack />
				</LaunchGate>
			</AppProviders>
		</Provider>
	);
}
