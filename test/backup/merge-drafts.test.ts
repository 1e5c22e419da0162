import { validate } from 'uuid';

import { twoDevices } from '../support/merge/device';

const LONGER_NOTE = 'About Sunday.\n\nAnd her knee.';

let a, b, draftId;
beforeEach(() => void ({ a, b, draftId } = twoDevices()));

describe('B adds a paragraph to a draft, and A later adds "!" to its title', () => {
	const fromA = { title: 'Call Mum!', note: 'About Sunday.' };
	const fromB = { title: 'Call Mum', note: LONGER_NOTE };
	beforeEach(() => {
		b.saveDraft(fromB, draftId);
		a.saveDraft(fromA, draftId);
	});

	test('restoring A on B keeps both', () => {
		expect(b.restore(a.journal).twoWordings).toMatchObject([fromB]);
		expect(b.journal.drafts).toMatchObject([{ ...fromB, id: draftId }, fromA]);
		expect(validate(b.journal.drafts[1].id)).toBe(true);
	});

	test('restoring B on A keeps both', () => {
		expect(a.restore(b.journal)).toMatchObject({ isAnyChange: true, twoWordings: [fromA] });
		expect(a.journal.drafts).toMatchObject([{ ...fromA, id: draftId }, fromB]);
	});

	test('once both hold both, under swapped ids, neither has anything to add', () => {
		const backup = a.journal;
		a.restore(b.journal);
		b.restore(backup);
		expect(a.restore(b.journal).isAnyChange).toBe(false);
	});

	test('when A writes on, its wording on B grows instead of becoming a third', () => {
		b.restore(a.journal);
		a.saveDraft({ firstStep: 'Find her number' }, draftId);
		expect(b.restore(a.journal).tallies.drafts).toEqual({ added: 0, updated: 1 });
		expect(b.journal.drafts).toMatchObject([fromB, { ...fromA, firstStep: 'Find her number' }]);
	});

	test('a device that is behind gets both as B keeps them, though one now holds the other', () => {
		const { b: behind } = twoDevices();
		b.restore(a.journal);
		b.saveDraft({ title: fromA.title }, draftId);
		behind.restore(b.journal);
		expect(new Set(behind.journal.drafts)).toEqual(new Set(b.journal.drafts));
	});

	test('when A saves its wording as a matter, only that wording goes from B', () => {
		b.restore(a.journal);
		a.promote(draftId);
		b.restore(a.journal);
		expect(b.journal.drafts).toMatchObject([fromB]);
	});
});

test('a wording that holds the other whole stands for both, even if it is the older', () => {
	b.saveDraft({ note: LONGER_NOTE }, draftId);
	a.saveDraft({ note: 'About ' }, draftId);
	expect(b.restore(a.journal).isAnyChange).toBe(false);
	expect(a.restore(b.journal).twoWordings).toEqual([]);
	expect(a.journal.drafts).toEqual(b.journal.drafts);
});

test('a different draft is added even if one here holds its words', () => {
	b.saveDraft({ title: 'Call' });
	b.saveDraft({ title: 'Call Mum', note: 'About Sunday.' });
	a.restore(b.journal);
	expect(a.journal.drafts).toEqual(b.journal.drafts);
});

describe('A saves a shared draft as a matter', () => {
	test('restoring A on B leaves the matter and not the draft', () => {
		a.promote(draftId);
		expect(b.restore(a.journal).promotedDrafts).toBe(1);
		expect(b.journal).toEqual(a.journal);
	});

	test('the draft stays gone though its lines were joined and the matter was rewritten', () => {
		a.saveDraft({ title: ' Call\n Mum ', note: ' About Sunday.\n' }, draftId);
		const backup = a.journal;
		a.edit(a.promote(draftId), { title: 'Visit', note: '' });
		expect(a.restore(backup).isAnyChange).toBe(false);
	});

	test('a draft with words that the matter never had is kept on both', () => {
		b.saveDraft({ note: LONGER_NOTE }, draftId);
		const { drafts } = b.journal;
		a.promote(draftId);
		expect(b.restore(a.journal).promotedDrafts).toBe(0);
		a.restore(b.journal);
		expect([a.journal.drafts, b.journal.drafts]).toEqual([drafts, drafts]);
	});

	test("a journal that holds both is left alone by its own backup, and mended by A's", () => {
		a.promote(draftId);
		b.journal = { ...a.journal, drafts: b.journal.drafts };
		expect(b.restore(b.journal).isAnyChange).toBe(false);
		expect(b.restore(a.journal).promotedDrafts).toBe(1);
	});
});
