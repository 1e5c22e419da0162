import { MATTER_FIELDS } from '@/rules/writing';
import type { Writing } from '@/types/journal';

/** The same for two drafts that differ only in the space around their fields. */
export function wordingOf(writing: Writing): string {
	return JSON.stringify(MATTER_FIELDS.map((field) => writing[field].trim()));
}

export function holdsWhole(longer: Writing, shorter: Writing): boolean {
	return MATTER_FIELDS.every((field) => longer[field].includes(shorter[field].trim()));
}
