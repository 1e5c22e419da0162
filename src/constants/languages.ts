/** Each under its own name, in the order that the Language page lists them. */
const NAMES = {
	id: 'Bahasa Indonesia',
	de: 'Deutsch',
	en: 'English',
	es: 'Español',
	fr: 'Français',
	it: 'Italiano',
	nl: 'Nederlands',
	pl: 'Polski',
	'pt-BR': 'Português (Brasil)',
	vi: 'Tiếng Việt',
	tr: 'Türkçe',
	ru: 'Русский',
	uk: 'Українська',
	ar: 'العربية',
	fa: 'فارسی',
	hi: 'हिन्दी',
	ko: '한국어',
	ja: '日本語',
	'zh-Hans': '简体中文',
	'zh-Hant': '繁體中文',
	...(__DEV__ && { 'en-XA': 'Ƥśēũďō' }),
};

export type Language = keyof typeof NAMES;

export const LANGUAGE_NAMES = NAMES as Readonly<Record<Language, string>>;

export const LANGUAGES = Object.keys(NAMES) as readonly Language[];
