import * as v from 'valibot';

import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { brokenRule } from '@/rules/files/invariants';
import { mergeJournals } from '@/rules/files/merge/merge-journals';
import { journalSchema } from '@/types/schema';
import { dayKey } from '@/utils/rows';
import { splitWaiting } from '@/utils/waiting';

import { copyOf } from './device';

const idOf = (row) => row.id;
const KEYS = { drafts: idOf, matters: idOf, entries: dayKey, events: idOf };

export const historyOf = ({ events }, id) => events.filter((event) => event.matterId === id);

export const wordsIn = (value) => JSON.stringify(value).match(/<\d+>/g) ?? [];

function expectNoWordLost(ours, theirs, merged) {
	const kept = new Set(wordsIn(merged));
	expect(wordsIn([ours, theirs]).filter((word) => !kept.has(word))).toEqual([]);
}

function expectSound(merged) {
	const { journal, waiting } = splitWaiting(merged);
	expect(brokenRule(journal, waiting)).toBeNull();
	expect(v.safeParse(journalSchema, merged).issues).toBeUndefined();
}

function expectOurRowsInPlace(ours, merged) {
	for (const [table, keyOf] of Object.entries(KEYS)) {
		const now = new Map(merged[table].map((row) => [keyOf(row), row]));
		const stayed = ours[table].filter((row) => now.has(keyOf(row)));
		const replaced = stayed.filter((row) => now.get(keyOf(row)) !== row);
		for (const row of replaced) expect(now.get(keyOf(row))).not.toEqual(row);
		if (table === 'events') expect(replaced).toEqual([]);
		else expect(merged[table].slice(0, stayed.length).map(keyOf)).toEqual(stayed.map(keyOf));
	}
	const ourEvents = new Set(ours.events);
	expect(merged.events.filter((event) => ourEvents.has(event)).map(idOf)).toEqual(
		ours.events.map(idOf),
	);
}

function expectTrueSummary(ours, merged, summary) {
	const [before, after] = [splitWaiting(ours).journal, splitWaiting(merged).journal];
	const countOnlyIn = (one, other, table) => {
		const keys = new Set(other[table].map(KEYS[table]));
		return one[table].filter((row) => !keys.has(KEYS[table](row))).length;
	};
	const tallyOf = (table) => {
		const added = countOnlyIn(after, before, table);
		const fresh = after[table].filter((row) => !before[table].includes(row));
		return { added, updated: fresh.length - added };
	};
	const tallies = Object.fromEntries(Object.keys(KEYS).map((table) => [table, tallyOf(table)]));
	tallies.drafts.updated += countOnlyIn(before, after, 'drafts') - summary.promotedDrafts;
	expect(summary).toMatchObject({
		tallies,
		undoneDays: countOnlyIn(before, after, 'entries'),
		isFocusChanged: before.focusMatterId !== after.focusMatterId,
		isAnyChange: Object.keys(ours).some(
			(key) => JSON.stringify(ours[key]) !== JSON.stringify(merged[key]),
		),
	});
}

/** What holds for every restore, however damaged either side is. */
export function expectSafeRestore(ours, theirs, merged, summary) {
	expectNoWordLost(ours, theirs, merged);
	expectSound(merged);
	expectOurRowsInPlace(ours, merged);
	expectTrueSummary(ours, merged, summary);
	expect(mergeJournals(merged, theirs).summary).toMatchObject({ isAnyChange: false });
	expect(mergeJournals(ours, copyOf(ours)).summary).toMatchObject({ isAnyChange: false });
	expect(mergeJournals(EMPTY_JOURNAL, theirs).journal).toEqual(theirs);
}

/** A journal apart from its focus, its drafts' ids, and the order of rows of different matters. */
export function essenceOf({ drafts, matters, entries, events }) {
	const sorted = (rows) => rows.map((row) => JSON.stringify(row, Object.keys(row).sort())).sort();
	return {
		drafts: sorted(drafts.map((draft) => ({ ...draft, id: null }))),
		matters: sorted(matters),
		entries: sorted(entries),
		events: events.toSorted((a, b) => a.matterId.localeCompare(b.matterId)).map(idOf),
	};
}
