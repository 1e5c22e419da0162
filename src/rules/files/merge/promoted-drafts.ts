import groupBy from 'lodash/groupBy';

import { draftFamily } from '@/rules/files/merge/derived-ids';
import {
	type GroupedJournal,
	type MatterRows,
	type RowsByMatter,
	rowsOf,
} from '@/rules/files/merge/matter-rows';
import { holdsWhole } from '@/rules/files/merge/wording';
import { MATTER_FIELDS } from '@/rules/writing';
import type { Draft } from '@/types/journal';
import { filledLines, toOneLine } from '@/utils/text';

/** Line by line and in any field, since "Save as matter" trims, joins lines and offers a title. */
function hadEveryWord({ matter, events }: MatterRows, draft: Draft): boolean {
	if (!matter) return false;
	const wordings = events
		.filter((event) => event.field !== null)
		.flatMap(({ before, after }) => [before, after])
		.concat(MATTER_FIELDS.map((field) => matter[field]))
		.map((text) => toOneLine(text ?? ''));
	return MATTER_FIELDS.flatMap((field) => filledLines(draft[field])).every((line) =>
		wordings.some((wording) => wording.includes(line)),
	);
}

/** The drafts of either side that became a matter, and have no words that it never had. */
export function findPromotedDrafts(
	ours: GroupedJournal,
	theirs: GroupedJournal,
	merged: RowsByMatter,
): Set<Draft> {
	const mattersFrom = groupBy(
		[...merged.values()].flatMap(({ matter }) => matter ?? []),
		({ sourceDraftId }) => sourceDraftId && draftFamily(sourceDraftId),
	);
	const sides = [ours, theirs].map(({ drafts, byMatter }) => ({
		families: groupBy(drafts, (draft) => draftFamily(draft.id)),
		byMatter,
	}));

	// A journal may already hold both. Its own backup, or one that knows neither, leaves them so.
	const isNews = (draft: Draft, matterId: string): boolean =>
		sides.some(({ families, byMatter }) => {
			const rows = rowsOf(byMatter, matterId);
			const holders = (families[draftFamily(draft.id)] ?? []).filter((own) =>
				holdsWhole(own, draft),
			);
			const hasIt = holders.some((own) => holdsWhole(draft, own));
			return hasIt
				? !hadEveryWord(rows, draft)
				: holders.length > 0 || rows.matter !== undefined;
		});
	const isPromoted = (draft: Draft): boolean =>
		(mattersFrom[draftFamily(draft.id)] ?? []).some(
			({ id }) => hadEveryWord(rowsOf(merged, id), draft) && isNews(draft, id),
		);
	return new Set(ours.drafts.concat(theirs.drafts).filter(isPromoted));
}
