import * as v from 'valibot';

type ListSchema<Rows> = v.GenericSchema<unknown, Rows>;

type ListOfObjects = v.ArraySchema<v.ObjectSchema<v.ObjectEntries, undefined>, undefined>;

/** With a pipe on the list or its rows, the fields alone wouldn't decide what passes. */
function isListOfObjects(schema: ListSchema<unknown>): schema is ListOfObjects {
	const { type, item } = schema as ListOfObjects;
	return type === 'array' && item.type === 'object' && !('pipe' in schema || 'pipe' in item);
}

/**
 * Gives a wrapper for schemas of lists that changes their speed alone. Rows repeat their kinds, ids
 * and times, so each distinct value is checked once. A list with anything to refuse, convert or
 * strip goes to its schema as usual. The wrapper holds the values that it has seen, so don't keep it.
 */
export function createQuickLists(): <Rows>(list: ListSchema<Rows>) => ListSchema<Rows> {
	const passed = new Map<v.GenericSchema, Set<unknown>>();

	function fieldPasses(
		rows: Record<string, unknown>[],
		name: string,
		field: v.GenericSchema,
	): boolean {
		const known = passed.get(field) ?? new Set();
		passed.set(field, known);
		return rows.every(({ [name]: value }) => {
			if (known.has(value)) return true;
			const { success, output } = v.safeParse(field, value);
			return success && value !== undefined && output === value && known.add(value);
		});
	}

	function passesUnchanged(list: ListSchema<unknown>, rows: unknown): boolean {
		if (!isListOfObjects(list) || !Array.isArray(rows)) return false;
		const fields = Object.entries(list.item.entries);
		return (
			rows.every(
				(row) =>
					row && typeof row === 'object' && Object.keys(row).length === fields.length,
			) && fields.every(([name, field]) => fieldPasses(rows, name, field))
		);
	}

	return (list) =>
		v.lazy((rows) =>
			passesUnchanged(list, rows) ? v.custom<v.InferOutput<typeof list>>(() => true) : list,
		);
}
