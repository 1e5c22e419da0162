import fc from 'fast-check';

import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { brokenRule } from '@/rules/invariants';
import { dayKey, mergeJournals } from '@/rules/merge';
import { launch } from '@/state/launch';
import { createAppStore } from '@/state/store';

import { generateJournal } from '../../dev/journals/generate';
import { anyCommand, perform } from '../support/commands';
import { countIdsFrom } from '../support/device/crypto';
import { createMemoryStore } from '../support/memory-store';

const idOf = (row) => row.id;

/** The journal after these commands, which start at the same hour on every phone. */
async function liveOn(journal, commands) {
	jest.setSystemTime(new Date('2026-12-31T20:00:00Z'));
	const store = createMemoryStore(journal);
	const app = createAppStore(store);
	await app.dispatch(launch());
	for (const command of commands) {
		jest.advanceTimersByTime(command[1] * 1000);
		await perform(app, command);
	}
	return store.readAll();
}

function expectLatestOfBoth(merged, ours, theirs, keyOf) {
	expect(merged.map(keyOf).sort()).toEqual([...new Set([...ours, ...theirs].map(keyOf))].sort());
	for (const row of merged) {
		const versions = [...ours, ...theirs].filter((version) => keyOf(version) === keyOf(row));
		expect(versions).toContain(row);
		expect(versions.filter((version) => version.updatedAt > row.updatedAt)).toEqual([]);
	}
}

beforeEach(() => jest.useFakeTimers());

test('two phones that went their own ways join without loss, and joining again changes nothing', async () => {
	const commands = fc.array(anyCommand, { maxLength: 25, size: 'max' });
	await fc.assert(
		fc.asyncProperty(fc.nat(), commands, commands, async (seed, here, there) => {
			countIdsFrom(0);
			const shared = generateJournal({ seed, days: 12 });
			const [ours, theirs] = [await liveOn(shared, here), await liveOn(shared, there)];
			const { journal } = mergeJournals(ours, theirs);

			expect(brokenRule(journal)).toBeNull();
			expectLatestOfBoth(journal.matters, ours.matters, theirs.matters, idOf);
			expectLatestOfBoth(journal.entries, ours.entries, theirs.entries, dayKey);
			expect(journal.drafts.map(idOf)).toEqual(expect.arrayContaining(ours.drafts.map(idOf)));
			for (const side of [ours, theirs]) {
				expect(journal.events.filter((event) => side.events.includes(event))).toEqual(
					side.events,
				);
			}

			const isActive = (id) =>
				journal.matters.find((matter) => matter.id === id)?.status === 'active';
			if (isActive(ours.focusMatterId))
				expect(journal.focusMatterId).toBe(ours.focusMatterId);
			else
				expect(journal.focusMatterId).toBe(
					isActive(theirs.focusMatterId) ? theirs.focusMatterId : null,
				);

			expect(mergeJournals(journal, theirs)).toMatchObject({
				journal,
				summary: { isAnyChange: false },
			});
			expect(mergeJournals(EMPTY_JOURNAL, journal).journal).toEqual(journal);
		}),
		{ seed: 5, numRuns: 150 },
	);
});

test('the summary counts what is added and what is updated', () => {
	const theirs = generateJournal({ seed: 1, days: 5 });
	const [stale, newer] = theirs.drafts;
	const drafts = [
		{ ...stale, updatedAt: '2020-01-01T00:00:00.000Z' },
		{ ...newer, updatedAt: '2030-01-01T00:00:00.000Z' },
	];
	const { journal, summary } = mergeJournals({ ...theirs, drafts, entries: [] }, theirs);

	expect(journal.drafts).toEqual([stale, drafts[1], theirs.drafts[2]]);
	expect(summary.tallies).toMatchObject({
		drafts: { added: 1, updated: 1 },
		entries: { added: 5, updated: 0 },
		matters: { added: 0, updated: 0 },
	});
});

test('a draft that has become a matter stays gone, unless it was edited after that', async () => {
	const theirs = generateJournal({ seed: 1, days: 5 });
	const [draft] = theirs.drafts;
	const ours = await liveOn(theirs, [['promoteDraft', 0, draft]]);
	expect(mergeJournals(ours, theirs).summary.isAnyChange).toBe(false);

	const edited = { ...draft, note: 'Written later', updatedAt: '2027-02-01T00:00:00.000Z' };
	expect(mergeJournals(ours, { ...theirs, drafts: [edited] }).journal.drafts).toContain(edited);
});
