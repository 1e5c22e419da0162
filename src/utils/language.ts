import { i18n } from '@lingui/core';

import type { Language } from '@/constants/languages';

export function currentLanguage(): Language {
	return (i18n.locale || 'en') as Language;
}

/** Whether the interface runs from right to left. */
export function isMirrored(language: Language = currentLanguage()): boolean {
	return language === 'ar' || language === 'fa';
}

/** What stands between the parts of a caption. Beside Arabic digits, a dot would read as a zero. */
export function separator(): string {
	return isMirrored() ? ' – ' : ' · ';
}
