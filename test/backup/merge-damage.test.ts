import { brokenRule } from '@/rules/files/invariants';

import { DAY, twoDevices } from '../support/merge/device';

let a, b, matterId, backup;
beforeEach(() => {
	({ a, b, matterId } = twoDevices());
	backup = a.journal;
});

/** Returns the journal as it was before. */
function replaceRows(rows) {
	const whole = a.journal;
	a.journal = { ...whole, ...rows };
	return whole;
}

test('a matter that comes back catches up with the History that waited, and is in Focus again', () => {
	a.edit(matterId, { note: 'It leaks.' });
	a.record('skipped');
	const whole = replaceRows({ matters: [] });
	expect(a.restore(backup)).toMatchObject({
		tallies: { matters: { added: 1 }, entries: { added: 1 }, events: { added: 5 } },
		isFocusChanged: true,
	});
	expect(a.journal).toEqual(whole);
});

test('rows whose matter neither side has are carried along, uncounted', () => {
	b.record('skipped');
	replaceRows({ matters: [] });
	const waiting = { ...b.journal, matters: [] };
	expect(a.restore(waiting)).toMatchObject({
		tallies: { entries: { added: 0, updated: 0 }, events: { added: 0 } },
		isAnyChange: true,
	});
	expect(a.journal).toEqual(waiting);
});

test('a lost entry comes back from the backup, or else from History', () => {
	a.world.now += DAY;
	a.record('stepped', 'Paid the bill');
	a.record('skipped');
	const [first, second] = replaceRows({ entries: [] }).entries;
	a.restore(backup);
	expect(a.journal.entries).toEqual([first, { ...second, id: expect.any(String) }]);
});

test.each([
	['a new note', () => a.edit(matterId, { note: 'It leaks.' })],
	['an ending', () => a.setStatus(matterId, 'end')],
	["a day's new note", () => a.record('stepped', 'They come on Friday')],
])('%s whose line was lost stays, and gets its line back', (_, change) => {
	change();
	const { events, ...rows } = replaceRows({ events: [] });
	a.restore(backup);
	const line = { ...events.at(-1), id: expect.any(String) };
	expect(a.journal).toEqual({ ...rows, events: [...backup.events, line] });
});

test('a matter stays reopened though that line was lost', () => {
	a.setStatus(matterId, 'complete');
	backup = a.journal;
	a.setStatus(matterId, 'reopen');
	const { matters } = replaceRows({ events: [] });
	a.restore(backup);
	expect(a.journal.matters).toEqual(matters);
	expect(a.journal.events.at(-1).kind).toBe('reopened');
});

test('a note that version 1.0.0 reverted is mended by the backup that has it', () => {
	b.edit(matterId, { note: 'It leaks.' });
	a.setStatus(matterId, 'archive');
	replaceRows({ events: [...b.journal.events, a.journal.events.at(-1)] });
	expect(a.restore(a.journal).isAnyChange).toBe(false);
	expect(a.restore(b.journal).tallies.events.added).toBe(0);
	expect(a.matter(matterId)).toMatchObject({ note: 'It leaks.', status: 'archived' });
});

describe('a backup edited by hand', () => {
	const withTitle = (title) => ({ ...backup, matters: [{ ...backup.matters[0], title }] });

	test('gets a line for the wording that it changed', () => {
		a.restore(withTitle('The gas boiler'));
		expect(a.matter(matterId).title).toBe('The gas boiler');
		expect(a.journal.events[1]).toMatchObject({
			before: 'The boiler',
			after: 'The gas boiler',
		});
	});

	test('gives way to a later edit, and its wording stays in History', () => {
		a.edit(matterId, { title: 'The heating' });
		a.restore(withTitle('The gas boiler'));
		expect(a.matter(matterId).title).toBe('The heating');
		expect(a.journal.events.at(-2).after).toBe('The gas boiler');
	});

	test('may hold lines that no row could, and the rows stay sound', () => {
		b.edit(matterId, { title: 'The heating' });
		b.record('stepped', 'NOTE');
		const [edit, day] = b.journal.events.slice(-2);
		const unfit = [
			{ ...edit, after: null },
			{ ...day, after: day.after.replace('NOTE', 'long '.repeat(100)) },
		];
		a.restore({ ...backup, events: [...backup.events, ...unfit] });
		expect(a.journal.events.slice(-2)).toEqual(unfit);
		expect(brokenRule(a.journal)).toBeNull();
	});

	test('may use our ids for other things', () => {
		const [[draft], [entry]] = [backup.drafts, backup.entries];
		const edited = {
			...backup,
			drafts: [{ ...draft, id: backup.events[0].id, title: 'The car' }],
			entries: [{ ...entry, localDate: '2026-05-30' }],
			events: [],
		};
		expect(a.restore(edited).tallies).toMatchObject({
			drafts: { added: 1 },
			entries: { added: 1 },
		});
		expect(brokenRule(a.journal)).toBeNull();
		expect(a.restore(edited).isAnyChange).toBe(false);
	});
});
