import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import type { JSX } from 'react';

import { DamagePage } from '@/components/damage/damage-page';
import { NoticePage } from '@/components/layout/notice-page';
import { PillButton } from '@/components/ui/pill-button';
import { DAMAGE_WORDS } from '@/constants/words/damage';
import { TROUBLE_WORDS } from '@/constants/words/trouble';
import { useLanguage } from '@/hooks/ui/use-language';
import { selectHasDamage } from '@/state/damage-slice';
import { useAppSelector } from '@/state/store';

export default function DamageRoute(): JSX.Element {
	useLanguage();
	if (useAppSelector(selectHasDamage)) return <DamagePage />;
	return (
		<NoticePage icon={BookCheck} title={DAMAGE_WORDS.none} line={DAMAGE_WORDS.noneLine}>
			<PillButton label={TROUBLE_WORDS.home} onPress={() => router.dismissTo('/')} />
		</NoticePage>
	);
}
