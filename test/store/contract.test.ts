import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { toWriting } from '@/rules/writing';

import { setRegion } from '../support/device/region';
import { addMatter, draftOf, newStore } from '../support/journals';
import { createMemoryStore } from '../support/memory-store';

const at = (instant) => jest.setSystemTime(new Date(instant));
const refused = (call, reason) => expect(call).rejects.toMatchObject({ reason });
const titles = (rows) => rows.map((row) => row.title);

describe.each([
	['production', newStore],
	['in-memory', createMemoryStore],
])('the %s store', (_name, create) => {
	let store;
	const kinds = async ({ id }) => (await store.listEvents(id)).map((event) => event.kind);
	const stored = async ({ id }) =>
		(await store.open()).matters.find((matter) => matter.id === id);
	const focused = async (title = 'Rent') => {
		const matter = await addMatter(store, { title });
		await store.setFocus(matter.id);
		return matter;
	};

	beforeEach(async () => {
		jest.useFakeTimers({ now: new Date('2027-04-03T08:12:00Z') });
		store = create();
		await store.open();
	});

	describe('drafts', () => {
		test('stay out of matters, and keep their text as typed', async () => {
			const draft = draftOf({ title: ' Call\nthe landlord ' });
			await store.saveDraft(draft);
			at('2027-04-03T09:00:00Z');
			await store.saveDraft({ ...draft, note: 'Soon' });

			expect(await store.listMatters('active', 'landlord')).toEqual([]);
			expect((await store.open()).drafts).toEqual([
				{
					...draft,
					note: 'Soon',
					createdAt: '2027-04-03T08:12:00.000Z',
					updatedAt: '2027-04-03T09:00:00.000Z',
				},
			]);
		});

		test('a blank one is not created, but a cleared one stays', async () => {
			const draft = draftOf({ title: 'Rent' });
			await store.saveDraft(draftOf({ title: ' \n' }));
			await store.saveDraft(draft);
			await store.saveDraft({ ...draft, title: '' });
			expect((await store.open()).drafts).toMatchObject([{ id: draft.id, title: '' }]);
		});

		test.each([
			['title', 120],
			['note', 2000],
			['firstStep', 200],
		])('%s holds %i characters', async (field, limit) => {
			await store.saveDraft(draftOf({ [field]: '👍🏽'.repeat(limit) }));
			await store.saveDraft(draftOf({ [field]: '👍🏽'.repeat(limit + 1) }));
			const { drafts } = await store.open();
			expect(drafts).toMatchObject(Array(2).fill({ [field]: '👍🏽'.repeat(limit) }));
		});

		test('promoting uses the submitted text, and acts once', async () => {
			const draft = draftOf({ title: 'Ren' });
			await store.saveDraft(draft);
			await refused(store.promoteDraft({ ...draft, title: ' ' }), 'invalid-text');
			const typed = { ...draft, title: ' Rent\nfor March ' };
			await Promise.allSettled([store.promoteDraft(typed), store.promoteDraft(typed)]);

			expect(await store.readAll()).toMatchObject({
				drafts: [],
				matters: [
					{
						title: 'Rent for March',
						firstStep: null,
						status: 'active',
						sourceDraftId: draft.id,
					},
				],
				events: [{ kind: 'created' }],
			});
		});

		test.each([
			['promoted', (draft) => store.promoteDraft(draft)],
			['deleted', (draft) => store.deleteDraft(draft.id)],
			['erased', () => store.eraseAll()],
		])('a late autosave does not bring back one that was %s', async (_how, remove) => {
			const draft = draftOf({ title: 'Rent' });
			await Promise.all([
				store.saveDraft(draft),
				remove(draft),
				refused(store.saveDraft(draft), 'gone'),
			]);
			expect((await store.open()).drafts).toEqual([]);
		});
	});

	describe('matters', () => {
		test('an edit writes one event for each field that changed', async () => {
			const matter = await addMatter(store, {
				title: 'Rent',
				note: 'Late',
				firstStep: 'Call',
			});
			await store.saveMatter({
				id: matter.id,
				title: ' Rent ',
				note: 'Late\n',
				firstStep: 'Call',
			});
			await store.saveMatter({
				id: matter.id,
				title: 'Rent for March',
				note: 'Late',
				firstStep: ' ',
			});
			expect(await store.listEvents(matter.id)).toMatchObject([
				{ kind: 'created' },
				{ kind: 'field_edited', field: 'title', before: 'Rent', after: 'Rent for March' },
				{ kind: 'field_edited', field: 'firstStep', before: 'Call', after: null },
			]);
		});

		test.each([
			[
				['complete'],
				{ status: 'completed', closedAt: '2027-04-03T08:12:00.000Z' },
				['completed'],
			],
			[['end', 'reopen'], { status: 'active', closedAt: null }, ['ended', 'reopened']],
			[
				['archive', 'restore'],
				{ status: 'active', statusBeforeArchive: null },
				['archived', 'restored'],
			],
			[
				['end', 'archive'],
				{ statusBeforeArchive: 'ended', closedAt: '2027-04-03T08:12:00.000Z' },
				['ended', 'archived'],
			],
			[
				['complete', 'archive', 'restore'],
				{ status: 'completed' },
				['completed', 'archived', 'restored'],
			],
		])(
			'%j clears the focus for good, with only its own events',
			async (actions, fields, events) => {
				const matter = await focused();
				for (const action of actions) await store.setStatus(matter.id, action);
				expect(await stored(matter)).toMatchObject(fields);
				expect(await kinds(matter)).toEqual(['created', 'focused', ...events]);
				expect((await store.open()).focusMatterId).toBeNull();
			},
		);

		test('a status allows only its own actions, and editing', async () => {
			const matter = await addMatter(store, { title: 'Rent' });
			await refused(store.setStatus(matter.id, 'restore'), 'wrong-status');
			await store.setStatus(matter.id, 'archive');
			await refused(store.setStatus(matter.id, 'complete'), 'wrong-status');
			await refused(store.setFocus(matter.id), 'wrong-status');
			await store.saveMatter({ id: matter.id, ...toWriting(matter), title: 'Old rent' });
			expect(await stored(matter)).toMatchObject({ title: 'Old rent', status: 'archived' });
		});

		test('focus moves with an event on each side, and leaves "last changed" alone', async () => {
			const [first, second] = [await focused('A'), await addMatter(store, { title: 'B' })];
			at('2027-04-04T08:00:00Z');
			await store.setFocus(second.id);
			await store.setFocus(second.id);
			await store.recordEntry({ matterId: second.id, outcome: 'stepped' });
			await store.setFocus(null);
			expect(await kinds(first)).toEqual(['created', 'focused', 'unfocused']);
			expect(await kinds(second)).toEqual([
				'created',
				'focused',
				'entry_recorded',
				'unfocused',
			]);
			expect(await stored(second)).toEqual(second);
		});

		test('each list has its own order', async () => {
			const ids = {};
			for (const title of 'ABCDEFG') {
				jest.advanceTimersByTime(1000);
				ids[title] = (await addMatter(store, { title })).id;
			}
			await store.setFocus(ids.B);
			for (const [title, action] of [
				['E', 'end'],
				['D', 'complete'],
				['G', 'archive'],
				['F', 'archive'],
			]) {
				jest.advanceTimersByTime(1000);
				await store.setStatus(ids[title], action);
			}
			jest.advanceTimersByTime(1000);
			for (const title of 'AEG')
				await store.saveMatter(draftOf({ id: ids[title], title, note: 'Café' }));

			expect(titles(await store.listMatters('active', ''))).toEqual(['B', 'C', 'A']);
			expect(titles(await store.listMatters('done', ''))).toEqual(['D', 'E']);
			expect(titles(await store.listMatters('archived', ''))).toEqual(['G', 'F']);
			expect(titles(await store.listMatters('done', 'cafe'))).toEqual(['E']);
		});

		test('History keeps the order of writing when the clock goes back', async () => {
			const matter = await addMatter(store, { title: 'Rent' });
			at('2020-01-01T00:00:00Z');
			await store.setStatus(matter.id, 'complete');
			expect(await kinds(matter)).toEqual(['created', 'completed']);
		});

		test('deleting takes the entries, History and focus too', async () => {
			const matter = await focused();
			await store.recordEntry({ matterId: matter.id, outcome: 'stepped' });
			await store.deleteMatter(matter.id);
			await store.open();
			expect(await store.readAll()).toEqual(EMPTY_JOURNAL);
		});
	});

	describe('entries', () => {
		test('a new answer keeps the id, note and time of recording', async () => {
			const { id: matterId } = await focused();
			const [entry] = (
				await store.recordEntry({ matterId, outcome: 'skipped', note: 'Too\ntired ' })
			).change.added.entries;
			at('2027-04-03T20:00:00Z');
			await store.recordEntry({ matterId, outcome: 'stepped' });
			await store.recordEntry({ matterId, outcome: 'stepped', note: 'Too tired' });
			expect((await store.readAll()).entries).toEqual([
				{ ...entry, outcome: 'stepped', updatedAt: '2027-04-03T20:00:00.000Z' },
			]);

			await store.removeEntry({ matterId });
			const answer = (outcome) =>
				`{"localDate":"2027-04-03","outcome":"${outcome}","note":"Too tired"}`;
			expect((await store.listEvents(matterId)).slice(2)).toMatchObject([
				{ kind: 'entry_recorded', before: null, after: answer('skipped') },
				{ kind: 'entry_changed', before: answer('skipped'), after: answer('stepped') },
				{ kind: 'entry_removed', before: answer('stepped'), after: null },
			]);
		});

		test('only the focused matter takes one, and two matters can share a day', async () => {
			const first = await focused('A');
			await store.recordEntry({ matterId: first.id, outcome: 'stepped' });
			const second = await focused('B');
			await refused(store.removeEntry({ matterId: first.id }), 'not-in-focus');
			await refused(
				store.recordEntry({
					matterId: second.id,
					outcome: 'stepped',
					note: 'a'.repeat(281),
				}),
				'invalid-text',
			);
			await store.recordEntry({ matterId: second.id, outcome: 'skipped' });
			expect((await store.readAll()).entries).toMatchObject([
				{ matterId: first.id },
				{ matterId: second.id },
			]);
		});

		test('the day is the one at the call, and is read-only once it ends', async () => {
			const { id: matterId } = await focused();
			at('2027-04-03T22:59:59Z');
			const recording = store.recordEntry({ matterId, outcome: 'stepped' });
			at('2027-04-03T23:01:00Z');
			await recording;

			const target = { matterId, shownDate: '2027-04-03' };
			await refused(store.removeEntry(target), 'day-ended');
			await refused(store.recordEntry({ ...target, outcome: 'skipped' }), 'day-ended');
			expect((await store.readAll()).entries).toMatchObject([
				{ localDate: '2027-04-03', outcome: 'stepped' },
			]);
		});

		test.each([
			['Pacific/Kiritimati', 'th-TH', '2027-04-04'],
			['Asia/Kathmandu', 'ar-SA', '2027-04-03'],
			['Pacific/Pago_Pago', 'fa-IR', '2027-04-02'],
		])('in %s and %s the stored day is %s', async (timeZone, languageTag, localDate) => {
			const { id: matterId } = await focused();
			at('2027-04-03T10:30:00Z');
			setRegion({ timeZone, languageTag });
			expect(
				(await store.recordEntry({ matterId, outcome: 'stepped' })).change.added.entries[0],
			).toMatchObject({ localDate });
		});
	});
});
