import { noteExcerpt, search } from '@/rules/views/search';

const row = (title, note = '') => ({ title, note });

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
])('%s finds %s', (query, title) => {
	expect(search([row('Other'), row(title)], query)).toEqual([row(title)]);
});

test('punctuation is text, not a pattern', () => {
	expect(search([row('Rent')], '.*')).toEqual([]);
});

test('every word is needed, from the title or the note', () => {
	const rows = [row('Rent', 'the landlord'), row('Rent', 'the agency')];
	expect(search(rows, 'landlord rent')).toEqual([rows[0]]);
});

describe('an excerpt', () => {
	const filler = 'Éowyn müßte ﬁnally call. '.repeat(20);

	test('starts at a word shortly before the match, as it was written', () => {
		const excerpt = noteExcerpt(row('Rent', `${filler}\nMeet at the Café.`), 'cafe');
		expect(excerpt).toBe('…call. Meet at the Café.');
	});

	test('is absent when the title shows the match', () => {
		expect(noteExcerpt(row('Rent', 'The rent is late'), 'rent')).toBeNull();
	});
});
