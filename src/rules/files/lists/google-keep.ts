import { joinNote, subItemLine, toFoundList } from '@/rules/files/lists/found-list';
import { asArray, asFields, asText, isTrue } from '@/rules/files/lists/json-values';
import type { FoundList } from '@/types/list';

const OWN_FIELDS = ['textContent', 'listContent', 'userEditedTimestampUsec', 'isTrashed'];

/** One note, or null for JSON of another kind. */
export function readKeepNote(json: unknown): FoundList | null {
	const fields = asFields(json);
	if (!OWN_FIELDS.some((name) => name in fields)) return null;
	if (isTrue(fields.isTrashed)) return toFoundList([], { trashed: 1 });

	const checklist = asArray(fields.listContent)
		.map(asFields)
		.map(({ text, isChecked }) => subItemLine(asText(text), isTrue(isChecked) ? 'done' : null));
	const title = asText(fields.title);
	const body = joinNote([asText(fields.textContent), ...checklist]);
	// With no title, the first line becomes one, and a title has no list mark.
	const note = title.trim() === '' ? body.replace(/^- /, '') : body;
	return toFoundList([{ title, note, closedAs: isTrue(fields.isArchived) ? 'archived' : null }], {
		attachments: asArray(fields.attachments).length,
	});
}
