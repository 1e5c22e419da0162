import { renameClashingIds } from '@/rules/files/merge/clashing-ids';
import { type ChangeCounts, countChanges } from '@/rules/files/merge/count-changes';
import {
	groupBackup,
	type GroupedJournal,
	groupByMatter,
	rowsOf,
} from '@/rules/files/merge/matter-rows';
import { mergeDrafts } from '@/rules/files/merge/merge-drafts';
import { mergeEvents } from '@/rules/files/merge/merge-events';
import { mergeFocus } from '@/rules/files/merge/merge-focus';
import { mergeMatter } from '@/rules/files/merge/merge-matter';
import { findPromotedDrafts } from '@/rules/files/merge/promoted-drafts';
import { inOurPlaces } from '@/rules/files/merge/same-rows';
import type { Draft, WholeJournal, Rows } from '@/types/journal';
import { dayKey } from '@/utils/rows';

export interface MergeSummary extends ChangeCounts {
	/** One for each draft that will now be kept in two wordings: the one that is here. */
	readonly twoWordings: readonly Draft[];
}

export interface Merge {
	readonly journal: WholeJournal;
	readonly summary: MergeSummary;
}

function mergeGrouped(
	ours: GroupedJournal,
	theirs: GroupedJournal,
	unsaved: Rows['unsaved'],
): Merge {
	const merged = new Map(
		[...new Set([...ours.byMatter.keys(), ...theirs.byMatter.keys()])].map((id) => [
			id,
			mergeMatter(rowsOf(ours.byMatter, id), rowsOf(theirs.byMatter, id)),
		]),
	);
	const matters = [...merged.values()].flatMap((rows) => rows.matter ?? []);
	const entries = [...merged.values()].flatMap((rows) => rows.entries);

	const promoted = findPromotedDrafts(ours, theirs, merged);
	// Unsaved text is words that the matter never had.
	for (const draft of ours.drafts)
		if (unsaved.some(({ ownerId }) => ownerId === draft.id)) promoted.delete(draft);
	const { drafts, twoWordings } = mergeDrafts(
		ours.drafts.filter((draft) => !promoted.has(draft)),
		theirs.drafts.filter((draft) => !promoted.has(draft)),
	);

	const journal = {
		drafts: inOurPlaces(ours.drafts, drafts, (draft) => draft.id),
		matters: inOurPlaces(ours.matters, matters, (matter) => matter.id),
		entries: inOurPlaces(ours.entries, entries, dayKey),
		events: mergeEvents(ours, theirs, merged),
		focusMatterId: mergeFocus(ours, theirs, merged),
	};
	return { journal, summary: { ...countChanges(ours, journal, promoted), twoWordings } };
}

function isEmpty({ drafts, matters, entries, events, focusMatterId }: WholeJournal): boolean {
	return !focusMatterId && [drafts, matters, entries, events].every((rows) => rows.length === 0);
}

/**
 * Joins a backup to the journal and loses no wording of either. Our rows keep their places, and
 * unchanged ones their identity, so that storage can tell which pages to rewrite.
 */
export function mergeJournals(
	ours: WholeJournal,
	theirs: WholeJournal,
	unsaved: Rows['unsaved'] = [],
): Merge {
	if (isEmpty(ours)) {
		const summary = { ...countChanges(ours, theirs, new Set()), twoWordings: [] };
		return { journal: theirs, summary };
	}
	const here = groupByMatter(ours);
	return mergeGrouped(here, renameClashingIds(here, groupBackup(here, theirs)), unsaved);
}
