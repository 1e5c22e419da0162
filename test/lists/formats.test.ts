import { readList } from '@/rules/files/lists/read-list';

import {
	bytesOf,
	GOOGLE_TASKS,
	item,
	KEEP,
	listIn,
	SIMPLENOTE,
	TICKTICK,
	TODOIST,
	zipOf,
} from '../support/list-files';

test.each([
	'Title,Notes,Done\nRent,Late,no\nMum,,yes',
	'\uFEFFsep=;\r\nMy list;;\r\n\r\nDONE;NOTES;TASK NAME\r\n;Late;Rent\r\n;;\r\nTRUE;;Mum\r\n',
	'Name\tDescription\tStatus\nRent\tLate\tOpen\nMum\t\tCompleted',
	'Title, Notes, Done\nRent, "Late", no\nMum, , yes',
	'Title,Notes,Done\nRent,Late\nTitle,Notes,Done\n,Mum,x',
	'```csv\nTitle,Notes,Done\nRent,Late,no\nMum,,yes\n```\n',
])('a table is read by its headers: %j', (text) => {
	expect(listIn(text).items).toEqual([item('Rent', 'Late'), item('Mum', '', 'done')]);
});

test('a table may have one column, or a row that is too long', () => {
	expect(listIn('Title\n"Rent, again"\nMum').items).toEqual([item('Rent, again'), item('Mum')]);
	expect(listIn('Title,Note\nRent,Late, again').items).toEqual([item('Rent', 'Late\nagain')]);
});

test('unclear columns are asked about, then read as chosen', () => {
	const text = 'Name,Task\nSam,Rent';
	expect(readList(bytesOf(text))).toEqual({
		columns: [
			{ name: 'Name', example: 'Sam' },
			{ name: 'Task', example: 'Rent' },
		],
	});
	expect(listIn(text, { title: 1, note: 0 }).items).toEqual([item('Rent', 'Sam')]);
});

test('a first row that may be an item is kept', () => {
	expect(listIn('Rent,done\nMum,open', { title: 0, note: null }).items).toEqual([
		item('Rent'),
		item('Mum'),
	]);
});

test("Todoist's comments and sub-tasks go in the note, from a file or a zip", () => {
	const note =
		'It knocks, at night\nRang twice\n- Find the warranty\n  In the loft\n  - Borrow a ladder';
	const items = [item('The boiler', note), item('Rent')];
	expect(listIn(TODOIST)).toEqual({ items, leftOut: { trashed: 0, empty: 0, attachments: 1 } });
	expect(listIn(zipOf({ 'a.csv': TODOIST, 'b.csv': TODOIST })).items).toEqual([
		...items,
		...items,
	]);
});

test("TickTick's child may come before its parent, or have lost it", () => {
	expect(listIn(TICKTICK).items).toEqual([
		item('Tax', 'By Friday\n- [x] Find the form'),
		item('Old flat', '', 'archived'),
	]);
});

test('Google Tasks that share an id are all read', () => {
	expect(listIn(GOOGLE_TASKS)).toEqual({
		items: [
			item('Passport', 'Runs out in May\n- [x] Photos'),
			item('Visa', '', 'done'),
			item('Jabs'),
		],
		leftOut: { trashed: 1, empty: 1, attachments: 0 },
	});
});

test("Google Keep's notes are read once, in a folder of any name", () => {
	expect(listIn(KEEP)).toEqual({
		items: [item('The move', 'Boxes'), item('Keys', '- [x] Meter', 'archived')],
		leftOut: { trashed: 1, empty: 0, attachments: 1 },
	});
});

test("Simplenote's titles are first lines", () => {
	expect(listIn(SIMPLENOTE)).toEqual({
		items: [item('Sleep', 'Awake at four')],
		leftOut: { trashed: 1, empty: 1, attachments: 0 },
	});
});

test('a broken note in a zip is counted, and stops no other', () => {
	const zip = zipOf({ 'a.json': '{"textContent":"Ren', 'b.json': '{"textContent":"Mum"}' });
	expect(listIn(zip)).toMatchObject({ items: [item('Mum')], unreadable: 1 });
});
