import { i18n } from '@lingui/core';
import { useSyncExternalStore } from 'react';

import type { Language } from '@/constants/languages';
import { currentLanguage } from '@/utils/language';

const subscribe = (onChange: () => void): (() => void) => i18n.on('change', onChange);

/**
 * Redraws the caller in a new language, in place, so that nothing typed is lost. Each route calls
 * it, and so does each memoised part that has words of its own.
 */
export function useLanguage(): Language {
	return useSyncExternalStore(subscribe, currentLanguage);
}
