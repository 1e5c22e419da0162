import { MATTER_FIELDS } from '@/rules/writing';

import { historyOf, wordsIn } from './any-restore';

const holds = (a, b) => MATTER_FIELDS.every((field) => a[field].includes(b[field].trim()));
const isSameWording = (a, b) => holds(a, b) && holds(b, a);

/** `origins` gives the draft that each second wording came from, and learns the new ones. */
export function expectDraftsKept(ours, theirs, merged, summary, origins) {
	const originOf = (id) => origins.get(id) ?? id;
	const given = [...ours.drafts, ...theirs.drafts];
	for (const draft of merged.drafts.filter(({ id }) => !given.some((old) => old.id === id))) {
		const isSource = (old) => old.createdAt === draft.createdAt && isSameWording(old, draft);
		origins.set(draft.id, originOf(theirs.drafts.find(isSource).id));
	}
	const kin = (draft, drafts) => drafts.filter(({ id }) => originOf(id) === originOf(draft.id));
	const mattersFrom = (draft, { matters }) =>
		matters.filter((matter) => originOf(matter.sourceDraftId) === originOf(draft.id));
	const isSaidIn = (draft, journal) =>
		mattersFrom(draft, journal)
			.map((matter) => wordsIn([matter, historyOf(journal, matter.id)]))
			.some((had) => wordsIn(draft).every((word) => had.includes(word)));
	const becameMatter = (draft) => isSaidIn(draft, merged);
	// Someone cut a kept draft down to its matter's words. Their own backup must change nothing.
	const wasLeftBeside = (draft) =>
		[ours, theirs].every(
			(side) =>
				!kin(draft, side.drafts).some((old) => isSameWording(old, draft)) ||
				isSaidIn(draft, side),
		);
	const isHeld = (draft) => kin(draft, merged.drafts).some((kept) => holds(kept, draft));
	const added = merged.drafts.filter(({ id }) => !ours.drafts.some((old) => old.id === id));
	const stayed = merged.drafts.filter((draft) => !added.includes(draft));
	const gone = ours.drafts.filter(({ id }) => !stayed.some((kept) => kept.id === id));
	// A draft that became a matter frees its id, which a new wording may then bring with it.
	const isCarriedOn = ({ id }) =>
		ours.drafts.some(
			(old) => old.id === id && (!becameMatter(old) || merged.drafts.includes(old)),
		);
	const isSecondWording = (draft) =>
		!isCarriedOn(draft) && kin(draft, merged.drafts).some(isCarriedOn);
	const originsOf = (drafts) => drafts.map(({ id }) => originOf(id)).sort();

	expect(merged.drafts.filter((draft) => becameMatter(draft) && !wasLeftBeside(draft))).toEqual(
		[],
	);
	expect(given.filter((draft) => !becameMatter(draft) && !isHeld(draft))).toEqual([]);
	expect(
		added.filter((draft) => kin(draft, ours.drafts).some((own) => holds(own, draft))),
	).toEqual([]);
	expect(summary.promotedDrafts).toBe(gone.filter(becameMatter).length);
	expect(originsOf(summary.twoWordings)).toEqual([
		...new Set(originsOf(merged.drafts.filter(isSecondWording))),
	]);
}
