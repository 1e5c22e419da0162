import { useLocales } from 'expo-localization';

import type { Language } from '@/constants/languages';
import { matchLanguage } from '@/rules/match-language';

export function useDeviceLanguage(): Language {
	return matchLanguage(useLocales().map(({ languageTag }) => languageTag));
}
