import type { Messages } from '@lingui/core';

import type { Language } from '@/constants/languages';

type Loaders = Readonly<Record<Language, () => Promise<{ readonly messages: Messages }>>>;

/** A browser fetches each as a file of its own, and a phone runs only the one that is asked for. */
export const CATALOGUES = {
	ar: () => import('@/constants/translations/ar.po'),
	de: () => import('@/constants/translations/de.po'),
	en: () => import('@/constants/translations/en.po'),
	es: () => import('@/constants/translations/es.po'),
	fa: () => import('@/constants/translations/fa.po'),
	fr: () => import('@/constants/translations/fr.po'),
	hi: () => import('@/constants/translations/hi.po'),
	id: () => import('@/constants/translations/id.po'),
	it: () => import('@/constants/translations/it.po'),
	ja: () => import('@/constants/translations/ja.po'),
	ko: () => import('@/constants/translations/ko.po'),
	nl: () => import('@/constants/translations/nl.po'),
	pl: () => import('@/constants/translations/pl.po'),
	'pt-BR': () => import('@/constants/translations/pt-BR.po'),
	ru: () => import('@/constants/translations/ru.po'),
	tr: () => import('@/constants/translations/tr.po'),
	uk: () => import('@/constants/translations/uk.po'),
	vi: () => import('@/constants/translations/vi.po'),
	'zh-Hans': () => import('@/constants/translations/zh-Hans.po'),
	'zh-Hant': () => import('@/constants/translations/zh-Hant.po'),
	...(__DEV__ && { 'en-XA': () => import('@/constants/translations/en-XA.po') }),
} as Loaders;
