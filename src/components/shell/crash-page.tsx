import { type ErrorBoundaryProps, router } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import { type JSX, useEffect } from 'react';

import { NoticePage } from '@/components/layout/notice-page';
import { PillButton } from '@/components/ui/pill-button';
import { COMMON_WORDS } from '@/constants/words/common';
import { TROUBLE_WORDS } from '@/constants/words/trouble';
import { useLanguage } from '@/hooks/ui/use-language';

/** Never shows the error itself, which may quote what a person wrote. */
export function CrashPage({ retry }: ErrorBoundaryProps): JSX.Element {
	useLanguage();
	useEffect(() => hideSplash(), []);

	function handleHome(): void {
		void retry();
		router.dismissTo('/');
	}

	return (
		<NoticePage icon={CloudFog} title={TROUBLE_WORDS.crashed} line={TROUBLE_WORDS.crashedLine}>
			<PillButton label={TROUBLE_WORDS.home} onPress={handleHome} />
			<PillButton variant="ghost" label={COMMON_WORDS.retry} onPress={retry} />
		</NoticePage>
	);
}
