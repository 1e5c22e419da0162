/** Each reads a value of the wrong type as an absent one, so that one odd item stops no other. */

export function asFields(value: unknown): Readonly<Record<string, unknown>> {
	return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

export function asArray(value: unknown): readonly unknown[] {
	return Array.isArray(value) ? value : [];
}

export function asText(value: unknown): string {
	return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

export function isTrue(value: unknown): boolean {
	return value === true || value === 'true';
}
