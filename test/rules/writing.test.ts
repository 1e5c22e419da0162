import { spillTitle } from '@/rules/long-text';
import { invalidField, titleFromNote, toMatterText } from '@/rules/writing';
import { countExcess } from '@/utils/characters';

const FAMILY = '👨‍👩‍👧‍👦';
const writing = (fields) => ({ title: '', note: '', firstStep: '', ...fields });

describe('a character is what a person sees as one', () => {
	test.each([FAMILY, '🇵🇪', '👍🏽', 'e\u0301', '한'.normalize('NFD'), 'क्षि', 'น้ำ', '𠮷'])(
		'%s fits whole as the 120th, and is left out whole as the 121st',
		(character) => {
			const full = 'a'.repeat(119) + character;
			expect(invalidField(writing({ title: full }))).toBeUndefined();
			expect(countExcess(full + character, 120)).toBe(1);
			expect(spillTitle(writing({ title: full + character })).title).toBe(full);
		},
	);

	test('an endless pile of accents is not one character', () => {
		expect(invalidField(writing({ title: 'a' + '\u0301'.repeat(500_000) }))).toBe('title');
	});

	test('counting stops well short of a megabyte', () => {
		expect(countExcess('a'.repeat(1_000_000), 2000)).toBe(10_000);
	});
});

describe('a title past 120', () => {
	test('moves to the start of the note at a word break', () => {
		const title = `${'word '.repeat(23)}straddling the limit`;
		expect(spillTitle(writing({ title, note: 'Earlier note' }))).toEqual(
			writing({
				title: 'word '.repeat(23).trim(),
				note: 'straddling the limit\nEarlier note',
			}),
		);
	});

	test.each([
		['a sentence end', `${'a'.repeat(50)}?” ${'word '.repeat(20)}`, 52],
		['a Chinese sentence end', `${'忧'.repeat(50)}。${'虑'.repeat(90)}`, 51],
		['a word, if the only sentence ends before 40', `Oh. ${'word '.repeat(30)}`, 118],
		['a word, not a decimal point', `${'word '.repeat(23)}3.14159`, 114],
		['120, if the only break is before 40', `See ${'w'.repeat(130)}`, 120],
	])('is cut at %s', (_where, title, length) => {
		expect(spillTitle(writing({ title })).title).toBe(title.slice(0, length));
	});

	test('does not repeat what the note holds, but a word that is there by chance still moves', () => {
		const title = `${'word '.repeat(24)}again`;
		expect(spillTitle(writing({ title, note: title })).note).toBe(title);
		expect(spillTitle(writing({ title, note: 'Never again' })).note).toBe('again\nNever again');
	});

	test('keeps a word that ends exactly at the limit', () => {
		const full = `${'word '.repeat(23)}final`;
		expect(spillTitle(writing({ title: `${full} more` }))).toEqual(
			writing({ title: full, note: 'more' }),
		);
	});

	test('breaks between characters in a script without spaces', () => {
		expect(spillTitle(writing({ title: '忧'.repeat(119) + FAMILY + '虑' }))).toEqual(
			writing({ title: '忧'.repeat(119) + FAMILY, note: '虑' }),
		);
	});
});

describe("a matter's text", () => {
	test.each(['\n', '\r\n', '\r', '\u2028', ' \n\n '])('%j in a title becomes a space', (gap) => {
		expect(toMatterText(writing({ title: ` Rent${gap}for March ` })).title).toBe(
			'Rent for March',
		);
	});

	test.each(['', '  ', '\u00a0\u3000', '\u200b\u200f'])(
		'%j is no title and no first step',
		(blank) => {
			const text = toMatterText(writing({ title: blank, firstStep: blank }));
			expect(invalidField(text)).toBe('title');
			expect(text.firstStep).toBeNull();
		},
	);

	test("the title offered is the note's first non-blank line, up to 120", () => {
		expect(titleFromNote('\r\n  \r\n The boiler \r\nIt knocks')).toBe('The boiler');
		expect(titleFromNote(FAMILY.repeat(130))).toBe(FAMILY.repeat(120));
	});
});
