import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Feather from 'lucide-react-native/icons/feather';
import type { JSX } from 'react';

import { Welcome } from '@/components/focus/welcome';
import { AppText } from '@/components/ui/app-text';
import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { COMMON_WORDS } from '@/constants/words/common';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { BROWSER_WORDS } from '@/constants/words/settings';
import { WELCOME_WORDS } from '@/constants/words/welcome';
import { mayBeEvicted } from '@/db/room';
import { useAppSelector } from '@/state/store';

export function ChoosePrompt(): JSX.Element {
	return (
		<QuietNotice
			icon={CircleDot}
			title={FOCUS_WORDS.choosePrompt}
			line={FOCUS_WORDS.chooseLine}
		>
			<PillButton label={FOCUS_WORDS.choose} onPress={() => router.navigate('/picker')} />
		</QuietNotice>
	);
}

export function NothingYet(): JSX.Element {
	const hasFinished = useAppSelector((state) => state.journal.matters.length > 0);
	const drafts = useAppSelector((state) => state.journal.drafts.length);
	const firstLine = drafts > 0 ? FOCUS_WORDS.hasDrafts : WELCOME_WORDS.line;

	return (
		<QuietNotice
			icon={Feather}
			title={FOCUS_WORDS.nothingYet}
			line={hasFinished ? FOCUS_WORDS.allFinished : firstLine}
		>
			<PillButton label={COMMON_WORDS.capture} onPress={() => router.navigate('/capture')} />
			{drafts > 0 && (
				<PillButton
					variant="ghost"
					label={FOCUS_WORDS.seeDrafts(drafts)}
					onPress={() => router.navigate('/drafts')}
				/>
			)}
			{mayBeEvicted() && (
				<AppText kind="caption" className="mt-1 max-w-72 text-center">
					{BROWSER_WORDS.install}
				</AppText>
			)}
			{!hasFinished && drafts === 0 && <Welcome />}
		</QuietNotice>
	);
}
