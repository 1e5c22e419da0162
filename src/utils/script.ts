import { classNames } from '@/utils/class-names';
import { currentLanguage } from '@/utils/language';

/** In the order that they are looked for, so that mixed text gets the room of its tallest part. */
const SCRIPTS = {
	/** Hebrew, Arabic, and those of South and South-East Asia. */
	tall: /[\u0590-\u109f\u1780-\u17ff\ufb1d-\ufdff\ufe70-\ufefc]/,
	/** Chinese, Japanese and Korean. */
	square: /[\u1100-\u11ff\u2e80-\u9fff\uac00-\ud7af\uff00-\uffef]/,
	/** Greek, Cyrillic and Armenian. */
	cased: /[\u0370-\u058f]/,
	/** Of our faces, only the interface's has all its letters. */
	vietnamese: /[ƠơƯư\u1ea0-\u1ef9]|\u0309|\u031b|\u0323/,
};
const BEYOND_OUR_FACES = /[^\0-\u017f\u2000-\u206f]/;

type Script = keyof typeof SCRIPTS;

const SPACING: Readonly<Partial<Record<Script, string>>> = {
	tall: 'normal-case tracking-normal leading-relaxed',
	square: 'normal-case tracking-normal',
};

/** Undefined for text that our own faces can set. */
function scriptOf(text: string): Script | undefined {
	const found = BEYOND_OUR_FACES.test(text)
		? (Object.keys(SCRIPTS) as Script[]).find((script) => SCRIPTS[script].test(text))
		: undefined;
	// A Vietnamese word may have no letter of its own, and should still match its neighbours.
	return found ?? (currentLanguage() === 'vi' ? 'vietnamese' : undefined);
}

function faceFor(classes: string, script: Script): string {
	if (classes.includes('font-display')) return 'font-system-serif font-[600] leading-snug';
	if (classes.includes('font-book')) return 'font-system-serif';
	if (script === 'vietnamese') return '';
	return classes.includes('font-medium') ? 'font-system font-[500]' : 'font-system font-[400]';
}

/** A text's classes, with the system's face and the spacing of its script where ours lack it. */
export function fitToScript(classes: string, text: string): string {
	const script = scriptOf(text);
	if (!script) return classes;
	// A label is tiny because it is in capitals.
	const size = SPACING[script] && classes.includes('uppercase') && 'text-[0.8125rem]';
	return classNames(classes, faceFor(classes, script), size, SPACING[script]);
}

const EMS_PER_LETTER = { tall: 0.5, square: 1, cased: 0.6, vietnamese: 0.56, latin: 0.52 };

/** About how wide a text is, in multiples of its size. */
export function widthInEms(text: string): number {
	return text.length * EMS_PER_LETTER[scriptOf(text) ?? 'latin'];
}

/** The same for its longest word. Chinese and Japanese may break between any two characters. */
export function longestWordInEms(text: string): number {
	return Math.max(...text.split(/[\s\u3000-\u9fff]/).map(widthInEms));
}
