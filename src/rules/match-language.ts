import { type Language, LANGUAGES } from '@/constants/languages';

/** Android still reports Indonesian by its old code. Cantonese and Dari are read as these. */
const READ_AS: Readonly<Record<string, string>> = { in: 'id', pt: 'pt-BR', prs: 'fa', yue: 'zh' };

function toLanguage(tag: string): Language | undefined {
	const [code = '', ...rest] = tag.toLowerCase().split(/[-_]/);
	const wanted = READ_AS[code] ?? code;
	if (wanted !== 'zh') return LANGUAGES.find((language) => language === wanted);

	const isTraditional = [code, ...rest].some((part) => /^(yue|hant|tw|hk|mo)$/.test(part));
	return isTraditional && !rest.includes('hans') ? 'zh-Hant' : 'zh-Hans';
}

/** The first of a device's preferred languages that Setdown speaks, or else English. */
export function matchLanguage(tags: readonly string[]): Language {
	return tags.map(toLanguage).find(Boolean) ?? 'en';
}
