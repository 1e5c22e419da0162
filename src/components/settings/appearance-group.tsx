import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { JSX } from 'react';

import { Labelled, RowCard } from '@/components/ui/group';
import { RadioRow } from '@/components/ui/rows';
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
					<RadioRow
						key={choice}

						isChosen={choice === appearance}
						icon={icon}
						title={SETTINGS_WORDS.appearances[choice]}

						onPress={() => setAppearance(choice)}
					/>
				))}
			</RowCard>
		</Labelled>
	);
}
