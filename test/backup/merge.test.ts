import { DAY, twoDevices } from '../support/merge/device';

let a, b, matterId;
beforeEach(() => void ({ a, b, matterId } = twoDevices()));

/** The two journals, once each device has restored the other's backup. */
function swap() {
	const [fromA, fromB] = [a.journal, b.journal];
	a.restore(fromB);
	b.restore(fromA);
	return [a.journal, b.journal];
}

function expectOnBoth(expected) {
	expect(swap()).toMatchObject([expected, expected]);
}

describe('a matter', () => {
	test("B rewrites a note and A later archives it: B's note, A's status", () => {
		b.edit(matterId, { note: 'It leaks.' });
		a.setStatus(matterId, 'archive');
		expectOnBoth({ matters: [{ note: 'It leaks.', status: 'archived' }], focusMatterId: null });
	});

	test('a change made after one from a clock that ran ahead still wins', () => {
		a.clockError = 400 * DAY;
		a.edit(matterId, { note: 'From next year' });
		b.restore(a.journal);
		b.edit(matterId, { note: 'It leaks.' });
		expectOnBoth({ matters: [b.matter(matterId)] });
	});

	test('where both changed one part, the later change wins and History keeps the other', () => {
		a.edit(matterId, { title: 'The old boiler' });
		b.edit(matterId, { title: 'The new boiler' });
		expectOnBoth({
			matters: [{ title: 'The new boiler' }],
			events: expect.arrayContaining([expect.objectContaining({ after: 'The old boiler' })]),
		});
	});

	test('completed on A and then archived on B, it is archived as completed', () => {
		a.setStatus(matterId, 'complete');
		b.setStatus(matterId, 'archive');
		const { closedAt } = a.matter(matterId);
		expectOnBoth({
			matters: [{ status: 'archived', statusBeforeArchive: 'completed', closedAt }],
		});
	});

	test('archived on B and then completed on A, it is completed', () => {
		b.setStatus(matterId, 'archive');
		a.setStatus(matterId, 'complete');
		expectOnBoth({ matters: [a.matter(matterId)] });
	});

	test('completed and reopened on A, it leaves Focus on B too', () => {
		a.setStatus(matterId, 'complete');
		a.setStatus(matterId, 'reopen');
		expectOnBoth({ matters: [{ status: 'active' }], focusMatterId: null });
	});
});

describe('a day', () => {
	test("B rewrites its note and A later changes its answer: B's note, A's answer", () => {
		b.record('stepped', 'They come on Friday');
		a.record('skipped');
		expectOnBoth({ entries: [{ outcome: 'skipped', note: 'They come on Friday' }] });
	});

	test('back up, Undo today, Remove from Focus, restore: both stay as they are', () => {
		const backup = a.journal;
		a.undo();
		a.focus(null);
		expect(a.restore(backup).isAnyChange).toBe(false);
		expect(a.journal).toMatchObject({ entries: [], focusMatterId: null });
	});

	test('undone and removed from Focus on A, it is so on B, and the summary says it', () => {
		a.undo();
		a.focus(null);
		expect(b.restore(a.journal)).toMatchObject({ undoneDays: 1, isFocusChanged: true });
		expect(b.journal).toEqual(a.journal);
	});

	test('undone on A and then changed on B, it comes back as B left it', () => {
		a.undo();
		b.record('skipped');
		expectOnBoth({ entries: b.journal.entries });
	});

	test('recorded on both, it is one entry, and no note gives way to a blank one', () => {
		a.world.now += DAY;
		a.record('stepped', 'Paid the bill');
		b.record('skipped');
		const { id } = b.journal.entries[1];
		expectOnBoth({ entries: [{}, { id, outcome: 'skipped', note: 'Paid the bill' }] });
	});
});

test('an early edit is woven into its place, and the lines of a new matter go last', () => {
	b.edit(matterId, { note: 'It leaks.' });
	b.promote(b.saveDraft({ title: 'The car' }));
	a.promote(a.saveDraft({ title: 'The roof' }));
	const [shared, ourLast] = [a.journal.events.slice(0, -1), a.journal.events.at(-1)];
	const [edit, created] = b.journal.events.slice(-2);

	expect(a.restore(b.journal).tallies).toEqual({
		matters: { added: 1, updated: 1 },
		drafts: { added: 0, updated: 0 },
		entries: { added: 0, updated: 0 },
		events: { added: 2, updated: 0 },
	});
	expect(a.journal.events).toEqual([...shared, edit, ourLast, created]);
});
