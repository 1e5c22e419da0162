import type { Part } from '@/rules/files/merge/part';
import { NO_WRITING, invalidField } from '@/rules/writing';
import type { EventKind, Matter, MatterField } from '@/types/journal';

const EDITS: readonly EventKind[] = ['field_edited', 'step_finished'];

/** A line edited by hand may hold what no matter can, such as a blank title. */
function canHold(field: MatterField, text: string | null): boolean {
	return !invalidField({ ...NO_WRITING, title: 'Any', [field]: text ?? '' });
}

export function textPart<Field extends MatterField>(
	field: Field,
	fromLine: (text: string | null) => Matter[Field],
): Part<Matter, Matter[Field]> {
	return {
		valueIn: (matter) => matter[field],
		firstValue: (matter) => matter[field],
		changesIn: (history) =>
			history
				.filter((event) => EDITS.includes(event.kind) && event.field === field)
				.filter((event) => canHold(field, event.after))
				.map((event) => ({
					event,
					before: fromLine(event.before),
					after: fromLine(event.after),
				})),
		lineFor: ({ id, updatedAt, [field]: after }, before) => ({
			matterId: id,
			at: updatedAt,
			kind: 'field_edited',
			field,
			before,
			after,
		}),
	};
}
