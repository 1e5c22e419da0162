import CircleDot from 'lucide-react-native/icons/circle-dot';
import Footprints from 'lucide-react-native/icons/footprints';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { PillButton } from '@/components/ui/pill-button';
import { RESTORE_WORDS } from '@/constants/words/restore';
import { WELCOME_WORDS } from '@/constants/words/welcome';
import { usePickFileFor } from '@/hooks/file/use-file-picker';

const LINES = [
	[PenLine, 'setDown'],
	[CircleDot, 'choose'],
	[Footprints, 'answer'],
	[LockKeyhole, 'privacy'],
] as const;

/** What a new install says under its first button. */
export function Welcome(): JSX.Element {
	const startRestore = usePickFileFor('/settings/restore');
	return (
		<>
			<View className="my-4 max-w-full gap-3">
				{LINES.map(([icon, line]) => (
					<View key={line} className="flex-row items-center gap-3">
						<Glyph icon={icon} size={16} />
						<AppText kind="secondary" className="shrink">
							{WELCOME_WORDS[line]}
						</AppText>
					</View>
				))}
			</View>
			<PillButton variant="ghost" label={RESTORE_WORDS.action} onPress={startRestore} />
		</>
	);
}
