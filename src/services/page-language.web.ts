import type { Language } from '@/constants/languages';
import { isMirrored } from '@/utils/language';

/** Screen readers choose a voice by it, and the browser the forms of Chinese characters. */
export function markPageLanguage(language: Language): void {
	document.documentElement.lang = language;
	document.documentElement.dir = isMirrored(language) ? 'rtl' : 'ltr';
}
