import deburr from 'lodash/deburr';

/** Accents, Hebrew and Arabic vowel points, and joiners: marks that people leave out in typing. */
const OPTIONAL_MARKS =
	/[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\ufe0f\u0640\u00ad\u200b-\u200f]/g;

/** Letters and punctuation that differ only by keyboard, or by place in a word. */
const VARIANTS: Readonly<Record<string, string>> = {
	'‘': "'",
	'’': "'",
	'“': '"',
	'”': '"',
	ς: 'σ',
	ي: 'ی',
	ك: 'ک',
};
const VARIANT = new RegExp(`[${Object.keys(VARIANTS).join('')}]`, 'g');

/** Drops the differences that a search ignores: case, accents and character width. */
export function fold(text: string): string {
	return deburr(text.normalize('NFKD').toLowerCase())
		.replace(OPTIONAL_MARKS, '')
		.replace(VARIANT, (variant) => VARIANTS[variant] ?? variant);
}
