import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import type { JSX } from 'react';

import { LinkRow } from '@/components/ui/rows';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { LANGUAGE_WORDS } from '@/constants/words/language';
import { useLanguage } from '@/hooks/ui/use-language';

export function LanguageRow(): JSX.Element {
	return (
		<LinkRow
			icon={Languages}
			title={LANGUAGE_WORDS.title}
			line={LANGUAGE_NAMES[useLanguage()]}
			onPress={() => router.navigate('/settings/language')}
		/>
	);
}
