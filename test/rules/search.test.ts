import { matchExcerpt } from '@/rules/views/excerpt';
import { searchDrafts, searchMatters, termsOf } from '@/rules/views/search';

const row = (title, note = '', firstStep = '') => ({ title, note, firstStep });

test.each([
	['cafe', 'Café'],
	['CAFÉ', 'cafe'],
	['долг', 'Долг'],
	['rent', 'ＲＥＮＴ'],
	['カード', 'ｶｰﾄﾞ'],
	['strasse', 'Straße'],
	['lodz', 'Łódź'],
	['istanbul', 'İstanbul'],
	['ΦΟΡΟΣ', 'φοροστοιχεία'],
	["mum's", 'Mum’s scan'],
	['שלום', 'שָׁלוֹם'],
	['كار', 'کار'],
	['(50%', 'Deposit (50%)'],
	['march  rent', 'Rent for March'],
	['450', '٤٥٠'],
	['۴۵۰', '٤٥٠'],
	['४५०', 'Owe 450'],
	['المدرسه', 'المدرسة'],
	['مستشفي', 'مستشفى'],
	['احمد', 'أحمد'],
	['ごみ', 'ゴミ'],
	['ｺﾞﾐ', 'ごみの日'],
	['27" screen', 'The screen is 27”'],
	['דו"ח חניה', 'חניה: דו״ח'],
	["'90s box", 'A box from the ’90s'],
	['\u2067rent\u2069', 'Rent'],
])('%s finds %s', (query, title) => {
	expect(searchMatters([row('Other'), row(title)], query)).toEqual([row(title)]);
});

test('punctuation is text, not a pattern', () => {
	expect(searchMatters([row('Rent')], '.*')).toEqual([]);
});

test('every word is needed, from the title or the note', () => {
	const rows = [row('Rent', 'the landlord'), row('Rent', 'the agency')];
	expect(searchMatters(rows, 'landlord rent')).toEqual([rows[0]]);
});

test('the digits of every script are alike', () => {
	const numbers = Intl.supportedValuesOf('numberingSystem')
		.map((numberingSystem) =>
			(9876543210).toLocaleString('en', { numberingSystem, useGrouping: false }),
		)
		.filter((number) => /^\p{Nd}+$/u.test(number))
		.map((number) => row(number));
	expect(numbers.length).toBeGreaterThan(50);
	expect(searchMatters(numbers, '9876543210')).toEqual(numbers);
});

test('a voiced kana is another letter', () => {
	expect(searchMatters([row('カギ')], 'がき')).toEqual([]);
});

test("a draft's first step is searched, and a matter's is not", () => {
	const rows = [row('Rent', 'It is late', 'Ring the agency')];
	expect(searchDrafts(rows, 'agency late rent')).toEqual(rows);
	expect(searchMatters(rows, 'agency')).toEqual([]);
});

describe('words in quotation marks', () => {
	const together = [row('Sort the parking fine'), row('Post', 'A parking\n\u00a0 fine came')];
	const apart = [row('Parking was fine'), row('Parking', 'Fine by me')];

	test.each([
		'"parking fine"',
		'“parking fine”',
		'”parking fine”',
		'„parking fine“',
		'«\u202fparking fine\u202f»',
		'»parking fine«',
		'「parking\u3000fine」',
		'『parking fine』',
		'＂parking fine＂',
		'‘parking fine’',
		"'parking fine'",
		'“parking fi',
	])('stand together in %s', (query) => {
		expect(searchMatters([...apart, ...together], query)).toEqual(together);
	});

	test.each([
		['sort "parking fine" now', ['sort', 'parking fine', 'now']],
		['明日「山 川」', ['明日', '山 川']],
		['‘mum’s scan’ may', ["mum's scan", 'may']],
		["mum's dad's", ["mum's", "dad's"]],
		['" "', []],
	])('%s asks for %j', (query, terms) => {
		expect(termsOf(query)).toEqual(terms);
	});
});

describe('an excerpt', () => {
	const filler = 'Éowyn  müßte \u200b ﬁnally call. '.repeat(20);

	test('starts at a word shortly before the match, as it was written', () => {
		const excerpt = matchExcerpt(`${filler}\nMeet at the Café.`, 'cafe', 'Rent');
		expect(excerpt).toBe('…call. Meet at the Café.');
	});

	test('shows a phrase whose words the title holds apart', () => {
		const excerpt = matchExcerpt('A parking\nfine', '"parking fine"', 'Fine for parking');
		expect(excerpt).toBe('A parking fine');
	});

	test('is absent when the title shows the match, or the text has none', () => {
		expect(matchExcerpt('The rent is late', 'rent', 'Rent')).toBeNull();
		expect(matchExcerpt('The rent is late', 'agency', 'Rent')).toBeNull();
	});
});

test.each([
	['accents', '\u0301\u0316'],
	['half-width voicing signs', '\u0301\uff9e'],
	['Tibetan vowels', '\u0f73'],
	['musical marks', '\u0301\u{1d167}'],
])('a flood of %s is never normalised or shown whole', (_name, marks) => {
	const flood = `a${marks.repeat(10_000)}`;
	const rows = [row('Rent', `${flood} kettle`)];
	const normalize = jest.spyOn(String.prototype, 'normalize');

	expect(searchDrafts(rows, 'kettle')).toEqual(rows);
	expect(searchMatters(rows, flood)).toEqual(rows);
	expect(matchExcerpt(rows[0].note, 'kettle', flood)).toMatch(/^a.{8} kettle$/u);

	expect(Math.max(...normalize.mock.contexts.map((text) => text.length))).toBeLessThan(50);
	normalize.mockRestore();
});
