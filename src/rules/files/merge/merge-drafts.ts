import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';

import { draftFamily, secondWordingId } from '@/rules/files/merge/derived-ids';
import { holdsWhole, wordingOf } from '@/rules/files/merge/wording';
import type { Draft } from '@/types/journal';

interface MergedDrafts {
	readonly drafts: readonly Draft[];
	readonly twoWordings: readonly Draft[];
}

function familyOf(draft: Draft): string {
	return draftFamily(draft.id);
}

/** Orders copies of one wording, in the same way whichever side is ours. */
function recency({ updatedAt, createdAt, title, note, firstStep }: Draft): string {
	return JSON.stringify([updatedAt, createdAt, title, note, firstStep]);
}

function closestTo(draft: Draft, others: readonly Draft[]): Draft | undefined {
	return others.find((other) => other.id === draft.id) ?? minBy(others, recency);
}

/** Our wordings of one draft, each giving way to one of theirs that holds it whole. */
function updateWordings(ours: readonly Draft[], theirs: readonly Draft[]): Draft[] {
	const updated: Draft[] = [];
	for (const draft of ours) {
		const holders = theirs.filter((other) => holdsWhole(other, draft));
		const twin = closestTo(
			draft,
			holders.filter((other) => holdsWhole(draft, other)),
		);
		if (twin || holders.length === 0) {
			updated.push(
				twin && recency(twin) > recency(draft) ? { ...twin, id: draft.id } : draft,
			);
			continue;
		}
		const here = ours.concat(updated);
		const longer = closestTo(
			draft,
			holders.filter((other) => !here.some((kept) => holdsWhole(kept, other))),
		);
		if (longer) updated.push({ ...longer, id: draft.id });
	}
	return updated;
}

/** Drafts have no History to tell which wording is newer, so only one held whole by another goes. */
export function mergeDrafts(ours: readonly Draft[], theirs: readonly Draft[]): MergedDrafts {
	const [ourFamilies, theirFamilies] = [groupBy(ours, familyOf), groupBy(theirs, familyOf)];
	const families = new Map(
		Object.entries(ourFamilies).map(([family, wordings]) => [
			family,
			updateWordings(wordings, theirFamilies[family] ?? []),
		]),
	);
	const drafts = [...families.values()].flat();
	const takenIds = new Set(drafts.map((draft) => draft.id));
	const twoWordings = new Set<Draft>();

	for (const draft of theirs) {
		const family = families.get(familyOf(draft)) ?? [];
		const isHeld = ourFamilies[familyOf(draft)]?.some((own) => holdsWhole(own, draft));
		if (isHeld || family.some((kept) => wordingOf(kept) === wordingOf(draft))) continue;

		let { id } = draft;
		while (takenIds.has(id)) id = secondWordingId(id, wordingOf(draft));
		takenIds.add(id);
		drafts.push(id === draft.id ? draft : { ...draft, id });
		if (family[0]) twoWordings.add(family[0]);
	}
	return { drafts, twoWordings: [...twoWordings] };
}
