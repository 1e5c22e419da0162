import { router } from 'expo-router';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { JSX } from 'react';

import { NoticePage } from '@/components/layout/notice-page';
import { PillButton } from '@/components/ui/pill-button';
import { TROUBLE_WORDS } from '@/constants/words/trouble';
import { useLanguage } from '@/hooks/ui/use-language';

export function MissingPage(): JSX.Element {
	useLanguage();
	return (
		<NoticePage
			icon={CircleDashed}
			title={TROUBLE_WORDS.notFound}
			line={TROUBLE_WORDS.notFoundLine}
		>
			<PillButton label={TROUBLE_WORDS.home} onPress={() => router.dismissTo('/')} />
		</NoticePage>
	);
}
