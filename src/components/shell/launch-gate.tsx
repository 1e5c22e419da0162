import { StatusBar } from 'expo-status-bar';
import AppWindow from 'lucide-react-native/icons/app-window';
import type { JSX, PropsWithChildren, ReactNode } from 'react';
import { useUniwind } from 'uniwind';

import { NoticePage } from '@/components/layout/notice-page';
import { Page, PageBody } from '@/components/layout/page';
import { TaskStatus } from '@/components/ui/task-status';
import { TROUBLE_WORDS } from '@/constants/words/trouble';
import { useAppliedPreferences } from '@/hooks/shell/use-applied-preferences';
import { useCaptureShortcut } from '@/hooks/shell/use-capture-shortcut';
import { useLaunch } from '@/hooks/shell/use-launch';
import { useLanguage } from '@/hooks/ui/use-language';
import { LockProvider } from '@/providers/lock';

export function ThemedStatusBar(): JSX.Element {
	return <StatusBar style={useUniwind().theme === 'dark' ? 'light' : 'dark'} />;
}

/** Shows its children only once opening has worked or failed, so no empty state flashes first. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
	useLanguage();
	const phase = useLaunch();
	useAppliedPreferences();
	useCaptureShortcut(phase === 'ready');

	switch (phase) {
		case 'splash':
			return null;
		case 'opening':
			return (
				<Page>
					<PageBody className="justify-center">
						<TaskStatus progress={TROUBLE_WORDS.opening} failure={null} />
					</PageBody>
				</Page>
			);
		case 'elsewhere':
			return (
				<NoticePage
					icon={AppWindow}
					title={TROUBLE_WORDS.elsewhere}
					line={TROUBLE_WORDS.elsewhereLine}
				/>
			);
		default:
			return <LockProvider>{children}</LockProvider>;
	}
}
