import { readTextList } from '@/rules/files/lists/text';

import { item, listIn } from '../support/list-files';

test.each(['- ', '* ', '+ ', '•', '•\t', '1. ', '12) ', '[ ] ', '- [ ] ', '1. [/] ', '   '])(
	'the mark "%s" is dropped',
	(mark) => {
		expect(listIn(`${mark}Rent\n${mark}Mum`).items).toEqual([item('Rent'), item('Mum')]);
	},
);

test.each([
	'3 bills',
	'1.5 kg to lose',
	'2019. What a year',
	'-5 outside',
	'#home',
	'+work call',
	'X marks it',
	'xylophone',
	'[1] Ask',
	'[[Sam]] again',
	'[x](link)',
])('"%s" stays as written', (line) => {
	expect(listIn(line).items).toEqual([item(line)]);
});

test('done and cancelled lines are marked, and an x that may be a word stays', () => {
	expect(readTextList('- [x] A\n[-] B\nx 2027-01-01 C\nx D\nx ray').items).toEqual([
		item('A', '', 'done'),
		item('B', '', 'cancelled'),
		item('2027-01-01 C', '', 'done'),
		item('D', '', 'done'),
		item('x ray', '', 'done'),
	]);
});

test.each(['\n', '\r\n', '\r', '\u2028'])(
	'Markdown with the line ending %j gives only its items',
	(ending) => {
		const lines = [
			'\uFEFF---',
			'tags: home',
			'---',
			'# Now',
			'- Rent',
			'  - [x] Ask',
			'    twice',
			'',
			'Later',
			'=====',
			'- ',
			'***',
			'- Mum',
		];
		expect(readTextList(lines.join(ending))).toEqual({
			items: [item('Rent', '- [x] Ask\n  twice'), item('Mum')],
			leftOut: { trashed: 0, empty: 1, attachments: 0 },
		});
	},
);

test('words between rules are neither front matter nor a heading', () => {
	expect(readTextList('---\nRent\n---\nMum').items).toEqual([item('Rent'), item('Mum')]);
	expect(readTextList('---\nRent: late\nMum: ill').items).toHaveLength(2);
});

test.each([
	'Rent, again\nMum, and her scan\nWork, mostly Sam',
	'Rent; again\nMum; her scan',
	'I owe £1,200\nThe car is 3,000 more',
	'Rent,\nMum,\nWork',
	'Rent, again\nFill in the name, date, title\nMum, Dad, Sam',
	'Rent\nname,date\nMum\nWork',
	'"Soon" he said, twice\nRent, again',
])('prose is not a table: %j', (text) => {
	expect(listIn(text).items).toEqual(text.split('\n').map((line) => item(line)));
});
