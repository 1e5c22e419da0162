import deburr from 'lodash/deburr';

/** No script puts this many marks on a letter. Half-width voicing signs normalise into marks. */
const PILE_OF_MARKS = /([\p{M}\uff9e\uff9f]{8})[\p{M}\uff9e\uff9f]+/gu;

/** Accents, and Hebrew and Arabic vowel points: marks that people leave out in typing. */
const OPTIONAL_MARKS =
	/[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\ufe0f\u0640]/g;

/** Soft hyphens, joiners and direction marks. */
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Letters and punctuation, each with the forms that differ only by keyboard or place in a word. */
const VARIANTS = {
	"'": '‘’‚‛‹›ʼ׳',
	'"': '“”„‟«»「」『』〝〞〟״',
	σ: 'ς',
	ی: 'يى',
	ک: 'ك',
	ه: 'ةە',
};
const PLAIN_FORMS = new Map(
	Object.entries(VARIANTS).flatMap(([plain, forms]) => [...forms].map((form) => [form, plain])),
);
const VARIANT = new RegExp(`[${Object.values(VARIANTS).join('')}]`, 'g');

const KATAKANA = /[ァ-ヶヽヾ]/g;
const KANA_DISTANCE = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

const DIGIT = /\p{Nd}/u;
const OTHER_DIGIT = /[^\P{Nd}0-9]/gu;

/** Unicode lays out every script's digits in a row, from zero to nine. */
function toAsciiDigit(digit: string): string {
	const code = digit.codePointAt(0) ?? 0;
	let before = 0;
	while (DIGIT.test(String.fromCodePoint(code - before - 1))) before++;
	return String(before % 10);
}

/** Normalising a pile of combining marks, or laying it out, takes time by the square of its height. */
export function thinMarks(text: string): string {
	return text.replace(PILE_OF_MARKS, '$1');
}

/** Drops the differences that a search ignores. All white space becomes single spaces. */
export function fold(text: string): string {
	return deburr(thinMarks(text).normalize('NFKD').toLowerCase())
		.replace(OPTIONAL_MARKS, '')
		.replace(INVISIBLE, '')
		.replace(VARIANT, (form) => PLAIN_FORMS.get(form) ?? form)
		.replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KANA_DISTANCE))
		.replace(OTHER_DIGIT, toAsciiDigit)
		.replace(/\s{2,}|[^\S ]/g, ' ');
}
