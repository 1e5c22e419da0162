import { v5 } from 'uuid';

/** Never to change: two devices must derive the same id from the same facts. */
const NAMESPACE = '7d1f0c52-9b6e-4a38-8c47-e35a2f60b9d1';

const FAMILY_LENGTH = 'xxxxxxxx-xxxx'.length;

/** Version 8 is the UUID whose layout is an app's own. */
const SECOND_WORDING_MARK = '-8';

export function deriveId(...facts: readonly unknown[]): string {
	return v5(JSON.stringify(facts), NAMESPACE);
}

/** The same for a draft and for every other wording of it that a restore has kept. */
export function draftFamily(id: string): string {
	const isSecondWording = id.startsWith(SECOND_WORDING_MARK, FAMILY_LENGTH);
	return (isSecondWording ? id : deriveId(id)).slice(0, FAMILY_LENGTH);
}

/** Starts with the family, so that a later restore still knows which draft this is a wording of. */
export function secondWordingId(id: string, wording: string): string {
	const start = draftFamily(id) + SECOND_WORDING_MARK;
	return start + deriveId(id, wording).slice(start.length);
}
