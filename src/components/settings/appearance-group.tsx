import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { JSX } from 'react';

import { Glyph } from '@/components/ui/glyph';
import { Labelled, RowCard } from '@/components/ui/group';
import { ActionRow } from '@/components/ui/rows';
import { SETTINGS_WORDS } from '@/constants/words/settings';
import { usePreference } from '@/hooks/settings/use-preferences';

const CHOICES = [
	['system', SunMoon],
	['light', Sun],
	['dark', Moon],
] as const;

export function AppearanceGroup(): JSX.Element {
	const [appearance, setAppearance] = usePreference('appearance');
	return (
		<Labelled label={SETTINGS_WORDS.appearance}>
			<RowCard role="radiogroup" aria-label={SETTINGS_WORDS.appearance}>
				{CHOICES.map(([choice, icon]) => (
					<ActionRow
						key={choice}
						role="radio"
						aria-checked={choice === appearance}
						icon={icon}
						title={SETTINGS_WORDS.appearances[choice]}
						trailing={
							choice === appearance && <Glyph icon={Check} colour="foreground" />
						}
						onPress={() => setAppearance(choice)}
					/>
				))}
			</RowCard>
		</Labelled>
	);
}
