import groupBy from 'lodash/groupBy';

import { draftFamily } from '@/rules/merge/derived-ids';
import {
	type GroupedJournal,
	type MatterRows,
	type RowsByMatter,
	rowsOf,
} from '@/rules/merge/matter-rows';
import { wordingOf } from '@/rules/merge/wording';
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

function keyOf(draft: Draft): string {
	return draftFamily(draft.id) + wordingOf(draft);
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
		keys: new Set(drafts.map(keyOf)),
		byMatter,
	}));

	// A journal may already hold both. Its own backup, or one that knows neither, leaves them so.
	const isNews = (draft: Draft, matterId: string): boolean =>
		sides.some(({ keys, byMatter }) => {
			const rows = rowsOf(byMatter, matterId);
			return keys.has(keyOf(draft)) ? !hadEveryWord(rows, draft) : rows.matter !== undefined;
		});
	const isPromoted = (draft: Draft): boolean =>
		(mattersFrom[draftFamily(draft.id)] ?? []).some(
			({ id }) => hadEveryWord(rowsOf(merged, id), draft) && isNews(draft, id),
		);
	return new Set(ours.drafts.concat(theirs.drafts).filter(isPromoted));
}
