import { historyOf } from './any-restore';
import { expectDraftsKept } from './draft-oracle';

const CLOSING = ['completed', 'ended', 'reopened'];
const STATUS = [...CLOSING, 'archived', 'restored'];
const EDITS = ['field_edited', 'step_finished', 'closing_words_changed'];
const FOCUS = ['focused', 'unfocused', 'completed', 'ended', 'archived'];

const lastOf = (lines, kinds) => lines.findLast((line) => kinds.includes(line.kind));
const dateOf = (line) => JSON.parse(line.after ?? line.before).localDate;

/**
 * `seen` gives the lines that stood on the device when each line was written. A line follows all
 * of those, whatever the clocks say. Of the lines that could come next, the earliest does.
 */
function orderOfWriting(lines, seen) {
	const left = lines.toSorted((a, b) => (a.at + a.id < b.at + b.id ? -1 : 1));
	const isFree = (line) => !left.some((other) => seen.get(line.id).has(other.id));
	return lines.map(() => left.splice(left.findIndex(isFree), 1)[0]);
}

function expectMatterFollows(matter, original, lines) {
	const expected = { ...original };
	for (const [index, line] of lines.entries()) {
		if (line.field) expected[line.field] = line.after;
		if (line.kind === 'step_finished') expected.hasFinishedStep = true;
		if (line.kind === 'closing_words_changed') expected.closingWords = line.after ?? undefined;
		if (lastOf(lines.slice(0, index + 1), CLOSING)?.kind === 'reopened')
			delete expected.closingWords;
	}
	const closing = lastOf(lines, CLOSING);
	const isClosed = closing && closing.kind !== 'reopened';
	const status = isClosed ? closing.kind : 'active';
	const isArchived = lastOf(lines, STATUS)?.kind === 'archived';
	expect(matter).toEqual({
		...expected,
		status: isArchived ? 'archived' : status,
		statusBeforeArchive: isArchived ? status : null,
		closedAt: isClosed ? closing.at : null,
		updatedAt: lastOf(lines, ['created', ...EDITS, ...STATUS]).at,
	});
}

function expectDaysFollow(entries, lines) {
	const days = {};
	for (const line of lines.filter(({ kind }) => kind.startsWith('entry_'))) {
		const [date, after] = [dateOf(line), JSON.parse(line.after)];
		const before = JSON.parse(line.before) ?? { note: '' };
		const next = (part) =>
			(days[date] && before[part] === after[part] ? days[date] : after)[part];
		if (after)
			days[date] = { outcome: next('outcome'), note: next('note'), updatedAt: line.at };
		else delete days[date];
	}
	const dayOf = ({ localDate, outcome, note, updatedAt }) => [
		localDate,
		{ outcome, note, updatedAt },
	];
	expect(Object.fromEntries(entries.map(dayOf))).toEqual(days);
}

function expectFocusFollows(ours, theirs, merged) {
	const isInFocus = (id) =>
		merged.matters.some((matter) => matter.id === id && matter.status === 'active') &&
		lastOf(historyOf(merged, id), FOCUS).kind === 'focused';
	const expected = [ours.focusMatterId, theirs.focusMatterId].find(isInFocus) ?? null;
	expect(merged.focusMatterId).toBe(expected);
}

/** The rules of restoring for two undamaged journals, worked out with none of the merge's code. */
export function expectRulesHold(ours, theirs, merged, summary, { seen, origins }) {
	const originals = new Map([...ours.matters, ...theirs.matters].map((row) => [row.id, row]));
	const events = [
		...new Map([...ours.events, ...theirs.events].map((row) => [row.id, row])).values(),
	];
	expect(merged.matters).toHaveLength(originals.size);
	for (const matter of merged.matters) {
		const lines = orderOfWriting(historyOf({ events }, matter.id), seen);
		expect(JSON.stringify(historyOf(merged, matter.id))).toBe(JSON.stringify(lines));
		expectMatterFollows(matter, originals.get(matter.id), lines);
		expectDaysFollow(
			merged.entries.filter((entry) => entry.matterId === matter.id),
			lines,
		);
	}
	expectFocusFollows(ours, theirs, merged);
	expectDraftsKept(ours, theirs, merged, summary, origins);
}
