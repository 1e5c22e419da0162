import { i18n } from '@lingui/core';

import type { Language } from '@/constants/languages';
import { CATALOGUES } from '@/services/catalogues';
import { localeFor } from '@/services/region';

/** Resolves to the call that switches to it, so that a slow load can't overtake a later one. */
export async function loadLanguage(language: Language): Promise<() => void> {
	const { messages } = await CATALOGUES[language]();
	return () => i18n.loadAndActivate({ locale: language, locales: localeFor(language), messages });
}
