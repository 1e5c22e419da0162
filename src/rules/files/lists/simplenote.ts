import { toFoundList } from '@/rules/files/lists/found-list';
import { asArray, asFields, asText } from '@/rules/files/lists/json-values';
import type { FoundList } from '@/types/list';

/** The notes of a `notes.json`, or null for JSON of another kind. */
export function readSimplenote(json: unknown): FoundList | null {
	const { activeNotes, trashedNotes } = asFields(json);
	if (!Array.isArray(activeNotes ?? trashedNotes)) return null;
	const items = asArray(activeNotes).map((note) => ({
		title: '',
		note: asText(asFields(note).content),
		closedAs: null,
	}));
	return toFoundList(items, { trashed: asArray(trashedNotes).length });
}
