import type { CopyBlock } from '@/types/copy';
import { separator } from '@/utils/language';
import { isBlank } from '@/utils/text';

type Part = string | null | undefined;

export function joinParts(...parts: readonly Part[]): string {
	return parts.filter(Boolean).join(separator());
}

// Writing dates is most of a copy's cost, so these two wait until they are shown or saved.

export function caption(writeParts: () => readonly Part[]): CopyBlock {
	return {
		kind: 'caption',
		get text() {
			return joinParts(...writeParts());
		},
	};
}

export function datedRow(writeDate: () => string, { kind, text, outcome }: CopyBlock): CopyBlock {
	return {
		kind,
		text,
		outcome,
		get date() {
			return writeDate();
		},
	};
}

export function writing(text: Part): CopyBlock[] {
	return text && !isBlank(text) ? [{ kind: 'writing', text }] : [];
}

/** Nothing, where there is no body. */
export function section(label: string, body: readonly CopyBlock[]): CopyBlock[] {
	return body.length > 0 ? [{ kind: 'label', text: label }, ...body] : [];
}
