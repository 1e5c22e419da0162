import type { JSX } from 'react';
import { View } from 'react-native';

import { Page, PageBody, TopBar } from '@/components/layout/page';
import { PageTitle } from '@/components/layout/page-title';
import { RowCard } from '@/components/ui/group';
import { RadioRow } from '@/components/ui/rows';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { LANGUAGE_WORDS } from '@/constants/words/language';
import { useDeviceLanguage } from '@/hooks/settings/use-device-language';
import { usePreference } from '@/hooks/settings/use-preferences';
import { useLanguage } from '@/hooks/ui/use-language';

export default function LanguageRoute(): JSX.Element {
	useLanguage();
	const ofDevice = useDeviceLanguage();
	const [chosen, choose] = usePreference('language');

	return (
		<Page>
			<TopBar />
			<PageBody>
				<PageTitle title={LANGUAGE_WORDS.title} line={LANGUAGE_WORDS.line} />
				<View role="radiogroup" aria-label={LANGUAGE_WORDS.title} className="gap-3">
					<RowCard>
						<RadioRow
							title={LANGUAGE_WORDS.system}
							line={LANGUAGE_NAMES[ofDevice]}
							isChosen={chosen === 'system'}
							onPress={() => choose('system')}
						/>
					</RowCard>
					<RowCard>
						{LANGUAGES.map((language) => (
							<RadioRow
								key={language}
								// So that a screen reader says each name in its own language.
								{...{ lang: language, accessibilityLanguage: language }}
								title={LANGUAGE_NAMES[language]}
								isChosen={chosen === language}
								onPress={() => choose(language)}
							/>
						))}
					</RowCard>
				</View>
			</PageBody>
		</Page>
	);
}
