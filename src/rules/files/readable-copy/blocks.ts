import type { CopyBlock } from '@/types/copy';
import { separator } from '@/utils/language';
import { isBlank } from '@/utils/text';

type Part = string | null | undefined;

export function joinParts(...parts: readonly Part[]): string {
	return parts.filter(Boolean).join(separator());
}

export function caption(...parts: readonly Part[]): CopyBlock {
	return { kind: 'caption', text: joinParts(...parts) };
}

export function writing(text: Part): CopyBlock[] {
	return text && !isBlank(text) ? [{ kind: 'writing', text }] : [];
}

/** Nothing, where there is no body. */
export function section(label: string, body: readonly CopyBlock[]): CopyBlock[] {
	return body.length > 0 ? [{ kind: 'label', text: label }, ...body] : [];
}
