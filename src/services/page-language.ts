import type { Language } from '@/constants/languages';

/** Only a browser has a page to mark. */
export function markPageLanguage(_language: Language): void {}
