import { v5 } from 'uuid';

/** Never to change: two devices must derive the same id from the same facts. */
const NAMESPACE = '7d1f0c52-9b6e-4a38-8c47-e35a2f60b9d1';

const MIDDLE_GROUPS = /-.*-/;

export function deriveId(...facts: readonly unknown[]): string {
	return v5(JSON.stringify(facts), NAMESPACE);
}

/** Keeps both ends of the draft's id, so that a later restore knows what this is a wording of. */
export function secondWordingId(id: string, wording: string): string {
	const middle = deriveId(id, wording).split('-').slice(1, -1).join('-');
	return id.replace(MIDDLE_GROUPS, `-${middle}-`);
}

/** The same for a draft and for every other wording of it that a restore has kept. */
export function draftFamily(id: string): string {
	return id.replace(MIDDLE_GROUPS, '');
}
